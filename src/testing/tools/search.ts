import type { AppContext } from '@/actions/context';

export function searchTools({ db }: AppContext) {
  return {
    /** Leaves the index as an earlier release would have: of another version, and of no use. */
    outdateIndex: () =>
      db.write((sql) => sql.exec('UPDATE search_state SET version = 0; DELETE FROM search_terms')),
  };
}
