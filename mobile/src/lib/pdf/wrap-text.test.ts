import fc from 'fast-check';

import { wrapText } from './wrap-text';

const wrapAtLength = (text, maxLength) =>
  wrapText(text, maxLength, ({ length }) => length);
const removeSpaces = (text) => text.replaceAll(' ', '');
const inputArbitraries = [
  fc.stringMatching(/^[ab ]{0,60}$/),
  fc.integer({ min: 1, max: 12 }),
];

test('breaks at the last space that fits', () => {
  expect(wrapAtLength('ink and paper', 7)).toEqual(['ink and', 'paper']);
});

test('breaks inside a word that is wider than a line', () => {
  expect(wrapAtLength('a 1234567', 5)).toEqual(['a', '12345', '67']);
});

test('no line exceeds maxWidth', () => {
  fc.assert(
    fc.property(...inputArbitraries, (text, maxLength) =>
      wrapAtLength(text, maxLength).every(({ length }) => length <= maxLength),
    ),
  );
});

test('only spaces are dropped', () => {
  fc.assert(
    fc.property(...inputArbitraries, (text, maxLength) => {
      expect(removeSpaces(wrapAtLength(text, maxLength).join(''))).toBe(
        removeSpaces(text),
      );
    }),
  );
});
