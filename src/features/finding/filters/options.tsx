import { useState, type ReactElement } from 'react';

import type { Subject } from '@/core/query/query';
import { optionsOf } from '@/core/query/subjects';
import { filterCopy } from '@/i18n/filters';
import { optionName, type Vocabulary } from '@/i18n/queryWords';
import { Button } from '@/ui/Button';

export interface FilterOption {
  /** Null is "not set". */
  value: string | null;
  label: string;
  /** For a box: its room, and its own name without the room's. */
  roomId?: string | null;
  name?: string;
}

export interface Ticking {
  chosen: readonly (string | null)[];
  toggle: (value: string | null) => void;
  /** How many items ticking it would give. Undefined until they are counted. */
  yieldOf: (value: string | null) => number | undefined;
}

export const FIRST_SHOWN = 12;
const MORE_SHOWN = 50;

/** Values that were deleted stay on offer while they are chosen, so that they can be unticked. */
export function optionsOnOffer(
  subject: Subject,
  chosen: Ticking['chosen'],
  words: Vocabulary,
): FilterOption[] {
  const groups = subject === 'category' || subject === 'location' ? words.catalog[subject] : [];
  const options = new Map<string | null, FilterOption>(
    groups.map(({ id, path, name, parentId }) => [
      id,
      { value: id, label: path, name, roomId: parentId },
    ]),
  );
  for (const value of [...optionsOf(subject, words.catalog), ...chosen.filter(Boolean), null]) {
    if (!options.has(value))
      options.set(value, { value, label: optionName(subject, value, words) });
  }
  return [...options.values()];
}

/** The first of many options and those that must stay in sight, with a button for more. */
export function useFirstOptions(
  options: readonly FilterOption[],
  isKept: (option: FilterOption) => boolean,
): { shown: FilterOption[]; more: ReactElement | null } {
  const [limit, setLimit] = useState(FIRST_SHOWN);
  const shown = options.filter(
    (option, index) => index < limit || option.value === null || isKept(option),
  );
  const more =
    shown.length < options.length ? (
      <Button
        variant="plain"
        label={filterCopy.showMore(options.length - shown.length)}
        onPress={() => setLimit(limit + MORE_SHOWN)}
      />
    ) : null;
  return { shown, more };
}
