import { createContext, use } from 'react';

import { ALL_ITEMS, type ItemQuery, type SavedView } from '@/core/query/query';
import type { ReadAs, TypedQuery } from '@/core/query/reading';

export interface ListMoves {
  /** Sets the text in the search field, which may turn out to be a question. */
  type: (text: string) => void;
  readTextAs: (readAs: ReadAs) => void;
  /** For the list, to tell which reading its rows answer. */
  noteReading: (reading: ItemQuery | null) => void;
  /** Changes the query and stays in the open view. */
  change: (change: (query: ItemQuery) => ItemQuery) => void;
  /** Leaves any view for this query. */
  show: (query: ItemQuery) => void;
  /** Opens a view as it is stored. One that was only just saved comes with its query. */
  openView: (id: string, justSaved?: ItemQuery) => void;
}

export interface ListState extends ListMoves {
  /** What is asked, with a question in the field already read. */
  query: ItemQuery;
  typed: TypedQuery;
  views: readonly SavedView[];
  /** The open view, from which `query` may since have moved on. */
  view: SavedView | undefined;
}

const ignore = (): void => undefined;

export const ListStateContext = createContext<ListState>({
  query: ALL_ITEMS,
  typed: { query: ALL_ITEMS, readAs: 'words' },
  views: [],
  view: undefined,
  type: ignore,
  readTextAs: ignore,
  noteReading: ignore,
  change: ignore,
  show: ignore,
  openView: ignore,
});

export const useListState = (): ListState => use(ListStateContext);

/** What the Item List is showing. */
export const useCurrentQuery = (): ItemQuery => useListState().query;
