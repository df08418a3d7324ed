import type { ComponentType } from 'react';

export interface DatePickerProps {
  value: Date;
  colorScheme: 'dark' | 'light';
  accentColor: string;
  onSelect(date: Date): void;
  onDismiss(): void;
}

/** Asks for one day while it is mounted: in a dialog on Android, in an inline calendar on iOS. */
export type DatePicker = ComponentType<DatePickerProps>;
