import { useMemo, useState, type ReactElement } from 'react';

import { withCondition } from '@/core/query/query';
import { OPERATORS } from '@/core/query/subjects';
import { useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { filterCopy } from '@/i18n/filters';
import { UNSET_OPTION } from '@/repositories/groups';
import { countOptions } from '@/repositories/query/counts';
import { AppText } from '@/ui/AppText';
import { narrowOptions } from '@/ui/Picker';
import { SearchBox } from '@/ui/SearchBox';
import { Segments } from '@/ui/Segments';

import { COUNTING } from '../useQueryRead';
import { useVocabulary } from '../useVocabulary';
import { OptionChips } from './OptionChips';
import { FIRST_SHOWN, optionsOnOffer, type Ticking } from './options';
import { PlaceOptions } from './PlaceOptions';
import type { EditorProps } from './types';

const NONE_CHOSEN: (string | null)[] = [];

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
  const chosen = comparison && 'values' in comparison ? comparison.values : NONE_CHOSEN;
  const [excluding, setExcluding] = useState(comparison?.op === 'noneOf');
  const [typed, setTyped] = useState('');
  const others = withCondition(query, subject, null);
  const { scope } = useOwnerSetup();
  const { data: counts } = useLiveRead(countOptions, [others, subject, scope], COUNTING);
  const options = useMemo(() => optionsOnOffer(subject, chosen, words), [subject, chosen, words]);
  const matching = narrowOptions(options, typed);

  function emit(exclude: boolean, next: (string | null)[]): void {
    setExcluding(exclude);
    onChange(next.length > 0 ? { op: exclude ? 'noneOf' : 'anyOf', values: next } : null);
  }

  const holdersOf = (value: string | null): number => counts?.[value ?? UNSET_OPTION] ?? 0;
  // A room's count holds its boxes' already.
  const total = options.reduce(
    (sum, { value, roomId }) => sum + (roomId ? 0 : holdersOf(value)),
    0,
  );
  const ticking: Ticking = {
    chosen,
    toggle: (value) =>
      emit(
        excluding,
        chosen.includes(value) ? chosen.filter((each) => each !== value) : [...chosen, value],
      ),
    yieldOf: (value) => counts && (excluding ? total - holdersOf(value) : holdersOf(value)),
  };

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
      {options.length > FIRST_SHOWN + 1 && (
        <SearchBox label={filterCopy.findIn(name)} value={typed} onChangeText={setTyped} />
      )}
      {subject === 'location' ? (
        <PlaceOptions options={matching} nested={typed.trim() === ''} ticking={ticking} />
      ) : (
        <OptionChips options={matching} holdersOf={holdersOf} ticking={ticking} />
      )}
      {matching.length === 0 && <AppText tone="muted">{commonCopy.nothingFound}</AppText>}
    </>
  );
}
