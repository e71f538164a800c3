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

const ISBN_PREFIX = '978';

function withIsbn10Check(nine: string): string {
  const sum = [...nine].reduce((total, digit, at) => total + Number(digit) * (at + 1), 0);
  return nine + '0123456789X'.charAt(sum % 11);
}

/** The ISBN-13 of an ISBN-10 that is written without dashes. Null for any other text. */
export function isbn13Of(text: string): string | null {
  const nine = text.slice(0, 9);
  if (!/^\d{9}[\dx]$/i.test(text) || withIsbn10Check(nine) !== text.toUpperCase()) return null;
  return [...'0123456789'].map((check) => ISBN_PREFIX + nine + check).find(checksOut) ?? null;
}

/**
 * Reads an EAN, UPC, ISBN or GTIN into 8 or 13 digits, since scanners disagree on leading zeros.
 * Only a carton's GTIN, which has no shorter form, keeps its 14.
 */
export function parseBarcode(
  text: string,
): { ok: true; code: string } | { ok: false; problem: BarcodeProblem } {
  const compact = toAsciiDigits(text)
    .replace(/^\s*isbn(-1[03](?=[\s:]))?:?/i, '')
    .replace(/[\s\p{Pd}\p{Cf}]/gu, '');
  const digits = isbn13Of(compact) ?? compact;
  if (/\D/.test(digits)) return { ok: false, problem: 'notDigits' };
  if (![8, 12, 13, 14].includes(digits.length)) return { ok: false, problem: 'length' };
  if (!checksOut(digits) && !expandUpcE(digits)) return { ok: false, problem: 'checkDigit' };
  if (digits.length === 14) return { ok: true, code: digits.replace(/^0(00000)?/, '') };
  return { ok: true, code: digits.length === 12 ? `0${digits}` : digits };
}

/** A parsed code, then its long or short form if it is a UPC-E. */
export function lookupForms(code: string): string[] {
  const other = code.length === 8 ? expandUpcE(code) : shortenToUpcE(code)[0];
  return other ? [code, other] : [code];
}

/** Every way in which the same product's code may have been saved. */
export function barcodeSpellings(code: string): string[] {
  const full = expandUpcE(code) ?? code;
  const spellings = [code, full, full.padStart(14, '0')];
  if (full.length === 13 && full.startsWith('0')) {
    spellings.push(full.slice(1), ...shortenToUpcE(full));
  }
  if (full.length === 13 && full.startsWith(ISBN_PREFIX)) {
    spellings.push(withIsbn10Check(full.slice(3, 12)));
  }
  return [...new Set(spellings)];
}
