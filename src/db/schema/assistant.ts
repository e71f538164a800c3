export const ASSISTANT_TABLES = `
CREATE TABLE credit_balance (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  remaining INTEGER NOT NULL,
  periodEnd TEXT NOT NULL
) STRICT;
`;
