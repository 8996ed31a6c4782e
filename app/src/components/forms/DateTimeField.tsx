import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { SelectField } from './SelectField';
import { formatLongDate } from '../../translations/formats';

interface DateTimeFieldProps {
  label: string;
  mode: 'date' | 'time';
  value: Date;
  onChange: (value: Date) => void;
}

/** Opens the system's picker: a dialog on Android, and a panel below the field on iOS. */
export function DateTimeField({ label, mode, value, onChange }: DateTimeFieldProps): ReactElement {
  const [isExpanded, setIsExpanded] = useState(false);
  const pickerProps = {
    mode,
    value,
    onValueChange: (_event: unknown, date: Date) => onChange(date),
  };

  function openPicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsExpanded(!isExpanded);
  }

  return (
    <>
      <SelectField
        label={label}
        valueText={mode === 'date' ? formatLongDate(value.getTime()) : format(value, 'p')}
        icon={mode === 'date' ? 'calendar' : 'clock-outline'}
        onPress={openPicker}
      />
      {isExpanded && (
        <NativeDateTimePicker
          {...pickerProps}
          display={mode === 'date' ? 'inline' : 'spinner'}
          themeVariant="light"
        />
      )}
    </>
  );
}
