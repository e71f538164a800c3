import { useCallback, useState } from 'react';

import { changedFields, withFields } from '@/core/drafts';
import { pathsOf } from '@/core/files';
import { parseEntry, toEntry, type ItemEntry } from '@/core/itemEntry';
import type { ItemInput } from '@/core/model';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { describeProblem } from '@/i18n/problems';

import { useDraftedState } from '../drafts/useDraftedState';
import { useDraftFiles } from './useDraftFiles';
import type { EntryChange, EntryFieldsProps } from './types';

export interface EntryState extends EntryFieldsProps {
  unsaved: boolean;
  /** Parses the entry. From then on, problems show at their fields as they come and go. */
  check: () => ReturnType<typeof parseEntry>;
  restart: (item: ItemInput) => void;
}

const pathsInEntry = (entry: ItemEntry): string[] => [
  ...pathsOf(entry),
  ...pathsOf({ photos: entry.waitingPhotos }),
];

const ifAmong = (groups: readonly { id: string }[], id: string | null): string | null =>
  groups.some((group) => group.id === id) ? id : null;

export function useEntry(item: ItemInput & { id?: string }): EntryState {
  const { locale } = useApp();
  const { money, scope } = useOwnerSetup();
  const rules = { money, locale, properties: scope.catalog.properties };
  const [start, setStart] = useState(() => toEntry(item, rules));
  const {
    state: entry,
    setState: setEntry,
    unsaved,
  } = useDraftedState<ItemEntry>({
    form: 'item',
    recordId: item.id ?? null,
    start,
    nameOf: ({ name }) => name,
    pathsOf: pathsInEntry,
    mend: (resumed) => ({
      ...resumed,
      categoryId: ifAmong(scope.catalog.category, resumed.categoryId),
      locationId: ifAmong(scope.catalog.location, resumed.locationId),
    }),
  });
  const [followed, setFollowed] = useState(item);
  // Save must not undo what was stored meanwhile, such as a product's late picture.
  if (item.id && item !== followed) {
    const stored = toEntry(item, rules);
    setFollowed(item);
    setStart(stored);
    setEntry((current) => withFields(stored, changedFields(start, current)));
  }
  const [checked, setChecked] = useState(false);
  const draft = useDraftFiles([...pathsOf(item), ...pathsInEntry(entry)]);
  const parsed = checked ? parseEntry(entry, rules) : null;

  const onChange = useCallback(
    (change: EntryChange) => {
      setEntry((current) => ({
        ...current,
        ...(typeof change === 'function' ? change(current) : change),
      }));
    },
    [setEntry],
  );

  return {
    entry,
    onChange,
    draft,
    unsaved,
    errorOf(key) {
      const problem = parsed?.ok === false ? parsed.problems[key] : undefined;
      return problem && describeProblem(problem);
    },
    check() {
      setChecked(true);
      return parseEntry(entry, rules);
    },
    restart(next) {
      const fresh = toEntry(next, rules);
      setStart(fresh);
      setEntry(fresh);
      setChecked(false);
    },
  };
}
