import { useState } from 'react';
import { Keyboard } from 'react-native';
import { formatDate } from '../../lib/format/dates';
import { useServices } from '../../state/AppContext';
import type { CalendarDate } from '../../types/models';
import { AppText } from '../shared/AppText';
import { Column } from '../shared/Flex';
import { Icon } from '../shared/Icon';
import { Touchable } from '../shared/Touchable';
import { FieldBox, FieldFrame, type FieldFrameProps } from './TextField';

interface DateFieldProps extends FieldFrameProps {
  value: CalendarDate;
  onChange(date: CalendarDate): void;
}

export function DateField({ value, onChange, ...frameProps }: DateFieldProps) {
  const { DatePicker } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <FieldFrame {...frameProps}>
      <Touchable
        accessibilityLabel={`${frameProps.label}, ${formatDate(value)}`}
        aria-expanded={isPickerOpen}
        onPress={() => {
          Keyboard.dismiss();
          setIsPickerOpen(!isPickerOpen);
        }}
      >
        <FieldBox isFocused={isPickerOpen} hasError={Boolean(frameProps.error)}>
          <Column fill>
            <AppText>{formatDate(value)}</AppText>
          </Column>
          <Icon name="calendar-outline" />
        </FieldBox>
      </Touchable>
      {isPickerOpen && (
        <DatePicker value={value} onChange={onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </FieldFrame>
  );
}
