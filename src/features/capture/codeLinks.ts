import type { Href } from 'expo-router';

import { parseBarcode } from '@/core/barcode';
import type { ScannedCode } from '@/core/scanning';

import type { PlaceParams } from '../items/links';

// The router decodes a parameter more than once, which would change a code with a percent sign.
// No code holds a control character, so one stands in for it.
const PERCENT_IN_LINK = '\x7f';

/** Only `barcode` is looked up. */
export type CodeParams = { barcode?: string; code?: string };

export function newItemWith({ kind, text }: ScannedCode, place: PlaceParams = {}): Href {
  const params: CodeParams =
    kind === 'product' ? { barcode: text } : { code: text.replaceAll('%', PERCENT_IN_LINK) };
  return { pathname: '/item/new', params: { ...params, ...place } };
}

export function codeInLink({ barcode = '', code }: CodeParams): ScannedCode | null {
  const product = parseBarcode(String(barcode));
  if (product.ok) return { kind: 'product', text: product.code };
  return code ? { kind: 'other', text: String(code).replaceAll(PERCENT_IN_LINK, '%') } : null;
}
