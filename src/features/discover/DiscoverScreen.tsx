import { useIsFocused } from 'expo-router';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import { useState, type ReactElement } from 'react';

import { daysBetween } from '@/core/days';
import type { GroupKind } from '@/core/model';
import { ALL_ITEMS, type ItemQuery } from '@/core/query/query';
import { dayOf } from '@/core/reminders/localTime';
import type { FoundItem } from '@/core/search/results';
import { useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { describeDeadline } from '@/i18n/deadlines';
import { discoverCopy as copy } from '@/i18n/discover';
import { shellCopy } from '@/i18n/shell';
import {
  DAYS_AHEAD,
  DISCOVER_QUERIES,
  readDiscovery,
  type Discovery,
} from '@/repositories/discover';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { optionsFrom } from '@/ui/ChoiceField';
import { Card, layout, Section } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Loaded } from '@/ui/Loaded';
import { Placeholder } from '@/ui/Placeholder';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { Tappable } from '@/ui/Tappable';
import { useTheme } from '@/ui/theme';

import { ItemCard } from '../items/ItemCard';
import { openItem, openList } from '../items/links';
import { openReminderTab } from '../reminders/links';
import { ValueChart } from './ValueChart';

function Total({ count, totalMinor }: Discovery): ReactElement {
  const { money } = useOwnerSetup();
  const { colors, radius } = useTheme();
  return (
    <Tappable
      label={null}
      onPress={() => openList(ALL_ITEMS)}
      style={[layout.padded, { backgroundColor: colors.accent, borderRadius: radius.card }]}
    >
      <AppText variant="label" color={colors.onAccent}>
        {copy.total}
      </AppText>
      <AppText variant="figure" color={colors.onAccent} testID="discover-total">
        {money.format(totalMinor)}
      </AppText>
      <AppText color={colors.onAccent}>{commonCopy.items(count)}</AppText>
    </Tappable>
  );
}

function Deadlines({ deadlines, dueItems }: Discovery): ReactElement {
  const { scope, formatDay } = useOwnerSetup();
  if (deadlines.length === 0) return <AppText tone="muted">{copy.noDeadlines}</AppText>;
  return (
    <>
      <Card flush>
        {deadlines.map((deadline) => (
          <ListRow
            key={deadline.id}
            title={deadline.title}
            subtitle={describeDeadline(deadline, formatDay(dayOf(deadline.dueAt)))}
            detail={copy.daysLeft(daysBetween(scope.today, dayOf(deadline.dueAt)))}
            onPress={() => openItem(deadline.itemId)}
          />
        ))}
      </Card>
      {dueItems === null ? (
        <Button variant="plain" label={copy.allInReminders} onPress={openReminderTab} />
      ) : (
        <ListLink label={copy.allDeadlines(dueItems)} query={DISCOVER_QUERIES.due} />
      )}
    </>
  );
}

function ListLink({ label, query }: { label: string; query: ItemQuery }): ReactElement {
  return <Button variant="plain" label={label} onPress={() => openList(query)} />;
}

const cardsOf = (items: FoundItem[]): ReactElement[] =>
  items.map((item) => <ItemCard key={item.id} item={item} onPress={openItem} />);

function Summary({
  found,
  chartSwitch,
}: {
  found: Discovery;
  chartSwitch: ReactElement;
}): ReactElement {
  if (found.count === 0) {
    return (
      <Placeholder emoji="📊" title={copy.empty.title} body={copy.empty.body}>
        <Button label={copy.empty.action} onPress={() => openList(ALL_ITEMS)} />
      </Placeholder>
    );
  }
  return (
    <>
      <Section title={copy.deadlines(DAYS_AHEAD)}>
        <Deadlines {...found} />
        {found.expiredItems > 0 && (
          <Card flush>
            <ListRow
              icon={CalendarX}
              title={copy.expired(found.expiredItems)}
              onPress={() => openList(DISCOVER_QUERIES.expired)}
            />
          </Card>
        )}
      </Section>
      <Section title={copy.valuable}>
        {found.valuable.length > 0 && (
          <AppText variant="small" tone="muted">
            {copy.byThePiece}
          </AppText>
        )}
        {cardsOf(found.valuable)}
        {found.valuable.length > 0 ? (
          <ListLink label={copy.allByValue} query={DISCOVER_QUERIES.valuable} />
        ) : (
          <AppText tone="muted">{copy.noValues}</AppText>
        )}
      </Section>
      <Section title={copy.chart[found.chart.kind].title}>
        {chartSwitch}
        <ValueChart {...found.chart} />
      </Section>
      <Section title={copy.recent}>
        {cardsOf(found.recent)}
        <ListLink label={copy.allByAdded} query={DISCOVER_QUERIES.recent} />
      </Section>
    </>
  );
}

export function DiscoverScreen(): ReactElement {
  const { scope } = useOwnerSetup();
  const [chartKind, setChartKind] = useState<GroupKind>('category');
  // The tab stays mounted while hidden, and must not hold up other screens' reads then.
  const read = useLiveRead(readDiscovery, [scope, chartKind], {
    enabled: useIsFocused(),
    keepPrevious: true,
  });
  const chartSwitch = (
    <Segments
      label={copy.chartBy}
      options={optionsFrom(copy.chartKinds)}
      value={chartKind}
      onChange={setChartKind}
    />
  );
  return (
    <Screen tab title={shellCopy.tabs.discover}>
      <Loaded read={read}>
        {(found) => (
          <>
            <Total {...found} />
            <Summary found={found} chartSwitch={chartSwitch} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
