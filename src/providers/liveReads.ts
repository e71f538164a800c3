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

// The SQL that a read has run, which names the tables that it depends on.
const statementsRun = new WeakMap<QueryKey, Set<string>>();

/** Notes what a read touches, so that nobody has to list its tables and keep the list right. */
export function watchedReader(sql: Reader, key: QueryKey): Reader {
  const statements = statementsRun.get(key) ?? new Set();
  statementsRun.set(key, statements);
  function noted(statement: string): string {
    statements.add(statement);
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
    const changed = new RegExp(`\\b(${[...tables].join('|')})\\b`);
    const predicate = ({ queryKey }: Query): boolean =>
      [...(statementsRun.get(queryKey) ?? [])].some((statement) => changed.test(statement));
    // Kept, these would flash their old rows when their screen comes back.
    client.removeQueries({ predicate, type: 'inactive' });
    readAgain(client, { predicate });
  });
  return client;
}
