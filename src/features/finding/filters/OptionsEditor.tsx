import { useState, type ReactElement } from 'react';

import { OPERATORS, optionsOf } from '@/core/query/subjects';
import { withCondition } from '@/core/query/query';
import { useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy, count } from '@/i18n/common';
import { filterCopy } from '@/i18n/filters';
import { optionName } from '@/i18n/queryWords';
import { UNSET_OPTION } from '@/repositories/groups';
import { countMatches, countOptions } from '@/repositories/query/counts';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Chip, ChipCloud } from '@/ui/Chip';
import { narrowOptions } from '@/ui/Picker';
import { SearchBox } from '@/ui/SearchBox';
import { Segments } from '@/ui/Segments';

import { COUNTING, useQueryRead } from '../useQueryRead';
import { useVocabulary } from '../useVocabulary';
import type { EditorProps } from './types';

const FIRST_SHOWN = 12;
const MORE_SHOWN = 50;

/** Categories, locations, choices, or yes and no, each with the number of items that it would give. */
export function OptionsEditor({
  query,
  subject,
  type,
  name,
  comparison,
  onChange,
}: EditorProps): ReactElement {
  const words = useVocabulary(query);
  const chosen = comparison && 'values' in comparison ? comparison.values : [];
  const [excluding, setExcluding] = useState(comparison?.op === 'noneOf');
  const [typed, setTyped] = useState('');
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const others = withCondition(query, subject, null);
  const { scope } = useOwnerSetup();
  const { data: counts } = useLiveRead(countOptions, [others, subject, scope], COUNTING);
  const { data: total } = useQueryRead(countMatches, others);

  // Values that were deleted stay on offer while they are chosen, so that they can be unticked.
  const values = new Set([
    ...optionsOf(subject, words.catalog),
    ...chosen.filter((value) => value !== null),
    null,
  ]);
  const options = [...values].map((value) => ({ value, label: optionName(subject, value, words) }));
  const isLong = options.length > FIRST_SHOWN + 1;
  const isEmpty = (value: string | null): boolean => isLong && !counts?.[value ?? UNSET_OPTION];
  const matching = [...narrowOptions(options, typed)].sort(
    (a, b) => Number(isEmpty(a.value)) - Number(isEmpty(b.value)),
  );
  const shown = matching.filter(
    ({ value }, index) => index < limit || value === null || chosen.includes(value),
  );

  function emit(exclude: boolean, next: (string | null)[]): void {
    setExcluding(exclude);
    onChange(next.length > 0 ? { op: exclude ? 'noneOf' : 'anyOf', values: next } : null);
  }

  function yieldOf(value: string | null): string | undefined {
    if (!counts || total === undefined) return undefined;
    const holders = counts[value ?? UNSET_OPTION] ?? 0;
    return count(excluding ? Math.max(0, total - holders) : holders);
  }

  return (
    <>
      {OPERATORS[type].length > 1 && (
        <Segments
          label={filterCopy.match(name)}
          options={[
            { value: false, label: filterCopy.operators.anyOf },
            { value: true, label: filterCopy.operators.noneOf },
          ]}
          value={excluding}
          onChange={(exclude) => emit(exclude, chosen)}
        />
      )}
      {isLong && (
        <SearchBox label={filterCopy.findIn(name)} value={typed} onChangeText={setTyped} />
      )}
      <ChipCloud>
        {shown.map(({ value, label }) => {
          const isChosen = chosen.includes(value);
          return (
            <Chip
              key={value ?? UNSET_OPTION}
              role="checkbox"
              label={label}
              detail={yieldOf(value)}
              selected={isChosen}
              onPress={() =>
                emit(
                  excluding,
                  isChosen ? chosen.filter((each) => each !== value) : [...chosen, value],
                )
              }
            />
          );
        })}
        {shown.length < matching.length && (
          <Button
            variant="plain"
            label={filterCopy.showMore(matching.length - shown.length)}
            onPress={() => setLimit(limit + MORE_SHOWN)}
          />
        )}
      </ChipCloud>
      {matching.length === 0 && <AppText tone="muted">{commonCopy.nothingFound}</AppText>}
    </>
  );
}
