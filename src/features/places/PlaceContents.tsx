import Plus from 'lucide-react-native/icons/plus';
import { useDeferredValue, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { childrenOf, isTopLevel } from '@/core/locations';
import type { Group, ItemSummary } from '@/core/model';
import { inGroup } from '@/core/query/query';
import { useOwnerSetup } from '@/hooks/useApp';
import { useLivePages } from '@/hooks/useLivePages';
import { useLiveRead } from '@/hooks/useLiveRead';
import { placeCopy as copy } from '@/i18n/places';
import { countInPlaces } from '@/repositories/groups';
import { findPage, findTotals } from '@/repositories/query/finding';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Inline, layout } from '@/ui/layout';
import { List } from '@/ui/List';
import { Loaded } from '@/ui/Loaded';
import { Placeholder } from '@/ui/Placeholder';
import { space } from '@/ui/theme';

import { ItemCard } from '../items/ItemCard';
import { openGroup, openItem } from '../items/links';
import { BoxCard } from './BoxCard';
import { PlaceSummary } from './PlaceSummary';

interface PlaceContentsProps {
  place: Group;
  onAddBox: () => void;
}

const AFTER_ROWS = { background: true, keepPrevious: true };
const IN_FIRST_FRAME = 3;
const THINGS_HEADING = { id: 'things' };
type Entry = Group | ItemSummary | typeof THINGS_HEADING;

function Heading({ title, children }: { title: string; children: ReactElement }): ReactElement {
  return (
    <Inline wrap gap="none" style={styles.heading}>
      <AppText variant="label" tone="muted" role="heading">
        {title}
      </AppText>
      {children}
    </Inline>
  );
}

/** A room's boxes, and then its things with those in the boxes. */
export function PlaceContents({ place, onAddBox }: PlaceContentsProps): ReactElement {
  const { scope } = useOwnerSetup();
  const boxes = childrenOf(scope.catalog.location, place.id);
  const query = inGroup('location', place.id);
  const read = useLivePages(findPage, query);
  const totals = useLiveRead(findTotals, [query, scope], AFTER_ROWS);
  const counts = useLiveRead(countInPlaces, [boxes.map(({ id }) => id)], AFTER_ROWS).data;
  const things = read.data?.pages.flatMap(({ rows }) => rows) ?? [];
  const entries = things.length > 0 ? [...boxes, THINGS_HEADING, ...things] : boxes;
  const drawn = useDeferredValue(Infinity, IN_FIRST_FRAME);

  function draw(entry: Entry): ReactElement {
    if ('path' in entry) return <BoxCard box={entry} count={counts && (counts[entry.id] ?? 0)} />;
    if ('name' in entry) return <ItemCard item={entry} onPress={openItem} />;
    return (
      <Heading title={copy.things(boxes.length > 0)}>
        <Button
          variant="plain"
          label={copy.showInList}
          onPress={() => openGroup('location', place.id)}
        />
      </Heading>
    );
  }

  return (
    <List<Entry>
      data={entries.slice(0, drawn)}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <View style={styles.cell}>{draw(item)}</View>}
      onEndReached={read.loadMore}
      contentContainerStyle={[layout.gutters, styles.content]}
      ListHeaderComponentStyle={styles.cell}
      ListHeaderComponent={
        <>
          <PlaceSummary place={place} totals={totals} />
          {isTopLevel(place) && (
            <Heading title={copy.inside}>
              <Button variant="plain" icon={Plus} label={copy.addInside} onPress={onAddBox} />
            </Heading>
          )}
        </>
      }
      ListFooterComponent={
        <Loaded read={read}>{() => things.length === 0 && <Placeholder {...copy.empty} />}</Loaded>
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: space.md },
  cell: { gap: space.sm, paddingVertical: space.xs },
  heading: { justifyContent: 'space-between', marginRight: -space.sm, marginBottom: -space.sm },
});
