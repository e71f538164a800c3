import {
  notifyManager,
  QueryClient,
  type Query,
  type QueryFilters,
  type QueryKey,
} from '@tanstack/react-query';

import type { Database, Reader } from '@/db/types';

// By default an answer waits for a timer before it is drawn, which can cost it a frame.
notifyManager.setScheduler((notify) => queueMicrotask(notify));

// Every word of the SQL that a read has run. The tables that it depends on are among them.
const wordsRead = new WeakMap<QueryKey, Set<string>>();

/** Notes what a read touches, so that nobody has to list its tables and keep the list right. */
export function watchedReader(sql: Reader, key: QueryKey): Reader {
  const words = wordsRead.get(key) ?? new Set();
  wordsRead.set(key, words);
  function noted(statement: string): string {
    for (const word of statement.match(/\w+/g) ?? []) words.add(word);
    return statement;
  }
  return {
    all: (statement, params) => sql.all(noted(statement), params),
    first: (statement, params) => sql.first(noted(statement), params),
  };
}

/** Marks reads as outdated at once, and runs those that are on screen again. */
export function readAgain(client: QueryClient, reads: QueryFilters): void {
  // Invalidating alone would let a first read that is under way count as fresh.
  void client.cancelQueries(reads).then(() => client.invalidateQueries(reads));
  void client.invalidateQueries({ ...reads, refetchType: 'none' });
}

/** A query client whose reads run again whenever a table that they touched changes. */
export function createLiveClient(db: Database): QueryClient {
  const client = new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 30_000, retry: false },
    },
  });
  db.onChange((tables) => {
    const predicate = ({ queryKey }: Query): boolean =>
      [...tables].some((table) => wordsRead.get(queryKey)?.has(table));
    // Kept, these would flash their old rows when their screen comes back.
    client.removeQueries({ predicate, type: 'inactive' });
    readAgain(client, { predicate });
  });
  return client;
}
