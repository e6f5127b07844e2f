import { createMoneyFormatter } from './format';

test.each([
  ['format', -1200_50, '−$1,200.50'],
  ['format', -0, '$0.00'],
  ['formatSigned', 40_00, '+$40.00'],
  ['formatShort', 1200_00, '$1,200'],
  ['formatShort', 40_50, '$40.50'],
  ['formatRounded', 40_50, '$41'],
  ['formatCompact', -1500_00, '−$1.5k'],
  ['formatCompact', 28_700_00, '$29k'],
  ['formatCompact', 2_000_000_00, '$2M'],
])('%s(%i) is %p', (method, amount, expected) => {
  expect(createMoneyFormatter('USD')[method](amount)).toBe(expected);
});

test('a currency without minor units still shows every stored cent', () => {
  expect(createMoneyFormatter('JPY').format(12_25)).toBe('¥12.25');
});
