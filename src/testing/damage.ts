import Sqlite from 'better-sqlite3';

import { scratchFile } from './standIns/files';

/** Gives a database file's bytes as failing storage might leave them. */
export type Damage = (bytes: Buffer) => Buffer;

export const emptied: Damage = (bytes) => bytes.subarray(0, 0);
export const cutInHalf: Damage = (bytes) => bytes.subarray(0, bytes.length / 2);
export const withoutHeader: Damage = (bytes) => Buffer.from(bytes).fill(0x55, 0, 100);

/** Overwrites every page of the tables and indexes whose names match the GLOB pattern. */
export function overwriting(pattern: string): Damage {
  return (bytes) => {
    const sound = new Sqlite(scratchFile('sound.db', bytes));
    const pages = sound
      .prepare<[string], { pgoffset: number; pgsize: number }>(
        'SELECT (pageno - 1) * pgsize AS pgoffset, pgsize FROM dbstat WHERE name GLOB ?',
      )
      .all(pattern);
    sound.close();
    if (pages.length === 0) throw new Error(`Nothing is named like ${pattern}.`);
    const damaged = Buffer.from(bytes);
    for (const { pgoffset, pgsize } of pages) damaged.fill(0x55, pgoffset, pgoffset + pgsize);
    return damaged;
  };
}
