import { useState, type ReactElement } from 'react';

import type { Item } from '@/core/model';
import type { NamedReminder } from '@/core/reminders/model';
import { useLiveRead } from '@/hooks/useLiveRead';
import { reminderCopy } from '@/i18n/reminders';
import { listItemReminders } from '@/repositories/reminders/listing';
import { Section } from '@/ui/layout';
import { ReadFailure } from '@/ui/Loaded';

import { AddReminderButton } from './AddReminderButton';
import { DeliveryWarning } from './DeliveryStatus';
import { useLocalTime } from './hooks';
import { ReminderSheet } from './ReminderPanel';
import { ReminderRow } from './ReminderRow';

export function ItemReminders({ item: { id } }: { item: Item }): ReactElement {
  const now = useLocalTime();
  const [chosen, setChosen] = useState<NamedReminder | null>(null);
  const read = useLiveRead(listItemReminders, [id]);
  const reminders = read.data ?? [];
  // A loan's day stands under the item's name.
  const listed = reminders.filter(({ source }) => source !== 'loan');
  return (
    <Section title={reminderCopy.title}>
      {read.error && <ReadFailure error={read.error} refetch={read.refetch} />}
      {reminders.some(({ done }) => !done) && <DeliveryWarning />}
      {listed.map((reminder) => (
        <ReminderRow
          key={reminder.id}
          besideItem
          reminder={reminder}
          now={now}
          onOptions={setChosen}
        />
      ))}
      <AddReminderButton itemId={id} />
      {chosen && <ReminderSheet besideItem reminder={chosen} onClose={() => setChosen(null)} />}
    </Section>
  );
}
