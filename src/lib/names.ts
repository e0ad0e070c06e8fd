import { MAX_NAME_LENGTH } from './limits';

/** Counts code points, so that an emoji or an astral-plane letter is one character. */
export function countCharacters(text: string): number {
  return [...text].length;
}

/**
 * Trims `text` and turns line breaks and tabs into single spaces. NUL characters and unpaired
 * surrogates, which SQLite would not return unchanged, count as spaces.
 */
export function normalizeName(text: string): string {
  return text.replace(/[\s\0\uD800-\uDFFF]+/gu, ' ').trim();
}

export function getLengthError(name: string, maxLength: number): string | null {
  return countCharacters(name) > maxLength ? `Use ${maxLength} characters or fewer.` : null;
}

export function getNameError(name: string): string | null {
  return name === '' ? 'Enter a name.' : getLengthError(name, MAX_NAME_LENGTH);
}
