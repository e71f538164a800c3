import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LocalTime, NamedReminder } from '@/core/reminders/model';
import type { Section } from '@/core/reminders/sections';
import { reminderCopy as copy } from '@/i18n/reminders';
import type { SectionRows } from '@/repositories/reminders/listing';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Disclosure } from '@/ui/Disclosure';
import { List } from '@/ui/List';
import { space } from '@/ui/theme';

import { DeliveryStatus } from './DeliveryStatus';
import { ReminderRow } from './ReminderRow';

const MORE_ROWS = 50;

type Line = { key: string } & (
  | { kind: 'heading' | 'fold' | 'more'; section: Section; shown: number }
  | { kind: 'row'; reminder: NamedReminder }
);

function linesOf({ section, rows, hasMore }: SectionRows): Line[] {
  const place = { section, shown: rows.length };
  const more: Line = { kind: 'more', key: `more ${section}`, ...place };
  return [
    { kind: section === 'done' ? 'fold' : 'heading', key: section, ...place },
    ...rows.map((reminder): Line => ({ kind: 'row', key: reminder.id, reminder })),
    ...(hasMore && rows.length > 0 ? [more] : []),
  ];
}

interface ReminderListProps {
  sections: readonly SectionRows[];
  now: LocalTime;
  empty: ReactElement;
  onShow: (section: Section, rows: number) => void;
  onOptions: (reminder: NamedReminder) => void;
}

export function ReminderList({
  sections,
  now,
  empty,
  onShow,
  onOptions,
}: ReminderListProps): ReactElement {
  function draw(line: Line): ReactElement {
    if (line.kind === 'row') {
      return <ReminderRow reminder={line.reminder} now={now} onOptions={onOptions} />;
    }
    const { kind, section, shown } = line;
    const title = copy.sections[section];
    const showMore = (): void => onShow(section, shown + MORE_ROWS);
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
          onToggle={(open) => (open ? showMore() : onShow(section, 0))}
        />
      );
    }
    return (
      <AppText
        variant="label"
        role="heading"
        tone={section === 'overdue' ? 'danger' : 'muted'}
        style={styles.heading}
      >
        {title}
      </AppText>
    );
  }

  return (
    <List
      data={sections.flatMap(linesOf)}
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
