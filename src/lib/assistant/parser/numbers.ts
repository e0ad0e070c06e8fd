import { AMOUNT_MULTIPLIERS, parseNumericInput } from '../../format/numericInput';
import { CRORE, LAKH } from '../../limits';

function createSequence(words: string, firstValue: number, step: number): [string, number][] {
  return words.split(/\s+/).map((word, index) => [word, firstValue + index * step]);
}

/** Each row holds a value and its space-separated spellings. */
export function createWordValues(rows: [number, string][]): Map<string, number> {
  return new Map(rows.flatMap(([value, words]) => words.split(' ').map((word) => [word, value])));
}

const NUMBER_WORDS = new Map<string, number>([
  ...createSequence('zero one two three four five six seven eight nine ten eleven twelve', 0, 1),
  ...createSequence('thirteen fourteen fifteen sixteen seventeen eighteen nineteen', 13, 1),
  ...createSequence('twenty thirty forty fifty sixty seventy eighty ninety', 20, 10),
  ...createSequence('teen char panch chhe saat aath nau dus gyarah barah', 3, 1),
  ...createSequence('paanch das pandrah bees pachees tees paintees chalis paintalis pachas', 5, 5),
  ...Object.entries({ ek: 1, dedh: 1.5, dhai: 2.5, chaar: 4, fourty: 40, pachaas: 50 }),
]);

/** Numbers only before a scale word: "a lakh", "half crore", "do hazaar". */
const SCALE_PREFIXES = new Map(Object.entries({ a: 1, half: 0.5, aadha: 0.5, do: 2, sawa: 1.25 }));

const SCALE_WORDS = new Map([
  ...AMOUNT_MULTIPLIERS,
  ...createWordValues([
    [100, 'hundred sau'],
    [1_000, 'grand thousands hazar hazaar hajar hajaar'],
    [LAKH, 'lak laks lkh lks laakh लाख'],
    [10 * LAKH, 'million mn'],
    [CRORE, 'karod karor cror करोड़'],
    [100 * CRORE, 'billion'],
  ]),
]);

export const NUMBER_VOCABULARY = [...SCALE_WORDS.keys(), ...NUMBER_WORDS.keys()];

interface NumberMatch {
  value: number;
  /** The value of the scale word that ends the number; 1 when it has none. */
  scale: number;
  /** The index of the first word after the number. */
  endIndex: number;
}

/** Reads "1,500", "twenty five", "seven point five" or "two and a half". */
function readUnscaledNumber(words: string[], index: number): NumberMatch | null {
  const word = words[index] ?? '';
  let value = /^\d/.test(word) ? parseNumericInput(word) : (NUMBER_WORDS.get(word) ?? null);
  if (value === null) return null;

  let endIndex = index + 1;
  const onesDigit = NUMBER_WORDS.get(words[endIndex] ?? '');
  if (word.endsWith('ty') && onesDigit !== undefined && onesDigit < 10) {
    value += onesDigit;
    endIndex++;
  }
  const [firstWord, secondWord = '', thirdWord] = words.slice(endIndex, endIndex + 3);
  const tenthsDigit = NUMBER_WORDS.get(secondWord);
  if (firstWord === 'point' && tenthsDigit !== undefined) {
    value += tenthsDigit / 10;
    endIndex += 2;
  } else if (firstWord === 'and' && (secondWord === 'a' ? thirdWord : secondWord) === 'half') {
    value += 0.5;
    endIndex += secondWord === 'a' ? 3 : 2;
  }
  return { value, scale: 1, endIndex };
}

function readScalePrefix(words: string[], index: number): NumberMatch | null {
  const value = SCALE_PREFIXES.get(words[index] ?? '');
  const endIndex = words[index] === 'half' && words[index + 1] === 'a' ? index + 2 : index + 1;
  return value && SCALE_WORDS.has(words[endIndex] ?? '') ? { value, scale: 1, endIndex } : null;
}

function readScaledNumber(words: string[], index: number): NumberMatch | null {
  const match = readUnscaledNumber(words, index) ?? readScalePrefix(words, index);
  const scale = match && SCALE_WORDS.get(words[match.endIndex] ?? '');
  if (!match || !scale) return match;
  return { value: Math.round(match.value * scale), scale, endIndex: match.endIndex + 1 };
}

/** Reads the number that starts at `words[index]`. Descending parts add up: "1 lakh 50 thousand". */
export function readNumber(words: string[], index: number): NumberMatch | null {
  const match = readScaledNumber(words, index);
  if (!match || match.scale === 1) return match;

  // Abbreviated parts are separate amounts: "1 cr 10k monthly".
  const isAbbreviated = (words[match.endIndex - 1] ?? '').length <= 2;
  const remainder = isAbbreviated ? null : readNumber(words, match.endIndex);
  if (!remainder || remainder.scale === 1) return match;
  const isNextPart = remainder.value < match.scale && remainder.value >= match.scale / 100;
  return isNextPart ? { ...remainder, value: match.value + remainder.value } : match;
}
