import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { SOURCES, type LocalTime, type NamedReminder } from '@/core/reminders/model';
import { FIRST_ROWS } from '@/core/reminders/dueGroups';
import type { Reader } from '@/db/types';
import { useLiveRead } from '@/hooks/useLiveRead';
import { reminderCopy as copy } from '@/i18n/reminders';
import {
  ALL_REMINDERS,
  listDueGroups,
  type DueGroupRows,
  type ReminderFilter,
} from '@/repositories/reminders/listing';
import { Button } from '@/ui/Button';
import { Chip, ChipScroller } from '@/ui/Chip';
import { layout } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { Placeholder } from '@/ui/Placeholder';
import { Screen } from '@/ui/Screen';
import { SearchBox } from '@/ui/SearchBox';

import { AddReminderButton } from './AddReminderButton';
import { useLocalTime } from './hooks';
import { ReminderList } from './ReminderList';
import { ReminderSheet } from './ReminderPanel';

function Narrowing({
  filter,
  onChange,
}: {
  filter: ReminderFilter;
  onChange: (filter: ReminderFilter) => void;
}): ReactElement {
  return (
    <>
      <View style={layout.gutters}>
        <SearchBox
          label={copy.find}
          value={filter.text}
          onChangeText={(text) => onChange({ ...filter, text })}
        />
      </View>
      <View role="radiogroup" aria-label={copy.kind}>
        <ChipScroller>
          {[null, ...SOURCES].map((source) => (
            <Chip
              key={source ?? ''}
              role="radio"
              label={source ? copy.kinds[source] : copy.allKinds}
              selected={filter.source === source}
              onPress={() => onChange({ ...filter, source })}
            />
          ))}
        </ChipScroller>
      </View>
    </>
  );
}

async function readListing(
  sql: Reader,
  filter: ReminderFilter,
  now: LocalTime,
  limits: typeof FIRST_ROWS,
): Promise<{ groups: DueGroupRows[]; isNarrowed: boolean }> {
  return {
    groups: await listDueGroups(sql, filter, now, limits),
    isNarrowed: filter.source !== null || filter.text !== '',
  };
}

export function RemindersScreen(): ReactElement {
  const now = useLocalTime();
  const [filter, setFilter] = useState(ALL_REMINDERS);
  const [limits, setLimits] = useState(FIRST_ROWS);
  const [chosen, setChosen] = useState<NamedReminder | null>(null);
  const read = useLiveRead(readListing, [filter, now, limits], { keepPrevious: true });
  const { groups = [], isNarrowed = false } = read.data ?? {};

  const empty = isNarrowed ? (
    <Placeholder emoji="🔍" title={copy.noMatch.title} body={copy.noMatch.body}>
      <Button
        variant="secondary"
        label={copy.noMatch.action}
        onPress={() => setFilter(ALL_REMINDERS)}
      />
    </Placeholder>
  ) : (
    <Placeholder emoji="🔔" {...copy.empty} />
  );

  return (
    <Screen tab title={copy.title} scroll={false} footer={<AddReminderButton />}>
      {(isNarrowed || groups.length > 0) && <Narrowing filter={filter} onChange={setFilter} />}
      <Loaded read={read}>
        {() => (
          <ReminderList
            groups={groups}
            now={now}
            empty={empty}
            onShow={(group, rows) => setLimits({ ...limits, [group]: rows })}
            onOptions={setChosen}
          />
        )}
      </Loaded>
      {chosen && <ReminderSheet reminder={chosen} onClose={() => setChosen(null)} />}
    </Screen>
  );
}
