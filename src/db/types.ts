/** No booleans: not every driver binds them. */
export type Bindable = string | number | null;

export interface Reader {
  all: <Row>(statement: string, params?: readonly Bindable[]) => Promise<Row[]>;
  first: <Row>(statement: string, params?: readonly Bindable[]) => Promise<Row | null>;
}

export interface Writer extends Reader {
  /** Resolves to the number of rows changed. */
  run: (statement: string, params?: readonly Bindable[]) => Promise<number>;
  /** Several statements without parameters, for schema changes. Live reads do not notice it. */
  exec: (script: string) => Promise<void>;
  /** For a job that can take long: how far it is, from 0 to 1. */
  tellProgress: (share: number) => void;
}

/** One SQLite connection. Only `Database` talks to it. */
export interface Driver extends Omit<Writer, 'first' | 'tellProgress'> {
  close: () => Promise<void>;
}

export interface ReadOptions {
  /** A read that is aborted while it waits never runs. */
  signal?: AbortSignal;
  /** Waits until nothing else does, for counts that must not hold up rows. */
  background?: boolean;
}

/** Jobs run one at a time, so a job must never wait for another `read` or `write`. */
export interface Database {
  read: <T>(job: (sql: Reader) => Promise<T>, options?: ReadOptions) => Promise<T>;
  /** Runs the job in a transaction, which a throw rolls back. */
  write: <T>(job: (sql: Writer) => Promise<T>) => Promise<T>;
  /** Passes on a write's progress, and null when it has ended. Returns the way to stop. */
  onProgress: (listener: (share: number | null) => void) => () => void;
  /** Tells of the tables that each committed write changed. Returns the way to stop. */
  onChange: (listener: (tables: ReadonlySet<string>) => void) => () => void;
  close: () => Promise<void>;
}

/** A piece of SQL with the values of its `?` marks. */
export interface Fragment {
  sql: string;
  params: readonly Bindable[];
}
