import { runInThisContext } from 'node:vm';

// Jest hands tests a copy of `process`, whose TZ has no effect on dates.
const { env } = runInThisContext('process') as NodeJS.Process;
const HOME = env.TZ;

/** Puts the whole process in a time zone; without one, back in its own. */
export function setZone(zone = HOME): void {
  if (zone === undefined) delete env.TZ;
  else env.TZ = zone;
}

export const currentZone = (): string | undefined => env.TZ;

export function inZone<T>(zone: string | undefined, job: () => T): T {
  const before = currentZone();
  setZone(zone);
  const result = job();
  setZone(before);
  return result;
}
