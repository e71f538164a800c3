// Every count leaves out what is no longer owned, so the indexes that counts read carry the mark.
const COUNTING_INDEXES = {
  items_by_added: 'createdAt, seq',
  items_by_purchase: 'purchaseDate, seq',
  items_by_price: 'purchasePriceMinor, seq',
  items_by_category: 'categoryId, locationId',
  items_by_location: 'locationId, categoryId',
};

export const GONE_ITEMS = `
ALTER TABLE items ADD COLUMN goneReason TEXT;
ALTER TABLE items ADD COLUMN goneOn TEXT;
CREATE INDEX items_gone ON items (goneReason, id) WHERE goneReason IS NOT NULL;

DROP INDEX items_by_value;
CREATE INDEX items_by_value ON items (valueMinor, seq, quantity, goneReason);
${Object.entries(COUNTING_INDEXES)
  .map(
    ([name, keys]) => `DROP INDEX ${name};
CREATE INDEX ${name} ON items (${keys}, valueMinor, quantity, goneReason);`,
  )
  .join('\n')}
`;
