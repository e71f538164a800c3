import type { ReactElement } from 'react';

import { nthWeekdayOf } from '@/core/reminders/grid';
import { NTHS, WEEKDAYS, type MonthDay } from '@/core/reminders/model';
import { reminderFormCopy as copy } from '@/i18n/reminderForm';
import { NTH_NAMES, shortName, WEEKDAY_NAMES } from '@/i18n/repeats';
import { ChoiceField, optionsFrom } from '@/ui/ChoiceField';

import type { FieldsProps } from './types';

export const WEEKDAY_OPTIONS = WEEKDAYS.map((value) => ({
  value,
  label: shortName(WEEKDAY_NAMES[value]),
  spokenLabel: WEEKDAY_NAMES[value],
}));
const NTH_OPTIONS = NTHS.map((value) => ({ value, label: NTH_NAMES[value] }));

export function MonthDayFields({ input: { day, monthDay }, onChange }: FieldsProps): ReactElement {
  const nthWeekday = typeof monthDay === 'object' ? monthDay : null;
  const laterDay = typeof monthDay === 'number' ? monthDay : null;
  const kinds = {
    same: laterDay,
    weekday: nthWeekday ?? nthWeekdayOf(day),
    last: 'last',
  } satisfies Record<string, MonthDay | null>;
  return (
    <>
      <ChoiceField<keyof typeof kinds>
        label={copy.monthDay}
        options={optionsFrom(copy.monthDays(laterDay))}
        value={nthWeekday ? 'weekday' : monthDay === 'last' ? 'last' : 'same'}
        onChange={(kind) => onChange({ monthDay: kinds[kind] })}
      />
      {nthWeekday && (
        <>
          <ChoiceField
            label={copy.nth}
            options={NTH_OPTIONS}
            value={nthWeekday.nth}
            onChange={(nth) => onChange({ monthDay: { ...nthWeekday, nth } })}
          />
          <ChoiceField
            label={copy.weekday}
            options={WEEKDAY_OPTIONS}
            value={nthWeekday.weekday}
            onChange={(weekday) => onChange({ monthDay: { ...nthWeekday, weekday } })}
          />
        </>
      )}
    </>
  );
}
