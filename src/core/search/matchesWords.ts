import { fold } from './fold';

/** Whether any typed word starts a word of the name. */
export function matchesWords(typed: string, name: string): boolean {
  const words = fold(name).split(/\s+/);
  return fold(typed)
    .split(/\s+/)
    .some((start) => start !== '' && words.some((word) => word.startsWith(start)));
}
