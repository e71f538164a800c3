import type { QueryKey } from '@tanstack/react-query';

/** Data that JSON holds whole. A function, a Set or a Map would leave no trace in a key. */
export type Plain<T> = T extends (...args: never[]) => unknown
  ? never
  : T extends object
    ? { [Key in keyof T]: Plain<T[Key]> }
    : T;

const LONGEST_SPELLED_OUT = 1000;

// A key is hashed at every draw, so a catalog or a long selection is looked through only once.
const names = new WeakMap<object, string>();
let readsSeen = 0;

function digest(text: string): string {
  let low = 0x811c9dc5;
  let high = text.length;
  for (let at = 0; at < text.length; at += 1) {
    const unit = text.charCodeAt(at);
    low = Math.imul(low ^ unit, 0x01000193);
    high = Math.imul(high ^ (high >>> 15) ^ unit, 0x5bd1e995);
  }
  return `${low} ${high}`;
}

function describe(part: object): string {
  if (typeof part === 'function') return `read ${(readsSeen += 1)}`;
  const text = JSON.stringify(part);
  return text.length > LONGEST_SPELLED_OUT ? digest(text) : text;
}

function keyPartOf(part: unknown): unknown {
  if (part === null || (typeof part !== 'object' && typeof part !== 'function')) return part;
  const name = names.get(part) ?? describe(part);
  names.set(part, name);
  return name;
}

/** Equal for the same read with equal arguments. */
export const readKey = (read: object, args: readonly unknown[]): QueryKey =>
  [read, ...args].map(keyPartOf);
