import { parseBarcode } from './barcode';
import { gtinIn } from './gs1';
import { placeIdIn } from './labels';
import { LIMITS } from './limits';
import { parseLine } from './text';

export const RETAIL_SYMBOLS = ['ean13', 'ean8', 'upc_a', 'upc_e'] as const;
export const OTHER_SYMBOLS = ['qr', 'code128', 'code39', 'datamatrix'] as const;

/** Only a product's code may be looked up. Any other is plain text, and stays on the device. */
export interface ScannedCode {
  kind: 'product' | 'other';
  text: string;
  /** Why typed digits that look like a product's code are not one. */
  doubt?: 'length' | 'checkDigit';
}

/** One of the app's own printed labels. */
export interface PlaceCode {
  kind: 'place';
  text: string;
  placeId: string;
}

export type UsableCode = ScannedCode | PlaceCode;

export interface UnusableCode {
  kind: 'unusable';
  problem: 'empty' | 'tooLong';
}

/** Says what a scanned text is. `symbol` is what the camera saw it in, and is left out if typed. */
export function identifyCode(scanned: string, symbol?: string): UsableCode | UnusableCode {
  const placeId = placeIdIn(scanned);
  if (placeId) return { kind: 'place', text: scanned, placeId };
  const gtin = parseBarcode(gtinIn(scanned.trim()) ?? '');
  if (gtin.ok) return { kind: 'product', text: gtin.code };
  // One in ten serial numbers of the right length would pass for an EAN.
  const retail = OTHER_SYMBOLS.some((other) => other === symbol) ? null : parseBarcode(scanned);
  if (retail?.ok) return { kind: 'product', text: retail.code };

  const line = parseLine(scanned, LIMITS.barcodeLength);
  if (!line.ok) {
    return { kind: 'unusable', problem: line.problem.kind === 'tooLong' ? 'tooLong' : 'empty' };
  }
  const code = { kind: 'other', text: line.value } as const;
  const digits = line.value.match(/\p{Nd}/gu)?.length ?? 0;
  return retail && retail.problem !== 'notDigits' && digits >= 8 && digits <= 14
    ? { ...code, doubt: retail.problem }
    : code;
}

const OUT_OF_SIGHT_MS = 2000;

export interface Sightings {
  /** A camera reports a code on every frame. True once for each time that it comes into view. */
  see: (code: UsableCode, now: number) => boolean;
  /** As of the last code that was seen. */
  inView: () => UsableCode[];
}

export function watchSightings(): Sightings {
  const lastSeen = new Map<string, { code: UsableCode; at: number }>();
  return {
    see(code, now) {
      for (const [text, { at }] of lastSeen) if (now - at > OUT_OF_SIGHT_MS) lastSeen.delete(text);
      const isNew = !lastSeen.has(code.text);
      lastSeen.set(code.text, { code, at: now });
      return isNew;
    },
    inView: () => [...lastSeen.values()].map(({ code }) => code),
  };
}
