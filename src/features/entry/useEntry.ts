import { useCallback, useState } from 'react';

import { pathsOf } from '@/core/files';
import { parseEntry, toEntry, type ItemEntry } from '@/core/itemEntry';
import type { ItemInput } from '@/core/model';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { describeProblem } from '@/i18n/problems';

import { useDraftFiles } from './useDraftFiles';
import type { EntryChange, EntryFieldsProps } from './types';

export interface EntryState extends EntryFieldsProps {
  unsaved: boolean;
  /** Parses the entry. From then on, problems show at their fields as they come and go. */
  check: () => ReturnType<typeof parseEntry>;
  restart: (item: ItemInput) => void;
}

export function useEntry(item: ItemInput): EntryState {
  const { locale } = useApp();
  const { money, scope } = useOwnerSetup();
  const rules = { money, locale, properties: scope.catalog.properties };
  const [start, setStart] = useState(() => toEntry(item, rules));
  const [entry, setEntry] = useState<ItemEntry>(start);
  const [checked, setChecked] = useState(false);
  const draft = useDraftFiles(pathsOf(item));
  const parsed = checked ? parseEntry(entry, rules) : null;

  const onChange = useCallback((change: EntryChange) => {
    setEntry((current) => ({
      ...current,
      ...(typeof change === 'function' ? change(current) : change),
    }));
  }, []);

  return {
    entry,
    onChange,
    draft,
    unsaved: JSON.stringify(entry) !== JSON.stringify(start),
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
