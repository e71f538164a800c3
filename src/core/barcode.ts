import { toAsciiDigits } from './numbers';

export type BarcodeProblem = 'notDigits' | 'length' | 'checkDigit';

function checksOut(digits: string): boolean {
  const weighted = [...digits].reverse().map((digit, at) => Number(digit) * (at % 2 ? 3 : 1));
  return weighted.reduce((sum, each) => sum + each) % 10 === 0;
}

/** The 13 digits that a UPC-E stands for. Its seventh digit tells where zeros were left out. */
function expandUpcE(code: string): string | null {
  if (!/^[01]\d{7}$/.test(code)) return null;
  const rule = Number(code[6]);
  const cut = rule <= 2 ? 3 : Math.min(rule + 1, 6);
  const zeros = rule <= 2 ? `${rule}0000` : rule <= 4 ? '00000' : `0000${rule}`;
  const full = `0${code.slice(0, cut)}${zeros}${code.slice(cut, 6)}${code.slice(7)}`;
  return checksOut(full) ? full : null;
}

function shortenToUpcE(full: string): string[] {
  const start = (length: number): string => full.slice(1, 1 + length);
  return [
    start(3) + full.slice(9, 12) + full.slice(4, 5),
    `${start(4)}${full.slice(10, 12)}3`,
    `${start(5)}${full.slice(11, 12)}4`,
    start(6) + full.slice(11, 12),
  ]
    .map((body) => body + full.slice(12))
    .filter((code) => expandUpcE(code) === full);
}

/** Reads an EAN or UPC into 8 or 13 digits. Scanners disagree on a UPC-A's leading zero. */
export function parseBarcode(
  text: string,
): { ok: true; code: string } | { ok: false; problem: BarcodeProblem } {
  const digits = toAsciiDigits(text).replace(/[\s\p{Pd}\p{Cf}]/gu, '');
  if (/\D/.test(digits)) return { ok: false, problem: 'notDigits' };
  if (![8, 12, 13].includes(digits.length)) return { ok: false, problem: 'length' };
  if (!checksOut(digits) && !expandUpcE(digits)) return { ok: false, problem: 'checkDigit' };
  return { ok: true, code: digits.length === 12 ? `0${digits}` : digits };
}

/** A parsed code, then its long or short form if it is a UPC-E. */
export function lookupForms(code: string): string[] {
  const other = code.length === 8 ? expandUpcE(code) : shortenToUpcE(code)[0];
  return other ? [code, other] : [code];
}

/** Every way in which the same product's code may have been saved. */
export function barcodeSpellings(code: string): string[] {
  const full = code.length === 8 ? expandUpcE(code) : code;
  if (!full?.startsWith('0')) return [code];
  return [...new Set([code, full, full.slice(1), ...shortenToUpcE(full)])];
}

const OUT_OF_SIGHT_MS = 2000;

/** A camera reports a code on every frame. The result is true once for each time it comes into view. */
export function watchSightings(): (code: string, now: number) => boolean {
  const lastSeen = new Map<string, number>();
  return (code, now) => {
    const isNew = now - (lastSeen.get(code) ?? -Infinity) > OUT_OF_SIGHT_MS;
    lastSeen.set(code, now);
    return isNew;
  };
}
