import { KEYWORDS, PHRASE_REWRITES, splitKeywords, type Tag } from './keywords';
import { createWordValues, NUMBER_VOCABULARY, readNumber } from './numbers';
import { correctSpelling, createVocabulary } from './spelling';

export interface Token {
  /** Empty for a number or an unknown word. */
  tags: Tag[];
  /** Null unless the token is a number. */
  value: number | null;
  /** The unit that the number's own spelling gives it: "5 lakh", "2,050", "double". */
  unit?: 'rupees' | 'times';
  clauseIndex: number;
}

const MAX_KEYWORD_WORD_COUNT = 6;
const FACTOR_WORDS = createWordValues([
  [0.5, 'half halve aadha aadhi adha'],
  [2, 'double twice dugna'],
  [3, 'triple thrice'],
  [4, 'quadruple'],
]);

/** Grouped or plain digits, a word in Latin or an Indian script, or one symbol. */
const WORD_PATTERN =
  /(\d{1,3}(,\d{2,3})*,\d{3}(?!\d)|\d+)(\.\d+)?|[a-z]+|[\u0904-\u0dff]+|[₹%@+&,.;?!\n]/g;
const CLAUSE_SEPARATORS = ',.;?!\n';

const tagsByKeyword = new Map<string, Tag[]>();
for (const tag of Object.keys(KEYWORDS) as (keyof typeof KEYWORDS)[]) {
  for (const keyword of splitKeywords(KEYWORDS[tag])) {
    tagsByKeyword.set(keyword, [...(tagsByKeyword.get(keyword) ?? []), tag]);
  }
}
const vocabulary = createVocabulary([
  ...NUMBER_VOCABULARY,
  ...FACTOR_WORDS.keys(),
  ...[...tagsByKeyword.keys()].flatMap((keyword) => keyword.split(' ')),
]);

/** "Rs.5,000/- p.m." → ["rs", "5,000", "pm"]. */
function splitWords(text: string): string[] {
  const normalizedText = text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/\bp[./] ?([ma])\b\.?/g, 'p$1 ')
    .replace(/\b(rs|approx)\./g, '$1 ')
    .replace(/(^|\s)\.(?=\d)/g, ' 0.')
    .replace(/(^|\s)[-−](?=[\d.]+ ?%)/g, ' minus ');
  return normalizedText.match(WORD_PATTERN) ?? [];
}

function normalizeWords(text: string): string[] {
  let sentence = ` ${splitWords(text).join(' ')} `;
  for (const [phrase, replacement] of Object.entries(PHRASE_REWRITES)) {
    sentence = sentence.replaceAll(` ${phrase} `, ` ${replacement} `);
  }
  return sentence.split(' ').filter(Boolean);
}

/** The longest keyword that starts at `index` and ends after `minEndIndex`. */
function readKeyword(
  words: string[],
  index: number,
  minEndIndex: number,
): { tags: Tag[]; endIndex: number } | null {
  const lastEndIndex = Math.min(words.length, index + MAX_KEYWORD_WORD_COUNT);
  for (let endIndex = lastEndIndex; endIndex > minEndIndex; endIndex--) {
    const tags = tagsByKeyword.get(words.slice(index, endIndex).join(' '));
    if (tags) return { tags, endIndex };
  }
  return null;
}

export function hasTag(tokens: readonly (Token | undefined)[], ...tags: Tag[]): boolean {
  return tokens.some((token) => token?.tags.some((tag) => tags.includes(tag)));
}

export function countNumbers(tokens: Token[]): number {
  return tokens.filter(({ value }) => value !== null).length;
}

export function isUnknownWord({ tags, value }: Token): boolean {
  return tags.length === 0 && value === null;
}

export function removeFillers(tokens: Token[]): Token[] {
  return tokens.filter((token) => !hasTag([token], 'filler', 'currency'));
}

/** In "instead of SIP" or "lumpsum nahi" the mode word must not select its mode. */
function retagNegatedModes(tokens: Token[]): void {
  removeFillers(tokens).forEach((token, index, words) => {
    const isNegatedBy = (word: Token | undefined, tag: Tag) =>
      word?.clauseIndex === token.clauseIndex && hasTag([word], tag);
    const isNegated =
      isNegatedBy(words[index - 1], 'negation') || isNegatedBy(words[index + 1], 'negationSuffix');
    if (isNegated && hasTag([token], 'sip', 'monthly', 'once', 'stepUp')) {
      token.tags = hasTag([token], 'stepUp') ? ['noStepUp'] : ['negatedMode'];
    }
  });
}

function tokenizeWords(words: string[]): Token[] {
  const tokens: Token[] = [];
  let clauseIndex = 0;

  for (let index = 0; index < words.length;) {
    const word = words[index] ?? '';
    // The longer match wins: "one time" is a keyword and "a lakh" is a number.
    const number = readNumber(words, index);
    const keyword = readKeyword(words, index, number?.endIndex ?? index);
    const factor = FACTOR_WORDS.get(word);
    index = keyword?.endIndex ?? number?.endIndex ?? index + 1;

    if (CLAUSE_SEPARATORS.includes(word)) {
      clauseIndex++;
    } else if (keyword) {
      if (keyword.tags.includes('clauseStart')) clauseIndex++;
      tokens.push({ tags: keyword.tags, value: null, clauseIndex });
    } else if (number) {
      const unit = number.scale > 1 || word.includes(',') ? 'rupees' : undefined;
      tokens.push({ tags: [], value: number.value, unit, clauseIndex });
    } else if (factor) {
      tokens.push({ tags: [], value: factor, unit: 'times', clauseIndex });
    } else {
      tokens.push({ tags: [], value: null, clauseIndex });
    }
  }
  retagNegatedModes(tokens);
  return tokens;
}

export function tokenizeText(text: string): Token[] {
  return tokenizeWords(normalizeWords(text).map((word) => correctSpelling(word, vocabulary)));
}

/** Without spelling correction: a plan named "Riser" is not a typo of "rise". */
export function tokenizeName(name: string): Token[] {
  return tokenizeWords(normalizeWords(name));
}
