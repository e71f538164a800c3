import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ItemQuery } from '@/core/query/query';
import { flawWords } from '@/i18n/queryWords';
import { Banner } from '@/ui/Banner';
import { Column } from '@/ui/layout';
import { space } from '@/ui/theme';

import { useVocabulary } from '../useVocabulary';

/** What the conditions need that has been deleted or changed. */
export function Losses({ query }: { query: ItemQuery }): ReactElement | null {
  const words = useVocabulary(query);
  const losses = new Set(
    query.conditions.flatMap((condition) => flawWords(condition, words) ?? []),
  );
  if (losses.size === 0) return null;
  return (
    <Column gap="xs" style={styles.losses}>
      {[...losses].map((loss) => (
        <Banner key={loss} tone="warning">
          {loss}
        </Banner>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ losses: { paddingVertical: space.xs } });
