import { MONTHS_PER_YEAR } from '../../calculations/simulation';
import { hasTag, removeFillers, type Token } from './tokenize';

export type Unit = 'rupees' | 'percent' | 'years' | 'times' | 'calendarYear' | 'none';

export interface Quantity {
  value: number;
  unit: Unit;
  clauseIndex: number;
  /** The words of the clause back to the previous number, nearest first, without fillers. */
  before: Token[];
  /** The words of the clause up to the next number or joiner, without fillers or the unit. */
  after: Token[];
  /** The word that gave the unit, when it follows the number. */
  unitToken?: Token;
  /** Whether `unit` is inferred from the size of the number alone. */
  isUnitInferred?: boolean;
}

/** A number without a unit is an amount from this value up. */
const MIN_BARE_AMOUNT = 100;
/** In "5000 month" or "1000 mahine" the number is an amount. */
const MAX_MONTH_COUNT = 499;
const YEARS_PER_DECADE = 10;

function inferUnit(value: number): Unit {
  if (value > 2000 && value < 2100) return 'calendarYear';
  return value >= MIN_BARE_AMOUNT ? 'rupees' : 'none';
}

function readUnit(
  tokens: Token[],
  index: number,
  value: number,
): Pick<Quantity, 'value' | 'unit' | 'unitToken' | 'isUnitInferred'> {
  const [token, nextToken, secondToken] = tokens.slice(index, index + 3);
  if (token?.unit) return { value, unit: token.unit };

  // A comparative may stand between a number and its unit: "five more years".
  const unitToken = hasTag([nextToken], 'more', 'less') ? secondToken : nextToken;
  if (value <= MAX_MONTH_COUNT && unitToken?.clauseIndex === token?.clauseIndex) {
    if (hasTag([unitToken], 'percent')) return { value, unit: 'percent', unitToken };
    if (hasTag([unitToken], 'times')) return { value, unit: 'times', unitToken };
    if (hasTag([unitToken], 'years')) return { value, unit: 'years', unitToken };
    if (hasTag([unitToken], 'decades'))
      return { value: value * YEARS_PER_DECADE, unit: 'years', unitToken };
    if (hasTag([unitToken], 'months'))
      return { value: value / MONTHS_PER_YEAR, unit: 'years', unitToken };
  }
  const hasCurrencySuffix = hasTag([nextToken], 'currency') && !secondToken?.value;
  if (hasCurrencySuffix || hasTag([tokens[index - 1]], 'currency'))
    return { value, unit: 'rupees' };
  return { value, unit: inferUnit(value), isUnitInferred: true };
}

function takeWhile(tokens: Token[], isIncluded: (token: Token) => boolean): Token[] {
  const endIndex = tokens.findIndex((token) => !isIncluded(token));
  return endIndex < 0 ? tokens : tokens.slice(0, endIndex);
}

/** Every number in `tokens`, with its unit and its neighbouring words. */
export function findQuantities(tokens: Token[]): Quantity[] {
  return tokens.flatMap(({ value, clauseIndex }, index) => {
    if (value === null) return [];

    const measure = readUnit(tokens, index, value);
    const isClauseWord = (token: Token) =>
      token.value === null && token.clauseIndex === clauseIndex;
    const before = takeWhile(tokens.slice(0, index).reverse(), isClauseWord);
    const after = takeWhile(
      tokens.slice(index + 1).filter((token) => token !== measure.unitToken),
      (token) => isClauseWord(token) && !hasTag([token], 'joiner'),
    );
    return { ...measure, clauseIndex, before: removeFillers(before), after: removeFillers(after) };
  });
}
