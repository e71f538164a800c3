// All but `recent_searches` is derived from the items. core/search/terms.ts says what a term is,
// and postings.ts how the items of a block are written as one string.
export const SEARCH_TABLES = `
CREATE TABLE search_terms (
  term TEXT NOT NULL,
  block INTEGER NOT NULL,
  postings TEXT NOT NULL,
  PRIMARY KEY (term, block)
) STRICT, WITHOUT ROWID;

-- The texts that an item was indexed with, which tell what to take out when it changes.
CREATE TABLE search_texts (
  seq INTEGER PRIMARY KEY,
  name TEXT NOT NULL,
  codes TEXT NOT NULL,
  place TEXT NOT NULL,
  notes TEXT NOT NULL
) STRICT;

-- The words that a typo may be corrected into.
CREATE TABLE search_words (
  word TEXT PRIMARY KEY,
  letters INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- No row until something is indexed. During a rebuild, rebuiltTo is the last item done.
CREATE TABLE search_state (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  version INTEGER NOT NULL,
  rebuiltTo INTEGER
) STRICT;

CREATE TABLE recent_searches (
  position INTEGER PRIMARY KEY,
  text TEXT NOT NULL
) STRICT;
`;
