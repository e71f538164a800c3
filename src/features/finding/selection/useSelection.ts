import { useMemo, useState } from 'react';

import type { ItemQuery } from '@/core/query/query';

export interface Selection {
  /** Null while nothing is being selected. */
  ids: ReadonlySet<string> | null;
  choose: (ids: readonly string[]) => void;
  toggle: (id: string) => void;
  stop: () => void;
}

/** Empties when the shown query changes, so that no action reaches items that are not listed. */
export function useSelection(shown: ItemQuery | undefined): Selection {
  const [ids, setIds] = useState<Selection['ids']>(null);
  const question = JSON.stringify([shown?.text, shown?.conditions]);
  const [pickedUnder, setPickedUnder] = useState(question);
  if (pickedUnder !== question) {
    setPickedUnder(question);
    setIds(ids && new Set());
  }

  const moves = useMemo<Omit<Selection, 'ids'>>(
    () => ({
      choose: (chosen) => setIds(new Set(chosen)),
      toggle: (id) =>
        setIds((current) => {
          const next = new Set(current);
          if (!next.delete(id)) next.add(id);
          return next;
        }),
      stop: () => setIds(null),
    }),
    [],
  );
  return useMemo(() => ({ ...moves, ids }), [moves, ids]);
}
