import { parseNumericInput } from './format/numericInput';
import { formatQuantity } from './format/quantities';
import { clampToLimit, type InputLimit } from './limits';

export interface FieldResolution {
  value: number;
  /** Tells the user why `value` is not what they typed. */
  note: string | null;
}

/** What a calculator field holds once the user leaves it with `text` in it. */
export function resolveFieldText(
  text: string,
  limit: InputLimit,
  valueAtFocus: number,
): FieldResolution {
  const typedValue = parseNumericInput(text);
  if (typedValue === null) {
    const keptValue = formatQuantity(valueAtFocus, limit.unit);
    const note = `Couldn’t read “${text.trim()}”, so it stays at ${keptValue}.`;
    return { value: valueAtFocus, note: text.trim() === '' ? null : note };
  }

  const value = clampToLimit(typedValue, limit);
  const quantity = formatQuantity(value, limit.unit);
  if (typedValue > limit.max) return { value, note: `The maximum is ${quantity}.` };
  if (typedValue < limit.min) return { value, note: `The minimum is ${quantity}.` };
  return { value, note: value === typedValue ? null : `Rounded to ${quantity}.` };
}
