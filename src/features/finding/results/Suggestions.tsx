import Search from 'lucide-react-native/icons/search';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { suggestGroups } from '@/core/query/suggestions';
import { filterCopy } from '@/i18n/filters';
import { queryWords } from '@/i18n/queryWords';
import { Chip, ChipScroller } from '@/ui/Chip';
import { space } from '@/ui/theme';

import { GROUP_GLYPHS } from '../../organize/glyphs';
import { useListState } from '../listState';
import type { Found } from '../useFoundItems';
import { useVocabulary } from '../useVocabulary';

/** Other ways to take the search text, each in one tap: as a question, a category or a location. */
export function Suggestions({ found: { query, reading } }: { found: Found }): ReactElement | null {
  const { change, readTextAs } = useListState();
  const words = useVocabulary(query);
  const suggestions = useMemo(() => suggestGroups(query, words.catalog), [query, words.catalog]);
  const offered = reading?.isApplied ? undefined : reading?.query;
  const offer = offered ? queryWords(offered, words) : '';
  if (suggestions.length === 0 && offer === '') return null;
  return (
    <View style={styles.toEdges}>
      <ChipScroller>
        {offered && offer !== '' && (
          <Chip
            icon={offered.conditions.length > 0 ? SlidersHorizontal : Search}
            label={offer}
            spokenLabel={filterCopy.reading.offer(offer)}
            onPress={() => readTextAs(offered)}
          />
        )}
        {suggestions.map(({ kind, group, query: narrowed }) => (
          <Chip
            key={group.id}
            icon={GROUP_GLYPHS[kind]}
            label={group.path}
            spokenLabel={filterCopy.suggestion(kind, group.path)}
            onPress={() => change(() => narrowed)}
          />
        ))}
      </ChipScroller>
    </View>
  );
}

const styles = StyleSheet.create({ toEdges: { marginHorizontal: -space.lg } });
