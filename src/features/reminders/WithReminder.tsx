import { useLocalSearchParams } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';

import type { NamedReminder } from '@/core/reminders/model';
import { useLiveRead } from '@/hooks/useLiveRead';
import { reminderCopy as copy } from '@/i18n/reminders';
import { readReminder } from '@/repositories/reminders/rows';
import { Button } from '@/ui/Button';
import { Loaded } from '@/ui/Loaded';
import { Placeholder } from '@/ui/Placeholder';
import { Screen } from '@/ui/Screen';

import { openReminderTab } from './links';

/** Draws a screen for the reminder that the route's `id` names, or says that it is gone. */
export function WithReminder({
  children,
}: {
  children: (reminder: NamedReminder) => ReactNode;
}): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useLiveRead(readReminder, [id]);
  if (read.data) return <>{children(read.data)}</>;
  const gone = (
    <Placeholder emoji="🔕" title={copy.goneTitle} body={copy.gone}>
      <Button label={copy.showAll} onPress={openReminderTab} />
    </Placeholder>
  );
  return (
    <Screen title={copy.one}>
      <Loaded read={read}>{() => gone}</Loaded>
    </Screen>
  );
}
