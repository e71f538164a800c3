export type ProductLookup = object;
