import { BLANK_FIELDS } from './itemFields';
import type { ItemInput } from './model';

export const BLANK_ITEM: ItemInput = {
  ...BLANK_FIELDS,
  properties: {},
  photos: [],
  attachments: [],
};
