import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ALL_ITEMS, propertyIdOf, withCondition } from '@/core/query/query';
import { propertyOf } from '@/core/query/subjects';
import { filterCopy } from '@/i18n/filters';
import { conditionWords, flawWords, sortWords } from '@/i18n/queryWords';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Chip, ChipCloud } from '@/ui/Chip';
import { Column } from '@/ui/layout';
import { space } from '@/ui/theme';

import type { SheetFocus } from '../filters/FilterSheet';
import { useListState } from '../listState';
import { useVocabulary } from '../useVocabulary';

/** Each condition in words, and what any of them has lost. They wrap, so that none is out of sight. */
export function ActiveConditions({
  onEdit,
}: {
  onEdit: (focus: SheetFocus) => void;
}): ReactElement | null {
  const { query, change, show } = useListState();
  const words = useVocabulary(query);
  const { conditions, sort } = query;
  if (conditions.length === 0 && !sort) return null;

  const sortId = sort && !propertyOf(sort.by, words.catalog) ? propertyIdOf(sort.by) : null;
  const losses = [
    ...conditions.flatMap((condition) => flawWords(condition, words) ?? []),
    ...(sortId === null
      ? []
      : [
          `${filterCopy.missing.thing('property', query.formerNames?.[sortId])} ${filterCopy.missing.unsorted}`,
        ]),
  ];
  return (
    <>
      <ChipCloud>
        {conditions.map((condition) => (
          <Chip
            key={condition.subject}
            selected
            warning={flawWords(condition, words) !== null}
            label={conditionWords(condition, words)}
            onPress={() => onEdit(condition.subject)}
            onRemove={() => change((current) => withCondition(current, condition.subject, null))}
          />
        ))}
        {sort && (
          <Chip
            selected
            warning={sortId !== null}
            label={sortWords(query, words)}
            onPress={() => onEdit('sort')}
            onRemove={() => change((current) => ({ ...current, sort: null }))}
          />
        )}
        <Button variant="plain" label={filterCopy.clearAll} onPress={() => show(ALL_ITEMS)} />
      </ChipCloud>
      {losses.length > 0 && (
        <Column gap="xs" style={styles.losses}>
          {[...new Set(losses)].map((loss) => (
            <Banner key={loss} tone="warning">
              {loss}
            </Banner>
          ))}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({ losses: { paddingVertical: space.xs } });
