export const LOANS = `
ALTER TABLE items ADD COLUMN lentTo TEXT;
ALTER TABLE items ADD COLUMN lentToKey TEXT;
ALTER TABLE items ADD COLUMN dueBack TEXT;
CREATE INDEX items_by_borrower ON items (lentToKey) WHERE lentToKey IS NOT NULL;
CREATE INDEX items_by_due_back ON items (dueBack) WHERE dueBack IS NOT NULL;
`;
