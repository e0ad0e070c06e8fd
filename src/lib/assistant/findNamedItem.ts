import type { SavedPlan, TrackedSip } from '../../types/models';
import { findSlots, setsAmount } from './parser/slots';
import { hasTag, isUnknownWord, tokenizeText } from './parser/tokenize';
import type { AssistantContext } from './types';

export interface NamedItem {
  item: SavedPlan | TrackedSip | null;
  /** The question with a generic noun for the name, so that "Car 2030" is not read as an input. */
  question: string;
}

/** A name such as "My SIP" or "10k monthly" also occurs in questions that do not refer to it. */
function isDistinctiveName(name: string): boolean {
  const tokens = tokenizeText(name);
  return tokens.length === 0 || tokens.some(isUnknownWord) || hasTag(tokens, 'product', 'label');
}

/** The index of `name` as whole words in `question`, or -1. Both are in lower case. */
function findNameIndex(question: string, name: string): number {
  const index = question.indexOf(name);
  if (index < 0) return -1;

  const adjacentCharacters = question.charAt(index - 1) + question.charAt(index + name.length);
  if (/[a-z\d]/.test(adjacentCharacters)) return -1;
  return /["“]["”]/.test(adjacentCharacters) || isDistinctiveName(name) ? index : -1;
}

/** "Need 2 cr for retirement in 25 years" is a plan of its own, not the one named "Retirement". */
function isCompletePlan(question: string): boolean {
  const slots = findSlots(tokenizeText(question));
  return slots.some(setsAmount) && slots.some(({ role }) => role === 'years');
}

/** The tracked SIP or saved plan with the longest name that `question` refers to. */
export function findNamedItem(question: string, context: AssistantContext): NamedItem {
  const text = question.toLowerCase();
  const checkedNames = new Set<string>();
  let match: NamedItem | null = null;
  let matchLength = 0;

  for (const item of [...context.trackedSips, ...context.savedPlans]) {
    const isSip = 'fundName' in item;
    for (const name of isSip && item.fundName ? [item.name, item.fundName] : [item.name]) {
      if (name.length <= matchLength || checkedNames.has(name)) continue;
      checkedNames.add(name);
      const index = findNameIndex(text, name.toLowerCase());
      if (index < 0) continue;
      const noun = isSip ? 'fund' : 'plan';
      match = { item, question: text.slice(0, index) + noun + text.slice(index + name.length) };
      matchLength = name.length;
    }
  }
  return match && !isCompletePlan(match.question) ? match : { item: null, question };
}
