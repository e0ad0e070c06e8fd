import type { SavedPlan, TrackedSip } from '../../types/models';
import { findSlots, hasRole, setsAmount } from './parser/slots';
import { hasTag, isUnknownWord, tokenizeName, tokenizeText } from './parser/tokenize';
import type { AssistantContext } from './types';

interface NamedItem {
  item: SavedPlan | TrackedSip | null;
  /** The question with a generic noun for the name, so that "Car 2030" is not read as an input. */
  question: string;
}

const PUNCTUATION_PATTERN = /[?!.,:;()"“”'’]/g;
const LOOKUP_PREFIXES = ['explain ', 'how is '];

/** The index of `name` as whole words in `question`, or -1. */
function findNameIndex(question: string, name: string): number {
  const padWords = (text: string) => ` ${text.replace(PUNCTUATION_PATTERN, ' ')} `;
  return padWords(question).indexOf(padWords(name));
}

/** A name such as "My SIP" or "10k monthly" also occurs in questions that do not refer to it. */
function isReference(before: string, name: string, after: string): boolean {
  if (/["“]$/.test(before)) return true;
  // "Car loan" is not the plan named "Car".
  if (hasTag([tokenizeText(after)[0]], 'otherMoney')) return false;

  const tokens = tokenizeName(name);
  if (tokens.some(isUnknownWord) || hasTag(tokens, 'product', 'label')) return true;
  if (hasTag(tokens, 'currentPlan')) return false;
  if (name.endsWith(' plan') || after.startsWith(' plan')) return true;
  return LOOKUP_PREFIXES.includes(before) && !hasTag(tokens, 'sip', 'once', 'stepUp');
}

/** "Need 2 cr for retirement in 25 years" is a plan of its own, not the one named "Retirement". */
function isCompletePlan(question: string): boolean {
  const slots = findSlots(tokenizeText(question));
  return slots.some(setsAmount) && hasRole(slots, 'years');
}

/** The tracked SIP or saved plan with the longest name that `question` refers to. */
export function findNamedItem(
  question: string,
  { savedPlans, trackedSips }: AssistantContext,
): NamedItem {
  const text = question.toLowerCase();
  const checkedNames = new Set<string>();
  let match: NamedItem | null = null;
  let matchLength = 0;

  // Of a plan and a SIP with the same name, the first in this list wins.
  const items = /sip|doing/.test(text)
    ? [...trackedSips, ...savedPlans]
    : [...savedPlans, ...trackedSips];
  for (const item of items) {
    const isSip = 'fundName' in item;
    for (const name of isSip && item.fundName ? [item.name, item.fundName] : [item.name]) {
      if (name.length <= matchLength || checkedNames.has(name)) continue;
      checkedNames.add(name);
      const index = findNameIndex(text, name.toLowerCase());
      const before = text.slice(0, index);
      const after = text.slice(index + name.length);
      if (index < 0 || !isReference(before, name.toLowerCase(), after)) continue;
      match = { item, question: before + (isSip ? 'fund' : 'plan') + after };
      matchLength = name.length;
    }
  }
  return match && !isCompletePlan(match.question) ? match : { item: null, question };
}
