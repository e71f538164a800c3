import type { ReactElement } from 'react';

import {
  BUILT_IN_SORTS,
  firstSortBy,
  propertySubject,
  type ItemQuery,
  type Sort,
} from '@/core/query/query';
import { filterCopy } from '@/i18n/filters';
import { directionNames, sortName, sortWords } from '@/i18n/queryWords';
import { Choices } from '@/ui/ChoiceField';
import { Segments } from '@/ui/Segments';

import { useVocabulary } from '../useVocabulary';

export function SortEditor({
  query,
  onChange,
}: {
  query: ItemQuery;
  onChange: (sort: Sort | null) => void;
}): ReactElement {
  const words = useVocabulary(query);
  const { sort } = query;
  const keys = [
    ...BUILT_IN_SORTS,
    ...words.catalog.properties.map(({ id }) => propertySubject(id)),
  ];
  const options = [
    { value: null, label: sortWords({ ...query, sort: null }, words) },
    ...keys.map((by) => ({ value: by, label: sortName(by, words) })),
  ];
  return (
    <>
      <Choices<Sort['by'] | null>
        label={filterCopy.sort.by}
        options={options}
        value={sort?.by ?? null}
        onChange={(by) => onChange(by && firstSortBy(by))}
      />
      {sort && (
        <Segments
          label={filterCopy.sort.direction}
          options={directionNames(sort.by, words.catalog).map((label, index) => ({
            label,
            value: index === 1,
          }))}
          value={sort.descending}
          onChange={(descending) => onChange({ ...sort, descending })}
        />
      )}
    </>
  );
}
