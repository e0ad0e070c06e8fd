import { type InputUnit, roundToUnit } from '../limits';
import { formatRupees } from './rupees';

export const NO_VALUE = '—';

/** "1 year", "3 years". Only for nouns whose plural adds an "s". */
export function formatCount(count: number, singularNoun: string): string {
  return `${count} ${singularNoun}${count === 1 ? '' : 's'}`;
}

export function formatYears(years: number): string {
  return formatCount(years, 'year');
}

/** "12%", "12.5%". */
export function formatPercent(percent: number): string {
  return `${roundToUnit(percent, 'percent')}%`;
}

/** A gain or loss with its sign and one decimal place: "+19.8%", "−4.0%", "0.0%". */
export function formatPercentChange(percent: number): string {
  const magnitude = Math.abs(percent).toFixed(1);
  if (Number(magnitude) === 0) return '0.0%';
  return `${percent > 0 ? '+' : '−'}${magnitude}%`;
}

export function formatQuantity(value: number, unit: InputUnit): string {
  switch (unit) {
    case 'rupees':
      return formatRupees(value);
    case 'percent':
      return formatPercent(value);
    case 'years':
      return formatYears(value);
  }
}

/** "1.9×", and "240×" from 100 up. */
export function formatMultiple(ratio: number): string {
  return `${ratio.toFixed(ratio < 100 ? 1 : 0)}×`;
}
