import { CRORE, LAKH } from '../limits';

/** The words that scale an amount, in lower case. */
export const AMOUNT_MULTIPLIERS: ReadonlyMap<string, number> = new Map([
  ['k', 1_000],
  ['thousand', 1_000],
  ['l', LAKH],
  ['lac', LAKH],
  ['lacs', LAKH],
  ['lakh', LAKH],
  ['lakhs', LAKH],
  ['cr', CRORE],
  ['crs', CRORE],
  ['crore', CRORE],
  ['crores', CRORE],
]);

const MINUS_PREFIX = /^[-−]\s*/;
const CURRENCY_PREFIX = /^(₹|rs\.?|inr)\s*/;
const UNIT_SUFFIX = /\s*(\/-|%|₹|rs\.?|rupees|years?|yrs?)$/;
const NUMBER_WITH_MULTIPLIER = /^([\d,]*)(\.\d*)?\s*(?:([a-z]+)\.?)?$/;

/** No commas, Indian grouping (1,50,000) or Western grouping (150,000). "12,5" is neither. */
const VALID_GROUPING = /^(\d*|[1-9]\d?(,\d\d)*,\d{3}|[1-9]\d{0,2}(,\d{3})+)$/;

/** Reads "₹ 5,000", "Rs.5000/-", "1.5 lakh" or "12%". Returns null for blank or ambiguous text. */
export function parseNumericInput(text: string): number | null {
  const trimmedText = text.trim().toLowerCase();
  const sign = MINUS_PREFIX.test(trimmedText) ? -1 : 1;
  const match = NUMBER_WITH_MULTIPLIER.exec(
    trimmedText.replace(MINUS_PREFIX, '').replace(CURRENCY_PREFIX, '').replace(UNIT_SUFFIX, ''),
  );
  if (!match) return null;

  const [, integerPart = '', fractionPart = '', multiplierWord] = match;
  const multiplier = multiplierWord ? AMOUNT_MULTIPLIERS.get(multiplierWord) : 1;
  if (multiplier === undefined || !VALID_GROUPING.test(integerPart)) return null;

  const value = parseFloat(integerPart.replaceAll(',', '') + fractionPart) * multiplier;
  // toPrecision removes binary noise: 1.1 × 100000 is 110000.00000000001.
  return Number.isFinite(value) ? Number((sign * value).toPrecision(15)) : null;
}
