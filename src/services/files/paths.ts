import type { Lifetime, Place } from './types';

const TEMPORARY_PREFIX = 'tmp/';
const PLAIN_NAME = /^\w[\w.-]*$/;

export const isTemporary = (path: string): boolean => path.startsWith(TEMPORARY_PREFIX);

export const pathAt = (lifetime: Lifetime, name: string): string =>
  lifetime === 'temporary' ? TEMPORARY_PREFIX + name : name;

/** Null for a path that could lead out of the store. */
export function placeOf(path: string): Place | null {
  const place: Place = isTemporary(path)
    ? { lifetime: 'temporary', name: path.slice(TEMPORARY_PREFIX.length) }
    : { lifetime: 'stored', name: path };
  return PLAIN_NAME.test(place.name) ? place : null;
}

const MAX_STEM_LENGTH = 50;

/** A name that every file system takes: at four bytes a character, it stays below 255 bytes. */
export function safeFileName(name: string): string {
  const [, stem = '', extension = ''] = /^([^]*?)(\.[a-z\d]{1,8})?$/i.exec(name) ?? [];
  // Android's file URIs take no brackets or caret, and expo-file-system does not escape them.
  const clean = stem.replace(/[\p{Cc}\p{Cs}\s/\\:*?"<>|#%[\]^]+/gu, ' ').replace(/^[. ]+/, '');
  return ([...clean].slice(0, MAX_STEM_LENGTH).join('').trim() || 'file') + extension;
}
