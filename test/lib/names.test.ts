import { normalizeName } from '../../src/lib/names';

it.each([
  [' House\n\tFund ', 'House Fund'],
  ['House\0Fund', 'House Fund'],
  ['House\uD83C', 'House'],
  ['घर 🏠', 'घर 🏠'],
])('normalizeName(%j) is %j', (text, expected) => {
  expect(normalizeName(text)).toBe(expected);
});
