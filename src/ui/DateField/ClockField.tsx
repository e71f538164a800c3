import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import moment from 'moment';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform } from 'react-native';

import { commonCopy } from '@/i18n/common';

import { Button } from '../Button';
import { FieldButton } from '../FieldButton';
import { Sheet } from '../Sheet';
import { useTheme } from '../theme';
import type { ClockFieldProps } from './types';

// Noon, and a day in winter, exist on every clock whatever daylight saving does.
const MODES = {
  date: {
    icon: Calendar,
    format: 'YYYY-MM-DD',
    toDate: (day: string): Date => moment(`${day}T12:00`).toDate(),
    show: (date: Date): string =>
      date.toLocaleDateString(undefined, { year: 'numeric', month: 'short', day: 'numeric' }),
  },
  time: {
    icon: Clock,
    format: 'HH:mm',
    toDate: (time: string): Date => moment(`2020-01-15T${time}`).toDate(),
    show: (date: Date): string =>
      date.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' }),
  },
};

export function ClockField({
  mode,
  value,
  onChange,
  ...field
}: ClockFieldProps & { mode: keyof typeof MODES }): ReactElement {
  const { colors, scheme } = useTheme();
  const { icon, format, toDate, show } = MODES[mode];
  const [picking, setPicking] = useState<Date | null>(null);
  const choose = (date: Date): void => onChange(moment(date).format(format));

  function open(): void {
    Keyboard.dismiss();
    const start = value ? toDate(value) : new Date();
    if (Platform.OS === 'ios') setPicking(start);
    else
      DateTimePickerAndroid.open({ mode, value: start, onValueChange: (_, date) => choose(date) });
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
        text={value ? show(toDate(value)) : undefined}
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
