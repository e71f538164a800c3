import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

import type { ItemQuery } from '@/core/query/query';

export interface Selection {
  /** Null while nothing is being selected. */
  ids: ReadonlySet<string> | null;
  choose: (ids: readonly string[]) => void;
  toggle: (id: string) => void;
  stop: () => void;
}

/**
 * Empties when the shown query changes, and ends when the list is left, so that no action reaches
 * items that are no longer listed.
 */
export function useSelection(shown: ItemQuery | undefined): Selection {
  const [ids, setIds] = useState<Selection['ids']>(null);
  const question = JSON.stringify([shown?.text, shown?.conditions]);
  const [pickedUnder, setPickedUnder] = useState(question);
  if (pickedUnder !== question) {
    setPickedUnder(question);
    setIds(ids && new Set());
  }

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
