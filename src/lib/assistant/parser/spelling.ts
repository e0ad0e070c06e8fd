/** Shorter words are one edit away from too many others. */
const MIN_CORRECTED_LENGTH = 5;

/** True when one substitution, insertion, deletion or transposition turns `word` into `candidate`. */
function isOneEditApart(word: string, candidate: string): boolean {
  let index = 0;
  while (index < word.length && word[index] === candidate[index]) index++;

  const hasSameSuffix = (wordOffset: number, candidateOffset: number) =>
    word.slice(index + wordOffset) === candidate.slice(index + candidateOffset);
  const isTransposed = word[index] === candidate[index + 1] && word[index + 1] === candidate[index];
  return (
    hasSameSuffix(1, 1) ||
    hasSameSuffix(1, 0) ||
    hasSameSuffix(0, 1) ||
    (isTransposed && hasSameSuffix(2, 2))
  );
}

/** The first of `knownWords` that starts with the same letter as `word` and is one edit away. */
export function findClosestWord(word: string, knownWords: Iterable<string>): string | null {
  if (word.length < MIN_CORRECTED_LENGTH) return null;
  for (const candidate of knownWords) {
    if (candidate[0] === word[0] && isOneEditApart(word, candidate)) return candidate;
  }
  return null;
}
