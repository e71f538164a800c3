// Columns that end in Key are derived; see repositories/keys.ts. An item's `seq` is its short key
// inside one database, and its `id` the one that links and backups use. Indexes carry value and
// quantity so that counts and totals need not visit the rows.
export const INVENTORY_TABLES = `
CREATE TABLE categories (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE,
  color TEXT,
  icon TEXT
) STRICT;

CREATE TABLE locations (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  color TEXT,
  icon TEXT,
  parentId TEXT REFERENCES locations (id)
) STRICT;
CREATE INDEX locations_by_parent ON locations (parentId);

CREATE TABLE property_defs (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL UNIQUE,
  type TEXT NOT NULL CHECK (type IN ('text', 'number', 'date', 'boolean', 'choice')),
  choices TEXT NOT NULL
) STRICT;

CREATE TABLE items (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 120),
  nameKey TEXT NOT NULL,
  brand TEXT,
  brandKey TEXT,
  categoryId TEXT REFERENCES categories (id),
  locationId TEXT REFERENCES locations (id),
  quantity INTEGER NOT NULL CHECK (quantity >= 1),
  purchaseDate TEXT,
  purchasePriceMinor INTEGER CHECK (purchasePriceMinor >= 0),
  currentValueMinor INTEGER CHECK (currentValueMinor >= 0),
  valueMinor INTEGER AS (coalesce(currentValueMinor, purchasePriceMinor)) STORED,
  warrantyEnd TEXT,
  expiryDate TEXT,
  contractEnd TEXT,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL,
  valueSource TEXT CHECK (valueSource IN ('manual', 'ai', 'invoice')),
  valueUpdatedAt TEXT,
  valueNote TEXT,
  barcode TEXT,
  notes TEXT
) STRICT;
CREATE INDEX items_by_name ON items (nameKey);
CREATE INDEX items_by_added ON items (createdAt, seq, valueMinor, quantity);
CREATE INDEX items_by_purchase ON items (purchaseDate, seq, valueMinor, quantity);
CREATE INDEX items_by_value ON items (valueMinor, seq, quantity);
CREATE INDEX items_by_category ON items (categoryId, locationId, valueMinor, quantity);
CREATE INDEX items_by_location ON items (locationId, categoryId, valueMinor, quantity);
CREATE INDEX items_by_warranty ON items (warrantyEnd) WHERE warrantyEnd IS NOT NULL;
CREATE INDEX items_by_expiry ON items (expiryDate) WHERE expiryDate IS NOT NULL;
CREATE INDEX items_by_contract ON items (contractEnd) WHERE contractEnd IS NOT NULL;
CREATE INDEX items_by_barcode ON items (barcode) WHERE barcode IS NOT NULL;

CREATE TABLE property_values (
  itemSeq INTEGER NOT NULL REFERENCES items (seq) ON DELETE CASCADE,
  propertyId TEXT NOT NULL REFERENCES property_defs (id) ON DELETE CASCADE,
  value TEXT NOT NULL,
  textKey TEXT NOT NULL,
  orderKey ANY NOT NULL,
  PRIMARY KEY (itemSeq, propertyId)
) STRICT, WITHOUT ROWID;
CREATE INDEX property_values_by_property ON property_values (propertyId, orderKey, itemSeq, textKey, value);

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  itemSeq INTEGER NOT NULL REFERENCES items (seq) ON DELETE CASCADE,
  filePath TEXT NOT NULL,
  thumbPath TEXT NOT NULL,
  width INTEGER NOT NULL,
  height INTEGER NOT NULL,
  sortOrder INTEGER NOT NULL
) STRICT;
CREATE INDEX photos_by_item ON photos (itemSeq, sortOrder);

CREATE TABLE attachments (
  id TEXT PRIMARY KEY,
  itemSeq INTEGER NOT NULL REFERENCES items (seq) ON DELETE CASCADE,
  kind TEXT NOT NULL CHECK (kind IN ('invoice', 'document')),
  name TEXT NOT NULL,
  filePath TEXT NOT NULL,
  mime TEXT NOT NULL,
  extracted TEXT,
  sortOrder INTEGER NOT NULL
) STRICT;
CREATE INDEX attachments_by_item ON attachments (itemSeq, kind);

CREATE TABLE saved_views (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  filterJson TEXT NOT NULL,
  sortOrder INTEGER NOT NULL
) STRICT;
`;
