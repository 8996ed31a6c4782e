import NativeDateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { tapControl } from './gestures';

export async function pickReminderTime(date) {
  const openDialog = jest.spyOn(DateTimePickerAndroid, 'open').mockImplementation(() => undefined);
  await tapControl(/^Reminder time/);
  const pickerProps = await waitFor(() =>
    Platform.OS === 'android'
      ? openDialog.mock.lastCall[0]
      : screen.UNSAFE_getByType(NativeDateTimePicker).props,
  );
  pickerProps.onValueChange({}, date);
}
