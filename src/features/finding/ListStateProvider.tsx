import { useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';

import { onQueryRewrite } from '@/actions/queryRewrites';
import { ALL_ITEMS, isChanged, type ItemQuery } from '@/core/query/query';
import { afterChange, withReading, type ReadAs } from '@/core/query/reading';
import { useLiveRead } from '@/hooks/useLiveRead';
import { listViews } from '@/repositories/views';

import { ListStateContext, type ListMoves } from './listState';

interface Position {
  viewId: string | null;
  /** Null while the open view is unchanged, so that the list follows what is stored. */
  draft: ItemQuery | null;
  readAs: ReadAs;
}

const at = (viewId: string | null, draft: ItemQuery | null): Position => ({
  viewId,
  draft,
  readAs: 'words',
});

/** Only the search can tell whether typed text is a question, so that is `found` a moment later. */
function readingIn({ readAs }: Position, found: ItemQuery | null): ItemQuery | null {
  if (typeof readAs === 'object') return readAs;
  return readAs === 'question' ? found : null;
}

/** Above the navigator, so that the list's question outlives its screen and Export can ask it. */
export function ListStateProvider({ children }: { children: ReactNode }): ReactElement {
  const { data: views } = useLiveRead(listViews, []);
  const [position, setPosition] = useState(at(null, null));
  const [found, noteReading] = useState<ItemQuery | null>(null);
  const { viewId, draft, readAs } = position;
  const view = views?.find(({ id }) => id === viewId);
  const stored = view?.query ?? ALL_ITEMS;

  if (view && draft?.text === stored.text && !isChanged(view, draft)) setPosition(at(viewId, null));

  useEffect(
    () =>
      onQueryRewrite((rewrite) =>
        setPosition((now) => ({
          ...now,
          draft: now.draft && rewrite(now.draft),
          readAs: typeof now.readAs === 'object' ? rewrite(now.readAs) : now.readAs,
        })),
      ),
    [],
  );

  const moves = useMemo<ListMoves>(
    () => ({
      type: (text) =>
        setPosition((now) => ({
          ...now,
          draft: { ...(now.draft ?? stored), text },
          readAs: 'question',
        })),
      readTextAs: (chosen) => setPosition((now) => ({ ...now, readAs: chosen })),
      noteReading,
      change: (change) =>
        setPosition((now) => {
          const [own, reading] = [now.draft ?? stored, readingIn(now, found)];
          if (!reading) return { ...now, draft: change(own) };
          const next = afterChange(own, reading, change(withReading(own, reading)));
          return { ...now, draft: next.query, readAs: next.readAs };
        }),
      show: (query) => setPosition(at(null, query)),
      openView: (id, justSaved) => setPosition(at(id, justSaved ?? null)),
    }),
    [stored, found],
  );
  const reading = readingIn(position, found);
  const typed = useMemo(() => ({ query: draft ?? stored, readAs }), [draft, stored, readAs]);
  const state = useMemo(() => {
    const query = reading ? withReading(typed.query, reading) : typed.query;
    return { ...moves, query, typed, views: views ?? [], view };
  }, [moves, typed, reading, views, view]);
  return <ListStateContext value={state}>{children}</ListStateContext>;
}
