// For sorting by purchase price, and for telling whether a typed word is one of the owner's brands.
export const PRICE_AND_BRAND_INDEXES = `
CREATE INDEX items_by_price ON items (purchasePriceMinor, seq, valueMinor, quantity);
CREATE INDEX items_by_brand ON items (brandKey, brand) WHERE brandKey IS NOT NULL;
`;
