import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import dayjs from 'dayjs';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';
import { toCalendarDate } from '../../lib/format/dates';
import { useTheme } from '../../theme/ThemeContext';
import type { CalendarDate } from '../../types/models';
import type { DatePickerProps } from '../datePicker';

/** Local noon stays on the same day when a picker reads it as UTC. */
function toLocalNoon(date: CalendarDate): Date {
  return dayjs(date).hour(12).toDate();
}

function AndroidDateDialog({ value, onChange, onClose }: DatePickerProps) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode: 'date',
      value: toLocalNoon(value),
      onValueChange(_, date) {
        onChange(toCalendarDate(date));
        onClose();
      },
      onDismiss: onClose,
    });
  });

  // The library's component would reset the open dialog on every render of the form.
  useEffect(() => openDialog(), []);
  return null;
}

function IosDateWheels({ value, onChange }: DatePickerProps) {
  return (
    <DateTimePicker
      mode="date"
      display="spinner"
      themeVariant={useTheme().isDark ? 'dark' : 'light'}
      value={toLocalNoon(value)}
      onValueChange={(_, date) => onChange(toCalendarDate(date))}
      style={{ alignSelf: 'center' }}
    />
  );
}

export const NativeDatePicker = Platform.OS === 'ios' ? IosDateWheels : AndroidDateDialog;
