import { memo, useCallback, useLayoutEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { rememberSearch } from '@/actions/search';
import { canonicalForm, isNarrowed } from '@/core/query/query';
import type { FoundItem } from '@/core/search/results';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { List } from '@/ui/List';
import type { ListHandle } from '@/ui/List/types';
import { CONTENT_WIDTH, space } from '@/ui/theme';
import { showError } from '@/ui/toast';

import { Advisories } from '../../items/Advisories';
import { ItemCard } from '../../items/ItemCard';
import { openItem } from '../../items/links';
import { GuessBanner } from '../../search/GuessBanner';
import type { ListMoves } from '../listState';
import type { Selection } from '../selection/useSelection';
import type { Found } from '../useFoundItems';
import { Losses } from './Losses';
import { AddSearched, NoResults } from './NoResults';
import { Suggestions } from './Suggestions';
import { SummaryLine } from './SummaryLine';

interface ResultsProps {
  found: Found;
  selection: Selection;
  onEndReached: () => void;
  onChange: ListMoves['change'];
}

const NARROWEST_TILE = 170;
const idOf = ({ id }: FoundItem): string => id;

export const Results = memo(function Results({
  found,
  selection,
  onEndReached,
  onChange,
}: ResultsProps): ReactElement {
  const app = useApp();
  const { query, rows, guess, typedText, isSelection } = found;
  const grid = useOwnerSetup().settings.layout === 'grid';
  const width = Math.min(useWindowDimensions().width, CONTENT_WIDTH);
  const columns = grid ? Math.max(2, Math.floor(width / NARROWEST_TILE)) : 1;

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
    ({ item }: { item: FoundItem }) => (
      <View style={styles.cell}>
        <ItemCard
          item={item}
          grid={grid}
          selected={ids?.has(item.id)}
          onPress={ids ? toggle : open}
          onLongPress={toggle}
        />
      </View>
    ),
    [grid, ids, open, toggle],
  );

  return (
    <List
      ref={list}
      data={rows}
      numColumns={columns}
      keyExtractor={idOf}
      renderItem={renderItem}
      onEndReached={onEndReached}
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ListHeaderComponent={
        isSelection ? null : (
          <>
            {!isNarrowed(query) && <Advisories />}
            <Suggestions found={found} />
            <SummaryLine found={found} selection={selection} />
            <Losses query={query} />
            {guess && (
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
      ListFooterComponent={guess && rows.length > 0 ? <AddSearched text={query.text} /> : null}
      ListFooterComponentStyle={styles.cell}
    />
  );
});

const HALF_GAP = space.xs;

const styles = StyleSheet.create({
  content: { paddingHorizontal: space.lg - HALF_GAP, paddingBottom: space.md },
  header: { paddingHorizontal: HALF_GAP },
  cell: { flexGrow: 1, padding: HALF_GAP },
});
