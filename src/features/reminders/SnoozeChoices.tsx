import { useState, type ReactElement } from 'react';

import { clockOf, dayOf, onDay } from '@/core/reminders/localTime';
import type { LocalTime, Reminder } from '@/core/reminders/model';
import { snoozeChoices } from '@/core/reminders/progress';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { reminderCopy } from '@/i18n/reminders';
import { Button } from '@/ui/Button';
import { Chip, ChipCloud } from '@/ui/Chip';
import { optionsFrom } from '@/ui/ChoiceField';
import { Section } from '@/ui/layout';

import { DayAndClockFields, type DayAndClock } from './DayAndClockFields';

const copy = reminderCopy.snooze;

interface SnoozeChoicesProps {
  reminder: Reminder;
  error: string | undefined;
  onSnooze: (until: LocalTime) => void;
}

export function SnoozeChoices({ reminder, error, onSnooze }: SnoozeChoicesProps): ReactElement {
  const { clock } = useApp();
  const { alertTime } = useOwnerSetup().settings;
  const [chosen, setChosen] = useState<DayAndClock | null>(null);
  // Worked out at the tap, since the sheet may have been open for a while.
  const choices = (): ReturnType<typeof snoozeChoices> =>
    snoozeChoices(reminder, clock.now(), alertTime);

  function toggleChosen(): void {
    const { day } = choices().times;
    setChosen(chosen ? null : { day: dayOf(day), clock: clockOf(day) });
  }

  return (
    <Section title={copy.title}>
      <ChipCloud>
        {optionsFrom(choices().early ? copy.fromDue : copy.fromNow).map(({ value, label }) => (
          <Chip key={value} label={label} onPress={() => onSnooze(choices().times[value])} />
        ))}
        <Chip label={copy.choose} selected={chosen !== null} onPress={toggleChosen} />
      </ChipCloud>
      {chosen && (
        <>
          <DayAndClockFields
            value={chosen}
            errors={{ day: error }}
            onChange={(changes) => setChosen({ ...chosen, ...changes })}
          />
          <Button
            variant="secondary"
            label={copy.confirm}
            onPress={() => onSnooze(onDay(chosen.day, chosen.clock))}
          />
        </>
      )}
    </Section>
  );
}
