import type { ItemInput } from './model';

export const BLANK_ITEM: ItemInput = {
  name: '',
  brand: null,
  categoryId: null,
  locationId: null,
  quantity: 1,
  purchaseDate: null,
  purchasePriceMinor: null,
  currentValueMinor: null,
  valueSource: null,
  valueNote: null,
  barcode: null,
  notes: null,
  warrantyEnd: null,
  expiryDate: null,
  contractEnd: null,
  properties: {},
  photos: [],
  attachments: [],
};
