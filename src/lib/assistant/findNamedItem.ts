import type { SavedPlan, TrackedSip } from '../../types/models';
import { hasTag, tokenizeText } from './parser/tokenize';
import type { AssistantContext } from './types';

export interface NamedItem {
  item: SavedPlan | TrackedSip;
  /** The question with a generic noun for the name, so that "Car 2030" is not read as an input. */
  remainingQuestion: string;
}

/** A name such as "My SIP" or "10k monthly" also occurs in questions that do not refer to it. */
function isDistinctiveName(name: string): boolean {
  const tokens = tokenizeText(name);
  const hasUnknownWord = tokens.some(({ tags, value }) => tags.length === 0 && value === null);
  return tokens.length === 0 || hasUnknownWord || hasTag(tokens, 'product', 'label');
}

/** The index of `name` as whole words in `question`, or -1. Both are in lower case. */
function findNameIndex(question: string, name: string): number {
  const index = question.indexOf(name);
  if (index < 0) return -1;

  const adjacentCharacters = question.charAt(index - 1) + question.charAt(index + name.length);
  if (/[a-z\d]/.test(adjacentCharacters)) return -1;
  return /["“]["”]/.test(adjacentCharacters) || isDistinctiveName(name) ? index : -1;
}

/** The tracked SIP or saved plan with the longest name that `question` mentions. */
export function findNamedItem(
  question: string,
  { savedPlans, trackedSips }: AssistantContext,
): NamedItem | null {
  const text = question.toLowerCase();
  let namedItem: NamedItem | null = null;
  let longestLength = 0;

  for (const item of [...trackedSips, ...savedPlans]) {
    const isSip = 'fundName' in item;
    for (const name of isSip && item.fundName ? [item.name, item.fundName] : [item.name]) {
      const index = name.length > longestLength ? findNameIndex(text, name.toLowerCase()) : -1;
      if (index < 0) continue;
      longestLength = name.length;
      const noun = isSip ? 'fund' : 'plan';
      namedItem = {
        item,
        remainingQuestion: text.slice(0, index) + noun + text.slice(index + name.length),
      };
    }
  }
  return namedItem;
}
