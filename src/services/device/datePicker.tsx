import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent } from 'react';
import { Platform } from 'react-native';

import type { DatePickerProps } from '@/services/datePicker';

// The library's Android component reopens its dialog on every render, which resets the selection.
const AndroidDatePicker = (props: DatePickerProps) => {
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: 'date',
      value: props.value,
      onValueChange: (_event, date) => props.onSelect(date),
      onDismiss: props.onDismiss,
    }),
  );
  useEffect(() => openDialog(), []);
  return null;
};

const IosDatePicker = (props: DatePickerProps) => (
  <DateTimePicker
    mode="date"
    display="inline"
    value={props.value}
    themeVariant={props.colorScheme}
    accentColor={props.accentColor}
    onValueChange={(_event, date) => props.onSelect(date)}
  />
);

export const DeviceDatePicker = (props: DatePickerProps) =>
  Platform.OS === 'android' ? <AndroidDatePicker {...props} /> : <IosDatePicker {...props} />;
