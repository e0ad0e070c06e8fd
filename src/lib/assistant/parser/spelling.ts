// Shorter words are one edit away from too many others.
const MIN_TRANSPOSED_LENGTH = 4;
const MIN_EDITED_LENGTH = 5;
const MIN_INFLECTED_LENGTH = 9;

const INFLECTION_PATTERN = /(ing|ed)$/;

/** Whether one transposition, substitution, deletion or insertion turns `word` into `candidate`. */
function isTypoOf(word: string, candidate: string): boolean {
  if (Math.abs(word.length - candidate.length) > 1) return false;

  let index = 0;
  while (index < word.length && word[index] === candidate[index]) index++;

  const hasSameSuffix = (wordOffset: number, candidateOffset: number) =>
    word.slice(index + wordOffset) === candidate.slice(index + candidateOffset);
  const isTransposed = word[index] === candidate[index + 1] && word[index + 1] === candidate[index];
  if (isTransposed && hasSameSuffix(2, 2)) return true;
  if (word.length < MIN_EDITED_LENGTH) return false;
  return hasSameSuffix(1, 1) || hasSameSuffix(1, 0) || hasSameSuffix(0, 1);
}

/** Known words by their first letter, which a typo is assumed to keep. */
type Vocabulary = Map<string, Set<string>>;

export function createVocabulary(words: string[]): Vocabulary {
  const vocabulary: Vocabulary = new Map();
  for (const word of words) {
    const initial = word.charAt(0);
    vocabulary.set(initial, (vocabulary.get(initial) ?? new Set<string>()).add(word));
  }
  return vocabulary;
}

/** The known stem of `word`, else a known word one edit away, else `word` itself. */
export function correctSpelling(word: string, vocabulary: Vocabulary): string {
  const candidates = vocabulary.get(word.charAt(0));
  if (!candidates || candidates.has(word) || word.length < MIN_TRANSPOSED_LENGTH) return word;

  const forms = [word, word.replace(INFLECTION_PATTERN, ''), word.replace(INFLECTION_PATTERN, 'e')];
  const knownForm = forms.find((form) => candidates.has(form));
  if (knownForm) return knownForm;

  const typoForms = word.length < MIN_INFLECTED_LENGTH ? [word] : forms;
  return (
    [...candidates].find((candidate) => typoForms.some((form) => isTypoOf(form, candidate))) ?? word
  );
}
