import { accept, reject, type Parsed } from './parsed';

// SQLite cuts text at a NUL, and a lone surrogate has no UTF-8 form.
const UNSTORABLE = /[^\P{Cc}\n\t]|\p{Cs}/gu;

export function cleanText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replace(UNSTORABLE, '').normalize('NFC').trim();
}

export function cleanLine(text: string): string {
  return cleanText(text).replace(/\s+/g, ' ');
}

export function parseText(text: string, limit: number): Parsed<string> {
  const clean = cleanText(text);
  if (clean === '') return reject({ kind: 'required' });
  // Counted in code points, as SQLite's length() does.
  const tooLong = clean.length > limit && (clean.length > 2 * limit || [...clean].length > limit);
  return tooLong ? reject({ kind: 'tooLong', limit }) : accept(clean);
}

export function parseLine(text: string, limit: number): Parsed<string> {
  return parseText(cleanLine(text), limit);
}

export function clipLine(text: string, limit: number): string {
  return [...cleanLine(text)].slice(0, limit).join('').trimEnd();
}

/** Case and spacing do not make a new name. Accents do: "Bär" is not "Bar". */
export const sameNameKey = (name: string): string =>
  cleanLine(name).normalize('NFKC').toUpperCase();

export const isSameName = (a: string, b: string): boolean => sameNameKey(a) === sameNameKey(b);
