import { ROOMS } from './en/rooms';

/** Await this before anything reads the lexicon. Only a browser has to fetch it. */
export async function loadLexicon(): Promise<void> {}

export const loadedRooms = (): readonly string[] => ROOMS;
