import type { ComputedAnswer } from '../types';

export function joinSentences(sentences: (string | false | null | undefined)[]): string {
  return sentences.filter(Boolean).join(' ');
}

/** An answer without a scenario. */
export function createAnswer(kind: ComputedAnswer['kind'], text: string): ComputedAnswer {
  return { kind, text, scenarioInputs: null };
}
