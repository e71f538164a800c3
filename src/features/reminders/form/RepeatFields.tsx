import { useState, type ReactElement } from 'react';

import { goesByMonths } from '@/core/reminders/input';
import { MONTHS } from '@/core/reminders/model';
import { reminderFormCopy as copy } from '@/i18n/reminderForm';
import { monthName, REPEAT_NAMES, shortName } from '@/i18n/repeats';
import { ChoiceField, optionsFrom } from '@/ui/ChoiceField';
import { DateField } from '@/ui/DateField';
import { Card, Column } from '@/ui/layout';
import { ToggleRow } from '@/ui/ListRow';
import { TextField } from '@/ui/TextField';

import { SeveralChoices } from '../SeveralChoices';
import { MonthDayFields, WEEKDAY_OPTIONS } from './MonthDayFields';
import type { FieldsProps } from './types';

const MONTH_OPTIONS = MONTHS.map((value) => ({
  value,
  label: shortName(monthName(value)),
  spokenLabel: monthName(value),
}));

function SeasonFields({ input: { months }, errors, onChange }: FieldsProps): ReactElement {
  const [isChoosing, setChoosing] = useState(false);
  const isOn = isChoosing || months.length > 0;
  function change(isStillOn: boolean, chosen: number[] = []): void {
    setChoosing(isStillOn);
    onChange({ months: chosen });
  }
  return (
    <Column gap="none">
      <ToggleRow bare title={copy.season} checked={isOn} onChange={change} />
      {isOn && (
        <SeveralChoices
          label={copy.months}
          options={MONTH_OPTIONS}
          values={months}
          error={errors.months}
          onChange={(chosen) => change(true, chosen)}
        />
      )}
    </Column>
  );
}

export function RepeatFields(fields: FieldsProps): ReactElement {
  const { input, errors, onChange } = fields;
  return (
    <>
      <ChoiceField
        label={copy.repeat}
        options={optionsFrom(REPEAT_NAMES)}
        value={input.repeat}
        onChange={(repeat) => onChange({ repeat })}
      />
      {input.repeat !== 'none' && (
        <Card>
          <TextField
            label={copy.every(input.repeat)}
            inputMode="numeric"
            value={input.every}
            error={errors.every}
            onChangeText={(every) => onChange({ every })}
          />
          {input.repeat === 'weekly' && !input.fromCompletion && (
            <SeveralChoices
              label={copy.weekdays}
              hint={input.weekdays.length === 0 ? copy.weekdaysHint : undefined}
              options={WEEKDAY_OPTIONS}
              values={input.weekdays}
              onChange={(weekdays) => onChange({ weekdays })}
            />
          )}
          {goesByMonths(input) && <MonthDayFields {...fields} />}
          <SeasonFields {...fields} />
          <DateField
            label={copy.endsOn}
            value={input.endsOn}
            error={errors.endsOn}
            onChange={(endsOn) => onChange({ endsOn })}
          />
          <TextField
            label={copy.times}
            hint={input.times ? copy.timesHint : undefined}
            inputMode="numeric"
            value={input.times}
            error={errors.times}
            onChangeText={(times) => onChange({ times })}
          />
          <ToggleRow
            bare
            title={copy.fromCompletion}
            subtitle={copy.fromCompletionHint}
            checked={input.fromCompletion}
            onChange={(fromCompletion) => onChange({ fromCompletion })}
          />
        </Card>
      )}
    </>
  );
}
