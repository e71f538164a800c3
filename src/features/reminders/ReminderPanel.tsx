import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { deleteReminder } from '@/actions/reminders/editing';
import { instantOf } from '@/core/reminders/localTime';
import type { NamedReminder } from '@/core/reminders/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { reminderCopy as copy } from '@/i18n/reminders';
import { readNextArmed } from '@/repositories/reminders/armed';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { confirmDelete } from '@/ui/confirm';
import { Card, Column, Inline, Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';
import { showToast } from '@/ui/toast';

import { openItem } from '../items/links';
import { useLocalTime, useTimeFormats } from './hooks';
import { ReminderFacts } from './ReminderFacts';
import { ReminderSteps } from './ReminderSteps';

interface ReminderPanelProps {
  reminder: NamedReminder;
  besideItem?: boolean;
  /** Called once the reminder has been dealt with. */
  onClose: () => void;
  /** Called before another screen opens. */
  onLeave?: () => void;
}

/** Everything that can be known about a reminder and done with it. */
export function ReminderPanel({
  reminder,
  besideItem,
  onClose,
  onLeave,
}: ReminderPanelProps): ReactElement {
  const app = useApp();
  const { premium } = useOwnerSetup();
  const { run } = useAction();
  const { dayAndClock } = useTimeFormats();
  const now = useLocalTime();
  const { id, title, notes, source, itemId, itemName, history } = reminder;
  const armed = useLiveRead(readNextArmed, [id, instantOf(now)], { keepPrevious: true }).data;

  function leaveFor(open: () => void): void {
    onLeave?.();
    open();
  }

  const edit = (): void =>
    router.push(premium ? { pathname: '/reminder/[id]/edit', params: { id } } : '/premium');

  async function remove(): Promise<void> {
    if (!(await confirmDelete(copy.deleteTitle(title), copy.deleteMessage))) return;
    await deleteReminder(app, id);
    onClose();
    showToast(copy.deleted);
  }

  return (
    <>
      <Column gap="xs">
        <ReminderFacts reminder={reminder} now={now} />
        {armed && source === 'custom' && (
          <AppText variant="small" tone="muted">
            {copy.armed(dayAndClock(armed.moment))}
          </AppText>
        )}
      </Column>
      {notes && (
        <Section title={copy.notes}>
          <AppText selectable>{notes}</AppText>
        </Section>
      )}
      <ReminderSteps reminder={reminder} onClose={onClose} />
      {itemId && itemName && !besideItem && (
        <Card flush>
          <ListRow
            icon={Package}
            title={itemName}
            subtitle={copy.openItem}
            onPress={() => leaveFor(() => openItem(itemId))}
          />
        </Card>
      )}
      {history.length > 0 && (
        <Section title={copy.history}>
          <AppText variant="small">{history.map(dayAndClock).join('\n')}</AppText>
        </Section>
      )}
      {source === 'custom' && (
        <Inline wrap>
          <Button
            grow
            variant="secondary"
            icon={premium ? Pencil : Lock}
            label={commonCopy.edit}
            onPress={() => leaveFor(edit)}
          />
          <Button
            grow
            variant="danger"
            icon={Trash}
            label={commonCopy.delete}
            onPress={() => void run(remove)}
          />
        </Inline>
      )}
    </>
  );
}

export function ReminderSheet(props: Omit<ReminderPanelProps, 'onLeave'>): ReactElement {
  return (
    <Sheet title={props.reminder.title} onClose={props.onClose}>
      <ReminderPanel {...props} onLeave={props.onClose} />
    </Sheet>
  );
}
