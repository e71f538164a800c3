import type { ZodMiniType } from 'zod/mini';

import { fitsBackup } from '@/core/backup/bounds';
import { typedFieldOf } from '@/core/itemEntry';
import { LIMITS } from '@/core/limits';
import type { Parsed } from '@/core/parsed';
import { Refusal } from '@/core/refusal';
import { clipLine, isSameName, parseLine } from '@/core/text';
import { backupCopy } from '@/i18n/backup';
import { commonCopy } from '@/i18n/common';
import { itemCopy } from '@/i18n/items';
import { describeProblem } from '@/i18n/problems';

export function requireValid<T>(parsed: Parsed<T>, field: string): T {
  if (parsed.ok) return parsed.value;
  throw new Refusal(describeProblem(parsed.problem), field);
}

/** Checks a record by the schema that a restore will, so that whatever is saved can be restored. */
export function requireStorable<T>(schema: ZodMiniType<T>, record: NoInfer<T>): void {
  if (!fitsBackup(record)) throw new Refusal(backupCopy.refusals.tooMuchToSave);
  const { error } = schema.safeParse(record);
  if (!error) return;
  const field = typedFieldOf(String(error.issues[0]?.path[0]));
  throw new Refusal(itemCopy.unstorable(itemCopy.fields[field] ?? field), field);
}

/** Cleans the name of a category, location, property or view, and refuses one that is taken. */
export function requireFreeName(typed: string, taken: readonly { name: string }[]): string {
  const name = requireValid(parseLine(typed, LIMITS.labelLength), 'name');
  const twin = taken.find((other) => isSameName(other.name, name));
  if (twin) throw new Refusal(commonCopy.nameTaken(twin.name), 'name');
  return name;
}

/** The name itself if it is free, or else with the first suffix, counted from 1, that makes it so. */
export function nameNotAmong(
  name: string,
  taken: readonly { name: string }[],
  suffixOf: (attempt: number) => string,
): string {
  let free = name;
  for (let attempt = 1; taken.some((other) => isSameName(other.name, free)); attempt += 1) {
    const suffix = suffixOf(attempt);
    free = clipLine(name, LIMITS.labelLength - suffix.length) + suffix;
  }
  return free;
}
