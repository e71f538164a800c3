import type { ReactElement } from 'react';

import { DEADLINE_FIELDS, DEADLINE_KINDS } from '@/core/model';
import {
  quickTimes,
  type ItemDeadlines,
  type QuickChoice,
  type ReminderField,
  type ReminderInput,
} from '@/core/reminders/input';
import { clockOf, dayOf, onDay } from '@/core/reminders/localTime';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { describeDeadline } from '@/i18n/deadlines';
import { reminderFormCopy as copy } from '@/i18n/reminders';
import { Chip, ChipCloud } from '@/ui/Chip';
import { ChoiceField, Choices, optionsFrom } from '@/ui/ChoiceField';
import { DateField, TimeField } from '@/ui/DateField';
import { Card, Column } from '@/ui/layout';
import { ToggleRow } from '@/ui/ListRow';
import { TextField } from '@/ui/TextField';

import { DayAndClockFields } from '../DayAndClockFields';

interface FieldsProps {
  input: ReminderInput;
  errors: Partial<Record<ReminderField, string>>;
  onChange: (changes: Partial<ReminderInput>) => void;
}

function DayFields({ input, errors, onChange }: FieldsProps): ReactElement {
  const { clock } = useApp();
  const times = quickTimes(clock.now());
  const chosen = onDay(input.day, input.clock);
  function choose(choice: QuickChoice): void {
    const time = quickTimes(clock.now())[choice];
    onChange({ day: dayOf(time), clock: clockOf(time) });
  }
  return (
    <Column gap="xs">
      <DayAndClockFields value={input} errors={errors} onChange={onChange} />
      <ChipCloud>
        {optionsFrom(copy.quick).map(({ value, label }) => (
          <Chip
            key={value}
            label={label}
            selected={times[value] === chosen}
            onPress={() => choose(value)}
          />
        ))}
      </ChipCloud>
    </Column>
  );
}

function RepeatFields({ input, errors, onChange }: FieldsProps): ReactElement {
  return (
    <>
      <ChoiceField
        label={copy.repeat}
        options={optionsFrom(copy.repeats)}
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
          <DateField
            label={copy.endsOn}
            value={input.endsOn}
            error={errors.endsOn}
            onChange={(endsOn) => onChange({ endsOn })}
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

function LeadFields({ input, errors, onChange }: FieldsProps): ReactElement {
  return (
    <>
      <Column gap="xs">
        <TextField
          label={copy.leadAmount}
          inputMode="numeric"
          value={input.leadAmount}
          error={errors.leadAmount}
          onChangeText={(leadAmount) => onChange({ leadAmount })}
        />
        <Choices
          label={copy.leadUnit}
          options={optionsFrom(copy.leadUnits)}
          value={input.leadUnit}
          onChange={(leadUnit) => onChange({ leadUnit })}
        />
      </Column>
      <TimeField
        label={copy.time}
        value={input.clock}
        error={errors.clock}
        onChange={(clock) => onChange({ clock })}
      />
    </>
  );
}

export function TimingFields({
  item,
  ...fields
}: FieldsProps & { item: ItemDeadlines | null }): ReactElement {
  const { formatDay } = useOwnerSetup();
  const { leadKind } = fields.input;
  const kinds = DEADLINE_KINDS.filter((kind) => kind === leadKind || item?.[DEADLINE_FIELDS[kind]]);
  const deadline = leadKind && item?.[DEADLINE_FIELDS[leadKind]];
  return (
    <>
      {kinds.length > 0 && (
        <ChoiceField
          label={copy.when}
          options={[
            { value: null, label: copy.onADay },
            ...kinds.map((kind) => ({ value: kind, label: copy.before(kind) })),
          ]}
          value={leadKind}
          hint={
            deadline
              ? copy.leadHint(describeDeadline({ source: leadKind }, formatDay(deadline)))
              : undefined
          }
          error={fields.errors.leadKind}
          onChange={(kind) => fields.onChange({ leadKind: kind })}
        />
      )}
      {leadKind ? (
        <LeadFields {...fields} />
      ) : (
        <>
          <DayFields {...fields} />
          <RepeatFields {...fields} />
        </>
      )}
    </>
  );
}
