import { findSlots, type Slot } from './slots';
import { hasTag, type Token } from './tokenize';

/** Removes clauses about the past, fees or withdrawals: their numbers are not inputs. */
function removeOtherTopics(tokens: Token[]): Token[] {
  const clauseIndexes = tokens
    .filter((token) => hasTag([token], 'otherTopic'))
    .map((token) => token.clauseIndex);
  return tokens.filter((token) => !clauseIndexes.includes(token.clauseIndex));
}

function isYesNoQuestion(tokens: Token[]): boolean {
  return tokens.some(
    (token, index) =>
      hasTag([token], 'yesNo') && tokens[index - 1]?.clauseIndex !== token.clauseIndex,
  );
}

/** The fewer inputs a question states, the more its other words must ask for a calculation. */
function isWhatIf(slots: Slot[], tokens: Token[], endsOnOtherTopic: boolean): boolean {
  const inputSlots = slots.filter(({ role }) => role !== 'age');
  const inputCount = new Set(inputSlots.map(({ role }) => role)).size;
  const asksResult = hasTag(tokens, 'whatIf', 'result', 'grows', 'asksDeposit', 'when', 'delay');

  if (inputCount === 0 || (endsOnOtherTopic && !asksResult)) return false;
  if (hasTag(tokens, 'opinion')) return inputCount > 1 && asksResult;
  if (hasTag(tokens, 'tax') && !hasTag(tokens, 'afterTax')) {
    return inputCount > 1 && hasTag(tokens, 'sip', 'monthly', 'once');
  }
  if (inputCount > 1 || asksResult) return true;
  if (isYesNoQuestion(tokens)) return false;

  const isExplicit = inputSlots.some(
    ({ role, operation }) => operation !== 'set' || role === 'stepUpPct' || role === 'target',
  );
  const unknownWords = tokens.filter(({ tags, value }) => tags.length === 0 && value === null);
  return isExplicit || unknownWords.length <= 1;
}

/** The slots of a question that asks for a calculation; none for any other question. */
export function findWhatIfSlots(tokens: Token[]): Slot[] {
  const relevantTokens = removeOtherTopics(tokens);
  const slots = findSlots(relevantTokens);
  return isWhatIf(slots, relevantTokens, relevantTokens.at(-1) !== tokens.at(-1)) ? slots : [];
}
