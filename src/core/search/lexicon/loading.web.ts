let rooms: readonly string[] | undefined;

export async function loadLexicon(): Promise<void> {
  rooms ??= (await import('./en/rooms')).ROOMS;
}

/** Throws, since an empty lexicon would quietly give wrong results and a wrong index. */
export function loadedRooms(): readonly string[] {
  if (!rooms) throw new Error('The lexicon has not been loaded.');
  return rooms;
}
