import type { Role } from './roleRules';
import { findSlots, hasRole, setsAmount, type Slot } from './slots';
import { hasTag, isUnknownWord, type Token } from './tokenize';

/** Roles that need a keyword, unlike `years`, which any duration gets. */
const EXPLICIT_ROLES: Role[] = ['monthlyAmount', 'lumpSum', 'target', 'stepUpPct', 'delayYears'];

/** Removes clauses about the past, fees or withdrawals: their numbers are not inputs. */
function removeOtherTopics(tokens: Token[]): Token[] {
  const clauseIndexes = tokens
    .filter((token) => hasTag([token], 'otherTopic'))
    .map((token) => token.clauseIndex);
  return tokens.filter((token) => !clauseIndexes.includes(token.clauseIndex));
}

export function asksForProduct(tokens: Token[]): boolean {
  return (
    hasTag(tokens, 'asksProduct') || (hasTag(tokens, 'recommendation') && hasTag(tokens, 'product'))
  );
}

function isGeneralQuestion(tokens: Token[]): boolean {
  const firstWords = tokens.filter(
    (token, index) => tokens[index - 1]?.clauseIndex !== token.clauseIndex,
  );
  return hasTag(firstWords, 'yesNo') || hasTag(tokens, 'definition', 'howTo');
}

/** The fewer inputs a question states, the more its other words must ask for a calculation. */
function isWhatIf(slots: Slot[], tokens: Token[], endsOnOtherTopic: boolean): boolean {
  const roles = new Set(slots.map(({ role }) => role).filter((role) => role !== 'age'));
  const asksResult = hasTag(tokens, 'whatIf', 'result', 'asksDeposit', 'when');
  if (roles.size === 0 || asksForProduct(tokens) || (endsOnOtherTopic && !asksResult)) return false;

  // An opinion in an earlier clause is only a preamble: "Too optimistic, try 9%".
  const lastClauseIndex = slots.at(-1)?.clauseIndex ?? 0;
  const closingTokens = tokens.filter(({ clauseIndex }) => clauseIndex >= lastClauseIndex);
  if (hasTag(closingTokens, 'opinion')) {
    const testsTarget = roles.has('target') && roles.has('monthlyAmount');
    return testsTarget || (roles.size > 1 && asksResult);
  }
  if (hasTag(tokens, 'tax') && !hasTag(tokens, 'afterTax')) {
    return roles.size > 1 && hasTag(tokens, 'sip', 'monthly', 'once');
  }

  const isExplicit = slots.some(
    ({ role, operation }) => operation !== 'set' || EXPLICIT_ROLES.includes(role),
  );
  const isWholePlan = roles.has('amount') && roles.has('years');
  if (roles.size > 1 && (isExplicit || asksResult || isWholePlan)) return true;
  if (!asksResult && isGeneralQuestion(tokens)) return false;

  // Unknown words suggest another subject: "My CIBIL is 750".
  const unknownWordCount = closingTokens.filter(isUnknownWord).length;
  const hasOnlyFactors = slots.every(({ unit }) => unit === 'times');
  if (hasOnlyFactors && !asksResult) return tokens.filter(isUnknownWord).length <= 2;
  if (isExplicit) return asksResult || unknownWordCount <= 2;
  if (asksResult) return unknownWordCount <= 2;
  const mayBeStatement = roles.has('amount') || roles.has('rate') || hasTag(closingTokens, 'yesNo');
  return unknownWordCount <= (mayBeStatement ? 0 : 1);
}

/** The slots of a question that asks for a calculation; none for any other question. */
export function findWhatIfSlots(tokens: Token[]): Slot[] {
  const relevantTokens = removeOtherTopics(tokens);
  const slots = findSlots(relevantTokens);
  if (!isWhatIf(slots, relevantTokens, relevantTokens.at(-1) !== tokens.at(-1))) return [];
  if (slots.some(setsAmount)) return slots;

  // A removed clause may hold the only amount: "I have been investing 8k. What if I double it?"
  const allSlots = findSlots(tokens);
  if (hasRole(allSlots, 'target')) return allSlots;
  return [...allSlots.filter((slot) => setsAmount(slot) && slot.role !== 'amount'), ...slots];
}
