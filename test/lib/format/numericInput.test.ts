import * as fc from 'fast-check';
import { parseNumericInput } from '../../../src/lib/format/numericInput';
import { formatRupees } from '../../../src/lib/format/rupees';
import { PROPERTY_OPTIONS } from '../../support/arbitraries';

describe('parseNumericInput', () => {
  it.each([
    ['5000', 5_000],
    ['5,000', 5_000],
    ['1,50,000', 1_50_000],
    ['150,000', 1_50_000],
    ['₹ 5,000', 5_000],
    ['Rs.5000/-', 5_000],
    ['INR 4,31,200.55', 4_31_200.55],
    ['  10K ', 10_000],
    ['1.1L', 1_10_000],
    ['1.5 lakh', 1_50_000],
    ['50 LACS', 50_00_000],
    ['2 Cr', 2_00_00_000],
    ['2 Cr.', 2_00_00_000],
    ['12%', 12],
    ['12.5', 12.5],
    ['12.', 12],
    ['.5', 0.5],
    ['15 yrs', 15],
    ['0', 0],
    ['-0', 0],
    ['-500', -500],
  ])('reads "%s" as %d', (text, expected) => {
    expect(parseNumericInput(text)).toBe(expected);
  });

  it.each(['', ' ', '.', '₹', 'k', 'abc', '1e5', '1.2.3', '12,5', '0,500', '5 000', 'Infinity'])(
    'returns null for "%s"',
    (text) => {
      expect(parseNumericInput(text)).toBeNull();
    },
  );

  it('returns null for digits that overflow a number', () => {
    expect(parseNumericInput('9'.repeat(400))).toBeNull();
  });

  it('reads back every amount that formatRupees writes', () => {
    fc.assert(
      fc.property(fc.integer(), (amount) => {
        expect(parseNumericInput(formatRupees(amount))).toBe(amount);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
