import { getWidthClass } from './width-class';

test.each([
  [360, 1, 'regular'],
  [320, 1, 'narrow'],
  [390, 1.3, 'narrow'],
  [390, 2, 'stacked'],
])('a %d-point window at font scale %d is %s', (width, fontScale, expected) => {
  expect(getWidthClass(width, fontScale)).toBe(expected);
});

test('large text stacks on a tablet too, whose sheets are as wide as a phone', () => {
  expect(getWidthClass(1024, 2)).toBe('stacked');
});
