import type { CalendarDate, Preferences, SipDetails } from '../types/models';
import { addYears } from './calculations/calendar';
import { countInstalmentsBefore, type SipTerms } from './calculations/instalments';
import { formatDate } from './format/dates';
import { parseNumericInput } from './format/numericInput';
import { formatQuantity, formatYears } from './format/quantities';
import { formatRupeesLabel } from './format/rupees';
import {
  INPUT_LIMITS,
  isWithinLimit,
  MAX_FUND_NAME_LENGTH,
  MAX_START_YEARS_AHEAD,
  MAX_STORED_DATE,
  MIN_START_DATE,
  roundToUnit,
} from './limits';
import { getLengthError, getNameError, normalizeName } from './names';

export const SIP_FIELD_LIMITS = {
  monthlyAmount: INPUT_LIMITS.monthlyAmount,
  stepUpPct: INPUT_LIMITS.stepUpPct,
  returnPct: INPUT_LIMITS.returnPct,
  horizonYears: INPUT_LIMITS.years,
};
export type SipNumberField = keyof typeof SIP_FIELD_LIMITS;
export type SipField = SipNumberField | 'name' | 'fundName' | 'startDate' | 'currentValue';

/** The text of each field. */
type SipFormValues = Record<SipField, string>;
export type SipFormMessages = Partial<Record<SipField, string | null>>;

export function createBlankSipForm(
  preferences: Preferences,
  currentDate: CalendarDate,
): SipFormValues {
  return {
    name: '',
    fundName: '',
    monthlyAmount: '',
    startDate: currentDate,
    stepUpPct: '0',
    returnPct: String(preferences.defaultReturn),
    horizonYears: String(preferences.defaultYears),
    currentValue: '',
  };
}

export function createSipForm(sip: SipDetails): SipFormValues {
  return {
    name: sip.name,
    fundName: sip.fundName ?? '',
    monthlyAmount: String(sip.monthlyAmount),
    startDate: sip.startDate,
    stepUpPct: String(sip.stepUpPct),
    returnPct: String(sip.returnPct),
    horizonYears: String(sip.horizonYears),
    currentValue: String(sip.currentValue ?? ''),
  };
}

function getStartDateError(
  startDate: CalendarDate,
  stopDate: CalendarDate | null,
  currentDate: CalendarDate,
) {
  if (startDate < MIN_START_DATE) return `Pick a date from ${formatDate(MIN_START_DATE)} on.`;
  if (startDate > addYears(currentDate, MAX_START_YEARS_AHEAD)) {
    return `Pick a date within the next ${formatYears(MAX_START_YEARS_AHEAD)}.`;
  }
  if (stopDate && startDate > stopDate)
    return `This SIP stopped on ${formatDate(stopDate)}. Pick an earlier date.`;
  return null;
}

export function getStopDateError(
  stopDate: CalendarDate,
  { startDate, currentValue }: SipDetails,
): string | null {
  if (stopDate > MAX_STORED_DATE) return 'Pick an earlier date.';
  // Stopping on startDate leaves no instalment, which a SIP with a value must have.
  const isTooEarly = stopDate < startDate || (stopDate === startDate && currentValue !== null);
  return isTooEarly ? `This SIP starts on ${formatDate(startDate)}. Pick a later date.` : null;
}

export function getCurrentValueError(
  text: string,
  sip: Pick<SipTerms, 'startDate' | 'stopDate'>,
  valuationDate: CalendarDate,
): string | null {
  const value = parseNumericInput(text);
  const { min, max } = INPUT_LIMITS.currentValue;
  if (value === null) return 'Enter an amount, such as 45,200.';
  if (value < min) return 'The value can’t be negative.';
  if (value > max) return `The maximum is ${formatRupeesLabel(max)}.`;
  if (countInstalmentsBefore(sip, valuationDate) === 0) {
    return `Nothing was invested before ${formatDate(valuationDate)}, so there is no value yet.`;
  }
  return null;
}

/**
 * `details` is null while a field that the projection needs is invalid. It can be saved only if
 * `isValid`, which also covers the names and the current value.
 */
export function parseSipForm(
  values: SipFormValues,
  original: SipDetails | undefined,
  currentDate: CalendarDate,
) {
  const { startDate } = values;
  const stopDate = original?.stopDate ?? null;
  const errors: SipFormMessages = {
    startDate: getStartDateError(startDate, stopDate, currentDate),
  };

  function readNumber(field: SipNumberField): number {
    const { min, max, unit } = SIP_FIELD_LIMITS[field];
    const value = parseNumericInput(values[field]) ?? NaN;
    if (!isWithinLimit(value, SIP_FIELD_LIMITS[field])) {
      errors[field] = `Enter ${formatQuantity(min, unit)} to ${formatQuantity(max, unit)}.`;
    }
    return roundToUnit(value, unit);
  }

  const currentValue = parseNumericInput(values.currentValue);
  const unchangedValueDate =
    currentValue === original?.currentValue ? original.currentValueAt : null;
  const valuationDate = unchangedValueDate ?? currentDate;
  const details: SipDetails = {
    name: normalizeName(values.name),
    fundName: normalizeName(values.fundName) || null,
    monthlyAmount: readNumber('monthlyAmount'),
    startDate,
    stopDate,
    stepUpPct: readNumber('stepUpPct'),
    returnPct: readNumber('returnPct'),
    horizonYears: readNumber('horizonYears'),
    currentValue,
    currentValueAt: currentValue === null ? null : valuationDate,
  };
  const canProject = !Object.values(errors).some(Boolean);

  errors.name = getNameError(details.name);
  errors.fundName = getLengthError(details.fundName ?? '', MAX_FUND_NAME_LENGTH);
  if (values.currentValue.trim() !== '') {
    errors.currentValue = getCurrentValueError(values.currentValue, details, valuationDate);
  }
  return {
    details: canProject ? details : null,
    errors,
    isValid: !Object.values(errors).some(Boolean),
  };
}
