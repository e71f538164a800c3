export const DEADLINE_TERMS = `
ALTER TABLE items ADD COLUMN renewalMonths INTEGER CHECK (renewalMonths >= 1);
ALTER TABLE items ADD COLUMN noticeAmount INTEGER CHECK (noticeAmount >= 0);
ALTER TABLE items ADD COLUMN noticeUnit TEXT NOT NULL DEFAULT 'months';
ALTER TABLE items ADD COLUMN returnBy TEXT;
CREATE INDEX items_by_return ON items (returnBy) WHERE returnBy IS NOT NULL;
`;
