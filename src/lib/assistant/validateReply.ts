import { parseNumericInput } from '../format/numericInput';
import { formatRupeesShort } from '../format/rupees';
import { findFundHouses, findSchemeNames } from './fundNames';
import { findQuantities } from './parser/quantities';
import { tokenizeText } from './parser/tokenize';

function findRupeeAmounts(text: string): number[] {
  return findQuantities(tokenizeText(text))
    .filter(({ unit }) => unit === 'rupees')
    .map(({ value }) => value);
}

function hasOnlySuppliedNames(reply: string, prompt: string): boolean {
  const suppliedFundHouses = findFundHouses(prompt);
  return (
    findFundHouses(reply).every((fundHouse) => suppliedFundHouses.includes(fundHouse)) &&
    findSchemeNames(reply).every((name) => prompt.toLowerCase().includes(name))
  );
}

/** An amount may be respelled, or shortened as the app does: ₹11,61,695 as "11.6 lakh". */
function hasOnlySuppliedAmounts(reply: string, prompt: string): boolean {
  const suppliedAmounts = findRupeeAmounts(prompt).flatMap((amount) => [
    amount,
    parseNumericInput(formatRupeesShort(amount)),
  ]);
  return findRupeeAmounts(reply).every((amount) => suppliedAmounts.includes(amount));
}

/** Whether a model's `reply` may be shown: every fund name and rupee figure in it is from `prompt`. */
export function isReplyValid(reply: string, prompt: string): boolean {
  return (
    reply.trim() !== '' &&
    hasOnlySuppliedNames(reply, prompt) &&
    hasOnlySuppliedAmounts(reply, prompt)
  );
}
