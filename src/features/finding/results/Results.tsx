import { memo, useCallback, useLayoutEffect, useMemo, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { rememberSearch } from '@/actions/search';
import { asksAboutGone } from '@/core/ownership';
import { canonicalForm, isNarrowed, isSearching } from '@/core/query/query';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { TopFirstList } from '@/ui/List';
import type { ListHandle } from '@/ui/List/types';
import { CONTENT_WIDTH, space } from '@/ui/theme';
import { showError } from '@/ui/toast';

import { Advisories } from '../../items/Advisories';
import { ItemCard } from '../../items/ItemCard';
import { openItem } from '../../items/links';
import { RelatedHeading, withRelated, type Cell } from '../../items/RelatedHeading';
import { GuessBanner } from '../../search/GuessBanner';
import type { ListMoves } from '../listState';
import type { Selection } from '../selection/useSelection';
import type { Found } from '../useFoundItems';
import { GoneMatches } from './GoneMatches';
import { Losses } from './Losses';
import { AddSearched, NoResults } from './NoResults';
import { OutsideFilters } from './OutsideFilters';
import { Suggestions } from './Suggestions';
import { SummaryLine } from './SummaryLine';

interface ResultsProps {
  found: Found;
  selection: Selection;
  onEndReached: () => void;
  onChange: ListMoves['change'];
}

const NARROWEST_TILE = 170;
const LOWEST = { row: 82, tile: 160 };
/** The header, search field, chips, summary line, footer and tabs take at least this. */
const AROUND_ROWS = 300;

export const Results = memo(function Results({
  found,
  selection,
  onEndReached,
  onChange,
}: ResultsProps): ReactElement {
  const app = useApp();
  const { query, rows, related, guess, typedText, isSelection } = found;
  const grid = useOwnerSetup().settings.layout === 'grid';
  const screen = useWindowDimensions();
  const width = Math.min(screen.width, CONTENT_WIDTH);
  const columns = grid ? Math.max(2, Math.floor(width / NARROWEST_TILE)) : 1;
  const lines = Math.ceil((screen.height - AROUND_ROWS) / (grid ? LOWEST.tile : LOWEST.row));
  const cells = useMemo(() => withRelated(rows, related, columns), [rows, related, columns]);
  const isFiltered = query.conditions.length > 0;
  const isUnmatched = guess !== null || (rows.length === 0 && related.length > 0 && !isFiltered);

  const list = useRef<ListHandle>(null);
  const question = isSelection || canonicalForm(query);
  const searched = useRef(typedText);
  useLayoutEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [question]);
  // In a ref, so that cards which stay the same are not drawn again at each key.
  useLayoutEffect(() => {
    searched.current = typedText;
  }, [typedText]);

  const open = useCallback(
    (id: string) => {
      openItem(id);
      rememberSearch(app, searched.current).catch(showError);
    },
    [app],
  );
  const { ids, toggle } = selection;
  const renderItem = useCallback(
    ({ item }: { item: Cell }) => {
      if (item === 'blank') return null;
      if (item === 'heading') return <RelatedHeading columns={columns} />;
      return (
        <ItemCard
          item={item}
          grid={grid}
          selected={ids?.has(item.id)}
          onPress={ids ? toggle : open}
          onLongPress={toggle}
          style={styles.card}
        />
      );
    },
    [columns, grid, ids, open, toggle],
  );

  return (
    <TopFirstList
      ref={list}
      data={cells}
      numColumns={columns}
      screenful={lines * columns}
      renderItem={renderItem}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        isSelection ? null : (
          <>
            {!isNarrowed(query) && <Advisories hasItems={rows.length > 0} />}
            <Suggestions found={found} />
            <SummaryLine found={found} selection={selection} />
            <Losses query={query} />
            {isFiltered && isSearching(query) && cells.length > 0 && (
              <OutsideFilters
                query={query}
                onShow={() => onChange((current) => ({ ...current, conditions: [] }))}
              />
            )}
            {(isSearching(query) || cells.length === 0) && !asksAboutGone(query.conditions) && (
              <GoneMatches query={query} onChange={onChange} />
            )}
            {isUnmatched && (
              <GuessBanner
                guess={guess}
                typed={query.text}
                onAccept={(text) => onChange((current) => ({ ...current, text }))}
              />
            )}
          </>
        )
      }
      ListEmptyComponent={<NoResults query={query} />}
      ListFooterComponent={isUnmatched ? <AddSearched text={query.text} /> : null}
      ListFooterComponentStyle={styles.footer}
    />
  );
});

const HALF_GAP = space.xs;

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - HALF_GAP, paddingBottom: space.md },
  header: { paddingHorizontal: HALF_GAP },
  card: { margin: HALF_GAP },
  footer: { padding: HALF_GAP },
});
