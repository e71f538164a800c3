import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { completeReminder, dismissAlert, reopenReminder } from '@/actions/reminders/progress';
import type { LocalTime, NamedReminder } from '@/core/reminders/model';
import { waitsUntil } from '@/core/reminders/progress';
import { useAction } from '@/hooks/useAction';
import { useApp } from '@/hooks/useApp';
import { reminderCopy as copy } from '@/i18n/reminders';
import { AppText } from '@/ui/AppText';
import { Button, IconButton } from '@/ui/Button';
import { Card, Inline, layout } from '@/ui/layout';
import { CheckMark } from '@/ui/ListRow';
import { Pill } from '@/ui/Pill';
import { Tappable } from '@/ui/Tappable';
import { space, useTheme } from '@/ui/theme';

import { announceChange } from './announce';
import { useTimeFormats } from './hooks';
import { openReminder } from './links';
import { ReminderFacts } from './ReminderFacts';

interface ReminderRowProps {
  reminder: NamedReminder;
  now: LocalTime;
  onOptions: (reminder: NamedReminder) => void;
  /** On its item's own screen, where naming and opening the item would be idle. */
  besideItem?: boolean;
}

export const ReminderRow = memo(function ReminderRow({
  reminder,
  now,
  onOptions,
  besideItem,
}: ReminderRowProps): ReactElement {
  const app = useApp();
  const { run } = useAction();
  const { colors } = useTheme();
  const { shortDay } = useTimeFormats();
  const { id, itemName, notes, source, done, unseenAlert } = reminder;
  const title = besideItem && source !== 'custom' ? copy.kinds[source] : reminder.title;

  async function toggle(): Promise<void> {
    if (done) announceChange(app, 'reopened', await reopenReminder(app, id));
    else announceChange(app, 'done', await completeReminder(app, reminder));
  }

  async function dismiss(): Promise<void> {
    announceChange(app, 'dismissed', await dismissAlert(app, id));
  }

  function open(): void {
    if (besideItem) onOptions(reminder);
    else openReminder(id);
  }

  return (
    <Card flush testID="reminder-row">
      <Inline gap="none">
        <Tappable
          role="checkbox"
          aria-checked={done}
          // A second tap would tick the row that moves up, or the next repeat.
          repeats={false}
          label={copy.markDone(title)}
          onPress={() => void run(toggle)}
          style={layout.centered}
        >
          <CheckMark round checked={done} />
        </Tappable>
        <Tappable label={null} onPress={open} style={[layout.grow, styles.words]}>
          <AppText variant="strong" tone={done ? 'muted' : 'text'} numberOfLines={2}>
            {title}
          </AppText>
          <ReminderFacts reminder={reminder} now={now} />
          {notes && (
            <AppText variant="small" tone="muted" numberOfLines={1}>
              {notes}
            </AppText>
          )}
          {source === 'custom' && itemName && !besideItem && <Pill>{itemName}</Pill>}
        </Tappable>
        <IconButton
          icon={Ellipsis}
          tone="muted"
          label={copy.optionsFor(title)}
          onPress={() => onOptions(reminder)}
        />
      </Inline>
      {unseenAlert !== null && waitsUntil(reminder) > now && (
        <Inline style={[styles.unseen, { backgroundColor: colors.warningSoft }]}>
          <AppText variant="small" style={[layout.grow, styles.unseenWords]}>
            {copy.unseenAlert(shortDay(unseenAlert))}
          </AppText>
          <Button
            variant="plain"
            label={copy.dismiss}
            spokenLabel={copy.dismissFor(title)}
            onPress={() => void run(dismiss)}
          />
        </Inline>
      )}
    </Card>
  );
});

const styles = StyleSheet.create({
  words: { alignItems: 'flex-start', gap: 2, paddingVertical: space.md },
  unseen: { paddingLeft: space.md, paddingRight: space.xs },
  unseenWords: { paddingVertical: space.xs },
});
