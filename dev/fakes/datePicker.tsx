import {
  addMonths,
  eachDayOfInterval,
  endOfMonth,
  format,
  getISODay,
  isSameDay,
  startOfMonth,
} from 'date-fns';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';

import type { DatePickerProps } from '@/services/datePicker';

const DAYS_PER_WEEK = 7;

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: {
    width: `${100 / DAYS_PER_WEEK}%`,
    height: 44,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
  },
});

export const FakeDatePicker = ({ value, colorScheme, accentColor, onSelect }: DatePickerProps) => {
  const [month, setMonth] = useState(startOfMonth(value));
  const textStyle = { fontSize: 16, color: colorScheme === 'dark' ? 'white' : 'black' };

  const renderMonthButton = (label: string, symbol: string, monthCount: number) => (
    <Pressable
      role="button"
      aria-label={label}
      style={styles.cell}
      onPress={() => setMonth(addMonths(month, monthCount))}
    >
      <Text style={textStyle}>{symbol}</Text>
    </Pressable>
  );

  const renderDay = (day: Date) => (
    <Pressable
      key={day.getDate()}
      role="button"
      aria-label={format(day, 'd MMMM yyyy')}
      style={[styles.cell, isSameDay(day, value) && { borderWidth: 2, borderColor: accentColor }]}
      onPress={() => onSelect(day)}
    >
      <Text style={textStyle}>{day.getDate()}</Text>
    </Pressable>
  );

  return (
    <View>
      <View style={styles.header}>
        {renderMonthButton('Previous month', '‹', -1)}
        <Text style={textStyle}>{format(month, 'MMMM yyyy')}</Text>
        {renderMonthButton('Next month', '›', 1)}
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${((getISODay(month) - 1) * 100) / DAYS_PER_WEEK}%` }} />
        {eachDayOfInterval({ start: month, end: endOfMonth(month) }).map(renderDay)}
      </View>
    </View>
  );
};
