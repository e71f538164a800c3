import type { Driver } from '@/db/types';

/** The database files of the app's one folder, by name. */
export interface DatabaseFiles {
  /** Creates the file if there is none. */
  open: (name: string) => Promise<Driver>;
  /** The stored bytes of a closed database or of its log, for a hold to adopt. Null if missing. */
  uri: (name: string) => Promise<string | null>;
  /** Does nothing if the file is missing. */
  remove: (name: string) => Promise<void>;
}
