import { useState, type ReactElement } from 'react';

import { isClock } from '@/core/reminders/localTime';
import { useOwnerSetup } from '@/hooks/useApp';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { describeReminderProblem, reminderCopy } from '@/i18n/reminders';
import { deliveryCopy } from '@/i18n/remindersDelivery';
import { TimeField } from '@/ui/DateField';
import { Card, Section } from '@/ui/layout';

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
          hint={deliveryCopy.alertTimeHint}
          error={isClock(clock) ? null : describeReminderProblem('notATime')}
          value={clock}
          onChange={change}
        />
        <DeliveryStatus />
      </Card>
    </Section>
  );
}
