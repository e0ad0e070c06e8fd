import {
  formatRupees,
  formatRupeesChange,
  formatRupeesLabel,
  formatRupeesShort,
} from '../../../src/lib/format/rupees';

it.each([
  [0, '₹0'],
  [-0.4, '₹0'],
  [999, '₹999'],
  [999.5, '₹1,000'],
  [1234567, '₹12,34,567'],
  [-71200, '−₹71,200'],
  [995220632569373, '₹99,52,20,63,25,69,373'],
])('formatRupees(%d) is %s', (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

it.each([
  [99_999, '₹99,999'],
  [1_00_000, '₹1.0 L'],
  [1_15_000, '₹1.2 L'],
  [45_60_000, '₹45.6 L'],
  [99_99_999, '₹99.9 L'],
  [1_00_00_000, '₹1.00 Cr'],
  [1_00_50_000, '₹1.01 Cr'],
  [12_34_56_78_901, '₹1,234.57 Cr'],
  [-1_87_587, '−₹1.9 L'],
])('formatRupeesShort(%d) is %s', (amount, expected) => {
  expect(formatRupeesShort(amount)).toBe(expected);
});

it.each([
  [50_000, '₹50,000'],
  [10_00_000, '₹10 L'],
  [12_50_000, '₹12.5 L'],
  [1_20_00_000, '₹1.2 Cr'],
  [100_00_00_000, '₹100 Cr'],
])('formatRupeesLabel(%d) is %s', (amount, expected) => {
  expect(formatRupeesLabel(amount)).toBe(expected);
});

it.each([
  [71_200, '+₹71,200'],
  [0, '₹0'],
  [-500, '−₹500'],
])('formatRupeesChange(%d) is %s', (amount, expected) => {
  expect(formatRupeesChange(amount)).toBe(expected);
});
