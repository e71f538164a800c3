import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { onQueryRewrite } from '@/actions/queryRewrites';
import { ALL_ITEMS, isChanged, type ItemQuery } from '@/core/query/query';
import { useLiveRead } from '@/hooks/useLiveRead';
import { listViews } from '@/repositories/views';

import { ListStateContext, type ListState } from './listState';

interface Position {
  viewId: string | null;
  /** Null while the open view is unchanged, so that the list follows what is stored. */
  draft: ItemQuery | null;
}

/** Above the navigator, so that the list's question outlives its screen and Export can ask it. */
export function ListStateProvider({ children }: { children: ReactNode }): ReactElement {
  const { data: views } = useLiveRead(listViews, []);
  const [{ viewId, draft }, setPosition] = useState<Position>({ viewId: null, draft: null });
  const view = views?.find(({ id }) => id === viewId);
  const stored = view?.query ?? ALL_ITEMS;

  if (view && draft?.text === stored.text && !isChanged(view, draft))
    setPosition({ viewId, draft: null });

  useEffect(
    () =>
      onQueryRewrite((rewrite) =>
        setPosition((position) => ({
          ...position,
          draft: position.draft && rewrite(position.draft),
        })),
      ),
    [],
  );

  const moves = useMemo<Pick<ListState, 'change' | 'show' | 'openView'>>(
    () => ({
      change: (change) =>
        setPosition((position) => ({ ...position, draft: change(position.draft ?? stored) })),
      show: (query) => setPosition({ viewId: null, draft: query }),
      openView: (id, justSaved) => setPosition({ viewId: id, draft: justSaved ?? null }),
    }),
    [stored],
  );
  const state = useMemo(
    () => ({ ...moves, query: draft ?? stored, views: views ?? [], view }),
    [moves, draft, stored, views, view],
  );
  return <ListStateContext value={state}>{children}</ListStateContext>;
}
