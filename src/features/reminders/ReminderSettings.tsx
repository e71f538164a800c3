import { useState, type ReactElement } from 'react';

import { DEADLINE_KINDS } from '@/core/model';
import { isClock } from '@/core/reminders/localTime';
import { useOwnerSetup } from '@/hooks/useApp';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { describeReminderProblem } from '@/i18n/reminderForm';
import { reminderCopy } from '@/i18n/reminders';
import { deliveryCopy } from '@/i18n/remindersDelivery';
import { TimeField } from '@/ui/DateField';
import { Card, Column, Section } from '@/ui/layout';

import { AlertDaysRow } from './AlertDaysRow';
import { DeliveryStatus } from './DeliveryStatus';

export function ReminderSettings(): ReactElement {
  const { alertTime } = useOwnerSetup().settings;
  const changeSettings = useChangeSettings();
  const [typed, setTyped] = useState<string | null>(null);
  const clock = typed ?? alertTime;

  function change(text: string): void {
    setTyped(text);
    if (isClock(text)) changeSettings({ alertTime: text });
  }

  return (
    <Section title={reminderCopy.title}>
      <Card>
        <TimeField
          label={deliveryCopy.alertTime}
          error={isClock(clock) ? null : describeReminderProblem('notATime')}
          value={clock}
          onChange={change}
        />
        <Column gap="none">
          {DEADLINE_KINDS.map((kind) => (
            <AlertDaysRow key={kind} kind={kind} />
          ))}
        </Column>
        <DeliveryStatus />
      </Card>
    </Section>
  );
}
