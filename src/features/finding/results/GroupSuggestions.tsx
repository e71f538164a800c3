import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ItemQuery } from '@/core/query/query';
import { suggestGroups } from '@/core/query/suggestions';
import { useOwnerSetup } from '@/hooks/useApp';
import { filterCopy } from '@/i18n/filters';
import { Chip, ChipScroller } from '@/ui/Chip';
import { space } from '@/ui/theme';

import { GROUP_GLYPHS } from '../../organize/glyphs';
import { useListState } from '../listState';

/** The categories and locations that the search text names, each a filter in one tap. */
export function GroupSuggestions({ query }: { query: ItemQuery }): ReactElement | null {
  const { change } = useListState();
  const { catalog } = useOwnerSetup().scope;
  const suggestions = useMemo(() => suggestGroups(query, catalog), [query, catalog]);
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.toEdges}>
      <ChipScroller>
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
