import { createContext, use } from 'react';

import { ALL_ITEMS, type ItemQuery, type SavedView } from '@/core/query/query';

export interface ListState {
  query: ItemQuery;
  views: readonly SavedView[];
  /** The open view, from which `query` may since have moved on. */
  view: SavedView | undefined;
  /** Changes the query and stays in the open view. */
  change: (change: (query: ItemQuery) => ItemQuery) => void;
  /** Leaves any view for this query. */
  show: (query: ItemQuery) => void;
  /** Opens a view as it is stored. One that was only just saved comes with its query. */
  openView: (id: string, justSaved?: ItemQuery) => void;
}

const ignore = (): void => undefined;

export const ListStateContext = createContext<ListState>({
  query: ALL_ITEMS,
  views: [],
  view: undefined,
  change: ignore,
  show: ignore,
  openView: ignore,
});

export const useListState = (): ListState => use(ListStateContext);

/** What the Item List is showing. */
export const useCurrentQuery = (): ItemQuery => useListState().query;
