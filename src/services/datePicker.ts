import type { CalendarDate } from '../types/models';

/** A date field mounts the picker below itself while the picker is open. */
export interface DatePickerProps {
  value: CalendarDate;
  onChange(date: CalendarDate): void;
  /** Called when a picker that is a dialog has closed itself. */
  onClose(): void;
}
