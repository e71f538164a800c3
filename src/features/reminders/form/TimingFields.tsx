import type { ReactElement } from 'react';

import { DEADLINE_FIELDS, DEADLINE_KINDS } from '@/core/model';
import { quickTimes, type ItemDeadlines, type QuickChoice } from '@/core/reminders/input';
import { clockOf, dayOf, onDay } from '@/core/reminders/localTime';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { deadlineCopy, describeDeadline } from '@/i18n/deadlines';
import { reminderFormCopy as copy } from '@/i18n/reminderForm';
import { Chip, ChipCloud } from '@/ui/Chip';
import { ChoiceField, Choices, optionsFrom } from '@/ui/ChoiceField';
import { TimeField } from '@/ui/DateField';
import { Column } from '@/ui/layout';
import { TextField } from '@/ui/TextField';

import { DayAndClockFields } from '../DayAndClockFields';
import { RepeatFields } from './RepeatFields';
import type { FieldsProps } from './types';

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
          options={optionsFrom(deadlineCopy.units)}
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
