import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalTime, NamedReminder } from '@/core/reminders/model';
import type { DueGroup } from '@/core/reminders/dueGroups';
import { shownAt } from '@/core/reminders/progress';
import { reminderCopy as copy } from '@/i18n/reminders';
import type { DueGroupRows } from '@/repositories/reminders/listing';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { List } from '@/ui/List';
import { space } from '@/ui/theme';

import { DeliveryStatus } from './DeliveryStatus';
import { useTimeFormats } from './hooks';
import { ReminderRow } from './ReminderRow';

const MORE_ROWS = 50;

type Line = { key: string } & (
  | { kind: 'heading' | 'fold' | 'more'; group: DueGroup; shown: number }
  | { kind: 'month'; time: LocalTime }
  | { kind: 'row'; reminder: NamedReminder }
);

const monthOf = (reminder: NamedReminder | undefined): string | undefined =>
  reminder && shownAt(reminder).slice(0, 7);

function linesOf({ group, rows, hasMore }: DueGroupRows): Line[] {
  const place = { group, shown: rows.length };
  const more: Line = { kind: 'more', key: `more ${group}`, ...place };
  return [
    { kind: group === 'done' ? 'fold' : 'heading', key: group, ...place },
    ...rows.flatMap((reminder, index): Line[] => {
      const row: Line = { kind: 'row', key: reminder.id, reminder };
      const month = monthOf(reminder);
      if (group !== 'later' || month === monthOf(rows[index - 1])) return [row];
      return [{ kind: 'month', key: `month ${month}`, time: shownAt(reminder) }, row];
    }),
    ...(hasMore && rows.length > 0 ? [more] : []),
  ];
}

interface ReminderListProps {
  groups: readonly DueGroupRows[];
  now: LocalTime;
  empty: ReactElement;
  onShow: (group: DueGroup, rows: number) => void;
  onOptions: (reminder: NamedReminder) => void;
}

export function ReminderList({
  groups,
  now,
  empty,
  onShow,
  onOptions,
}: ReminderListProps): ReactElement {
  const formats = useTimeFormats();

  function draw(line: Line): ReactElement {
    if (line.kind === 'month') {
      return (
        <AppText variant="strong" role="heading">
          {formats.month(line.time)}
        </AppText>
      );
    }
    if (line.kind === 'row') {
      return <ReminderRow reminder={line.reminder} now={now} onOptions={onOptions} />;
    }
    const { kind, group, shown } = line;
    const title = copy.groups[group];
    const showMore = (): void => onShow(group, shown + MORE_ROWS);
    if (kind === 'more') {
      return (
        <Button
          variant="plain"
          label={copy.showMore}
          spokenLabel={copy.showMoreOf(title)}
          onPress={showMore}
        />
      );
    }
    if (kind === 'fold') {
      return (
        <Disclosure
          title={title}
          open={shown > 0}
          onToggle={(open) => (open ? showMore() : onShow(group, 0))}
        />
      );
    }
    return (
      <AppText
        variant="label"
        role="heading"
        tone={group === 'overdue' ? 'danger' : 'muted'}
        style={styles.heading}
      >
        {title}
      </AppText>
    );
  }

  return (
    <List
      data={groups.flatMap(linesOf)}
      keyExtractor={({ key }) => key}
      renderItem={({ item }) => <View style={styles.line}>{draw(item)}</View>}
      ListHeaderComponent={<DeliveryStatus />}
      ListHeaderComponentStyle={styles.line}
      ListEmptyComponent={empty}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.lg },
  line: { paddingBottom: space.sm },
  heading: { paddingTop: space.sm },
});
