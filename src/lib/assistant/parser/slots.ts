import type { Tag } from './keywords';
import { findQuantities, type Quantity, type Unit } from './quantities';
import { type Role, ROLE_RULES, type RuleConditions } from './roleRules';
import { hasTag, isUnknownWord, type Token } from './tokenize';

/** One number of the question and its effect on an input. */
export interface Slot {
  role: Role;
  operation: 'set' | 'add' | 'multiply';
  value: number;
  unit: Unit;
  /** Whether it may replace an earlier slot of the same role: "from 5000 to 8000". */
  isOverride: boolean;
  clauseIndex: number;
}

const AMOUNT_ROLES: Role[] = ['monthlyAmount', 'lumpSum', 'target', 'amount'];

export function hasRole(slots: Slot[], role: Role): boolean {
  return slots.some((slot) => slot.role === role);
}

export function setsAmount({ role, operation }: Slot): boolean {
  return operation === 'set' && AMOUNT_ROLES.includes(role);
}

/** The keywords that satisfy `rule`, or null when a condition fails. */
function matchRule(rule: RuleConditions, quantity: Quantity, tokens: Token[]): Token[] | null {
  const { distance = 1, min = 0, max = Infinity } = rule;
  if (quantity.value < min || quantity.value > max) return null;
  if (rule.anywhere?.some((tag) => !hasTag(tokens, tag))) return null;

  const before = quantity.before.slice(0, distance);
  const after = quantity.after.slice(0, distance);
  const conditions: [Tag | undefined, Token[]][] = [
    [rule.before, before],
    [rule.after, after],
    [rule.near, [...before, ...after]],
  ];
  const keywords: Token[] = [];
  for (const [tag, candidates] of conditions) {
    if (!tag) continue;
    const keyword = candidates.find((token) => hasTag([token], tag, rule.unless ?? tag));
    if (!keyword?.tags.includes(tag)) return null;
    keywords.push(keyword);
  }
  return keywords;
}

function findRole(quantity: Quantity, tokens: Token[]): { role: Role; keywords: Token[] } {
  for (const [role, conditions] of ROLE_RULES[quantity.unit]) {
    const keywords = matchRule(conditions, quantity, tokens);
    if (keywords) return { role, keywords };
  }
  // A number without a unit describes a word beside it ("2 kids", "niece is 4"), if there is one.
  const { unit, before, after } = quantity;
  const isAlone = unit === 'none' && after.length === 0 && !before.some(isUnknownWord);
  return { role: isAlone ? 'unclear' : 'ignored', keywords: [] };
}

/** The word that makes the number a difference: "reduce by 2", "another 2", "2 more". */
function findChangeKeyword({ before, after }: Quantity, tokens: Token[]): Token | undefined {
  const [previousWord] = before;
  const isVerb = (token?: Token) => hasTag([token], 'increase', 'decrease', 'extra');
  const isComparative = (token: Token) => hasTag([token], 'more', 'less');

  if (hasTag([previousWord], 'to', 'from')) return undefined;
  if (hasTag([previousWord], 'by')) {
    return before.find((token) => isVerb(token) || isComparative(token));
  }
  if (isVerb(previousWord) && !hasTag([after[0]], 'to')) return previousWord;
  if (hasTag([previousWord], 'extra')) return previousWord;
  // One verb can serve two numbers: "add 2k to the SIP and 5 years to the tenure".
  if (hasTag([after[0]], 'to') && hasTag([after[1]], 'duration', 'sip', 'return')) {
    return tokens.find(isVerb);
  }
  // In "5000 increasing 10% yearly" the verb belongs to the step-up.
  if (isVerb(after[0]) && !hasTag(tokens, 'yearly', 'by')) return after[0];
  return after.slice(0, hasTag([after[0]], 'monthly', 'sip', 'return') ? 2 : 1).find(isComparative);
}

/** "Reduce the step-up by 3%" changes the rate, whereas "increase by 3% a year" states it. */
function canBeRelative(role: Role, { before, after }: Quantity): boolean {
  if (role !== 'stepUpPct') return role !== 'delayYears';
  const [previousWord, noun, verb] = before;
  if (hasTag([previousWord], 'stepUp') && !hasTag(after, 'yearly')) {
    return hasTag([after[0]], 'more', 'less');
  }
  return hasTag([noun], 'stepUp') && hasTag([verb], 'increase', 'decrease');
}

function createSlot(role: Role, quantity: Quantity, changeKeyword?: Token): Slot {
  const { value, unit, before, clauseIndex } = quantity;
  const slot: Slot = {
    role,
    operation: 'set',
    value,
    unit,
    isOverride: hasTag(before, 'whatIf', 'to'),
    clauseIndex,
  };
  if (unit === 'times') return { ...slot, operation: 'multiply' };

  // "Start 5 years earlier" lengthens the plan; "retire 5 years earlier" shortens it.
  const movesStart = role === 'years' && hasTag(before, 'start');
  const change = hasTag([changeKeyword], 'decrease', 'less') && !movesStart ? -value : value;
  if (unit === 'percent' && role === 'amount') {
    // "drops to 8%" states a rate; only a difference can apply to the amount.
    if (!changeKeyword) return { ...slot, role: 'returnPct' };
    return { ...slot, operation: 'multiply', value: 1 + change / 100 };
  }
  return changeKeyword ? { ...slot, operation: 'add', value: change } : slot;
}

/** Gives each number its role, from left to right. A keyword describes only one number. */
export function findSlots(tokens: Token[]): Slot[] {
  const usedKeywords = new Set<Token | undefined>();
  const slots: Slot[] = [];
  let replacedUnit: Unit | null = null;

  for (const quantity of findQuantities(tokens)) {
    const usedIndex = quantity.before.findIndex((token) => usedKeywords.has(token));
    if (usedIndex >= 0) quantity.before = quantity.before.slice(0, usedIndex);

    // "Instead of 10 years, make it 15": the new value has the unit of the one that it replaces.
    if (replacedUnit && quantity.unit === 'none') quantity.unit = replacedUnit;
    replacedUnit = hasTag([quantity.before[0]], 'negation', 'from') ? quantity.unit : null;

    const { role, keywords } = findRole(quantity, tokens);
    const changeKeyword = canBeRelative(role, quantity)
      ? findChangeKeyword(quantity, tokens)
      : undefined;
    for (const keyword of [...keywords, changeKeyword, quantity.unitToken]) {
      usedKeywords.add(keyword);
    }
    if (role !== 'ignored') slots.push(createSlot(role, quantity, changeKeyword));
  }
  return slots;
}
