import { parseNumericInput } from '../format/numericInput';
import { formatRupeesShort } from '../format/rupees';
import { findFundHouses, findSchemeNames } from './fundNames';
import { findQuantities, type Quantity } from './parser/quantities';
import { hasTag, tokenizeText } from './parser/tokenize';

/** Below this value a number without a unit may be a count or a label: "365 days", "Nifty 500". */
const MIN_UNMARKED_AMOUNT = 1_000;
/** Other currencies and Devanagari digits, whose values the tokenizer cannot check. */
const UNREADABLE_FIGURE_PATTERN = /[$€£०-९]/;

function isAmount({ value, unit, isUnitInferred, before, after }: Quantity): boolean {
  if (!isUnitInferred || unit === 'none') return unit === 'rupees';
  if (hasTag([after[0]], 'otherInterval') || hasTag([before[0]], 'label')) return false;
  if (hasTag([before[0], after[0]], 'monthly', 'more', 'extra', 'invest')) return true;
  return unit === 'rupees' && value >= MIN_UNMARKED_AMOUNT;
}

function hasOnlySuppliedNames(reply: string, prompt: string): boolean {
  const suppliedFundHouses = findFundHouses(prompt);
  return (
    findFundHouses(reply).every((fundHouse) => suppliedFundHouses.includes(fundHouse)) &&
    findSchemeNames(reply).every((name) => prompt.toLowerCase().includes(name))
  );
}

/** An amount may be respelled, or shortened as the app does: ₹11,61,695 as "11.6 lakh". */
function isSameAmount({ value }: Quantity, supplied: Quantity): boolean {
  const shortValue = parseNumericInput(formatRupeesShort(supplied.value));
  return supplied.unit === 'rupees' && (value === supplied.value || value === shortValue);
}

/** Rates and durations are checked only beside amounts, since a general reply may give examples. */
function hasOnlySuppliedFigures(reply: string, prompt: string): boolean {
  const suppliedFigures = findQuantities(tokenizeText(prompt));
  const figures = findQuantities(tokenizeText(reply));
  if (!figures.some(isAmount)) return true;

  return figures.every((figure) => {
    if (isAmount(figure)) return suppliedFigures.some((supplied) => isSameAmount(figure, supplied));
    if (figure.unit !== 'percent' && figure.unit !== 'years') return true;
    return suppliedFigures.some(
      ({ unit, value }) => unit === figure.unit && value === figure.value,
    );
  });
}

/** Keeps a reply from swapping the result for another figure of the prompt, or dropping it. */
function hasEveryComputedFigure(reply: string, computedText: string): boolean {
  const figures = findQuantities(tokenizeText(reply));
  return findQuantities(tokenizeText(computedText)).every((computed) => {
    if (computed.unit === 'rupees') return figures.some((figure) => isSameAmount(figure, computed));
    if (computed.unit !== 'years') return true;
    return figures.some(({ unit, value }) => unit === 'years' && value === computed.value);
  });
}

/**
 * Whether a model's `reply` may be shown: every fund name and figure in it is from `prompt`, and it
 * repeats every amount and duration of `computedText`.
 */
export function isReplyValid(reply: string, prompt: string, computedText = ''): boolean {
  return (
    reply.trim() !== '' &&
    !UNREADABLE_FIGURE_PATTERN.test(reply) &&
    hasOnlySuppliedNames(reply, prompt) &&
    hasOnlySuppliedFigures(reply, prompt) &&
    hasEveryComputedFigure(reply, computedText)
  );
}
