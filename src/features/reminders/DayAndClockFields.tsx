import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { reminderFormCopy as copy } from '@/i18n/reminderForm';
import { DateField, TimeField } from '@/ui/DateField';
import { Inline } from '@/ui/layout';

export interface DayAndClock {
  day: string;
  clock: string;
}

interface DayAndClockFieldsProps {
  value: DayAndClock;
  errors: Partial<DayAndClock>;
  onChange: (changes: Partial<DayAndClock>) => void;
}

export function DayAndClockFields({
  value,
  errors,
  onChange,
}: DayAndClockFieldsProps): ReactElement {
  return (
    <Inline wrap gap="md" style={styles.pair}>
      <View style={styles.day}>
        <DateField
          label={copy.date}
          value={value.day}
          error={errors.day}
          onChange={(day) => onChange({ day })}
        />
      </View>
      <View style={styles.clock}>
        <TimeField
          label={copy.time}
          value={value.clock}
          error={errors.clock}
          onChange={(clock) => onChange({ clock })}
        />
      </View>
    </Inline>
  );
}

const styles = StyleSheet.create({
  pair: { alignItems: 'flex-start' },
  day: { flexGrow: 3, flexBasis: 180 },
  clock: { flexGrow: 2, flexBasis: 140 },
});
