import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useCalendars, useLocales } from 'expo-localization';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { dayAt } from '@/core/days';
import { timeFormats, type TimeFormats } from '@/core/reminders/formats';
import {
  clockOf,
  fromWall,
  instantOf,
  localTimeAt,
  onDay,
  toWall,
} from '@/core/reminders/localTime';
import { commonCopy } from '@/i18n/common';

import { Button } from '../Button';
import { FieldButton } from '../FieldButton';
import { Sheet } from '../Sheet';
import { useTheme } from '../theme';
import type { ClockFieldProps } from './types';

const ANY_DAY = '2020-01-15';

const MODES = {
  date: {
    icon: Calendar,
    // The phone's own zone, so that the picker marks the right day as today. Noon is on every clock.
    timeZoneName: undefined,
    valueAt: dayAt,
    toDate: (day: string): Date => new Date(instantOf(onDay(day, '12:00'))),
    fromDate: dayAt,
    show: (day: string, formats: TimeFormats): string => formats.day(day),
  },
  time: {
    icon: Clock,
    // A time of day belongs to no zone, and the engine and the picker may disagree on a zone's past.
    timeZoneName: 'UTC',
    valueAt: (instant: number): string => clockOf(localTimeAt(instant)),
    toDate: (clock: string): Date => new Date(toWall(onDay(ANY_DAY, clock))),
    fromDate: (date: Date): string => clockOf(fromWall(date.getTime())),
    show: (clock: string, formats: TimeFormats): string => formats.clock(onDay(ANY_DAY, clock)),
  },
};

export function ClockField({
  mode,
  value,
  onChange,
  ...field
}: ClockFieldProps & { mode: keyof typeof MODES }): ReactElement {
  const { colors, scheme } = useTheme();
  const { icon, timeZoneName, valueAt, toDate, fromDate, show } = MODES[mode];
  const [{ languageTag }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const formats = timeFormats({ tag: languageTag, uses24hourClock });
  const [picking, setPicking] = useState<Date | null>(null);
  const choose = (date: Date): void => onChange(fromDate(date));

  function open(): void {
    Keyboard.dismiss();
    const start = toDate(value || valueAt(Date.now()));
    if (Platform.OS === 'ios') return setPicking(start);
    DateTimePickerAndroid.open({
      mode,
      timeZoneName,
      value: start,
      onValueChange: (_, date) => choose(date),
    });
  }

  function finish(date: Date): void {
    choose(date);
    setPicking(null);
  }

  return (
    <>
      <FieldButton
        {...field}
        icon={icon}
        text={value ? show(value, formats) : undefined}
        placeholder={commonCopy.notSet}
        onPress={open}
        onClear={mode === 'date' ? () => onChange('') : undefined}
      />
      {picking && (
        <Sheet
          title={field.label}
          onClose={() => setPicking(null)}
          footer={<Button label={commonCopy.done} onPress={() => finish(picking)} />}
        >
          <DateTimePicker
            mode={mode}
            timeZoneName={timeZoneName}
            value={picking}
            display={mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={scheme}
            accentColor={colors.accent}
            onValueChange={(_, date) => setPicking(date)}
          />
        </Sheet>
      )}
    </>
  );
}
