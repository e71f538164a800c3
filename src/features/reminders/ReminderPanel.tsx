import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Package from 'lucide-react-native/icons/package';
import Pencil from 'lucide-react-native/icons/pencil';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { deleteReminder } from '@/actions/reminders/editing';
import {
  completeReminder,
  reopenReminder,
  skipOccurrence,
  snoozeReminder,
  type Change,
} from '@/actions/reminders/progress';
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
import { announceChange, type Step } from './announce';
import { useLocalTime, useTimeFormats } from './hooks';
import { ReminderFacts } from './ReminderFacts';
import { SnoozeChoices } from './SnoozeChoices';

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
  const { run, errors } = useAction(['until']);
  const { dayAndClock } = useTimeFormats();
  const now = useLocalTime();
  const { id, title, source, done, itemId, itemName, repeat, history } = reminder;
  const armed = useLiveRead(readNextArmed, [id, instantOf(now)], { keepPrevious: true }).data;

  function take(step: Step, job: () => Promise<Change>): void {
    void run(async () => {
      const change = await job();
      onClose();
      announceChange(app, step, change);
    });
  }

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
        {armed && (
          <AppText variant="small" tone="muted">
            {copy.armed(dayAndClock(armed.moment))}
          </AppText>
        )}
      </Column>
      <Inline wrap>
        {done ? (
          <Button
            grow
            variant="secondary"
            label={copy.reopen}
            onPress={() => take('reopened', () => reopenReminder(app, id))}
          />
        ) : (
          <Button
            grow
            icon={Check}
            label={commonCopy.done}
            onPress={() => take('done', () => completeReminder(app, reminder))}
          />
        )}
        {!done && repeat !== 'none' && (
          <Button
            grow
            variant="secondary"
            icon={SkipForward}
            label={copy.skip}
            onPress={() => take('skipped', () => skipOccurrence(app, reminder))}
          />
        )}
      </Inline>
      {premium && !done && (
        <SnoozeChoices
          reminder={reminder}
          error={errors.until}
          onSnooze={(until) => take('snoozed', () => snoozeReminder(app, reminder, until))}
        />
      )}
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
