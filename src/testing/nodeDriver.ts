import Sqlite from 'better-sqlite3';

import type { Bindable, Driver } from '@/db/types';

const KEPT_STATEMENTS = 100;

/** Real SQLite for tests and benchmarks in Node. */
export function openNodeDriver(path = ':memory:', beforeStatement?: () => void): Driver {
  // Without SQLite's defensive mode, which expo-sqlite does not turn on either.
  const connection = new Sqlite(path, { verbose: beforeStatement }).unsafeMode();
  const statements = new Map<string, Sqlite.Statement<Bindable[]>>();

  function prepared(text: string): Sqlite.Statement<Bindable[]> {
    if (statements.size > KEPT_STATEMENTS) statements.clear();
    const statement = statements.get(text) ?? connection.prepare<Bindable[]>(text);
    statements.set(text, statement);
    return statement;
  }

  return {
    all: async <Row>(text: string, params: readonly Bindable[] = []) =>
      prepared(text).all(...params) as Row[],
    run: async (text, params = []) => prepared(text).run(...params).changes,
    exec: async (script) => void connection.exec(script),
    close: async () => void connection.close(),
  };
}
