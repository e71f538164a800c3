import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { TypedQuery } from '@/core/query/reading';

interface SelectionMoves {
  add: (ids: readonly string[]) => void;
  remove: (ids: readonly string[]) => void;
  toggle: (id: string) => void;
  stop: () => void;
}

export interface Selection extends SelectionMoves {
  /** Null while nothing is being selected. */
  ids: ReadonlySet<string> | null;
  idList: readonly string[];
  /** While just the selected are listed: those at the start, so that an unticked row stays. */
  reviewed: readonly string[] | null;
  review: (isOn: boolean) => void;
}

/** Outlasts searches and filters, so that things can be gathered. It ends when the list is left. */
export function useSelection(asked: TypedQuery): Selection {
  const [ids, setIds] = useState<Selection['ids']>(null);
  const [inReview, setInReview] = useState<{ ids: readonly string[]; under: TypedQuery } | null>(
    null,
  );
  if (inReview && (!ids || inReview.under !== asked)) setInReview(null);

  const selecting = ids !== null;
  useFocusEffect(
    useCallback(() => {
      if (!selecting) return undefined;
      function stop(): boolean {
        setIds(null);
        return true;
      }
      const back =
        Platform.OS === 'android' ? BackHandler.addEventListener('hardwareBackPress', stop) : null;
      return () => {
        back?.remove();
        stop();
      };
    }, [selecting]),
  );

  const moves = useMemo<SelectionMoves>(
    () => ({
      add: (more) => setIds((current) => new Set([...(current ?? []), ...more])),
      remove: (fewer) =>
        setIds((current) => {
          const next = new Set(current);
          for (const id of fewer) next.delete(id);
          return next;
        }),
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
  const idList = useMemo(() => [...(ids ?? [])], [ids]);
  const under = ids && asked;
  return useMemo(
    () => ({
      ...moves,
      ids,
      idList,
      reviewed: inReview?.ids ?? null,
      review: (isOn) => setInReview(isOn && under ? { ids: idList, under } : null),
    }),
    [moves, ids, idList, inReview, under],
  );
}
