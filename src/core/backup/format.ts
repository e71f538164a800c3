import * as z from 'zod/mini';

import { BLANK_FIELDS } from '../itemFields';
import { LIMITS } from '../limits';

export const FORMAT_NAME = 'personal-inventory-backup';
export const BACKUP_MIME = 'application/zip';

export const MANIFEST_PATH = 'manifest.json';
export const RECORD_KINDS = [
  'settings',
  'categories',
  'locations',
  'properties',
  'views',
  'items',
  'reminders',
] as const;
export type RecordKind = (typeof RECORD_KINDS)[number];
/** A restore takes these a part at a time, and keeps the other kinds in memory. */
export const STREAMED_KINDS: readonly RecordKind[] = ['items', 'reminders'];

export const partPath = (recordKind: RecordKind, number: number): string =>
  `data/${recordKind}-${number}.json`;
export const filePathInBackup = (name: string): string => `files/${name}`;

/** Takes one record from a format version to the next. */
export type Upgrade = (recordKind: RecordKind, record: unknown) => unknown;

const addBlankFields: Upgrade = (recordKind, record) =>
  recordKind === 'items' ? { ...BLANK_FIELDS, ...(record as object) } : record;

/** Entry n takes format n + 1 to n + 2. Released entries never change. */
export const UPGRADES: readonly Upgrade[] = [addBlankFields];
export const newestVersion = (upgrades: readonly Upgrade[]): number => upgrades.length + 1;

/** Writing and restoring obey the same limits, so whatever is written can be restored. */
export const BACKUP_LIMITS = {
  files: 250_000,
  totalBytes: 64e9,
  /** One photo or attachment. */
  fileBytes: 32e6,
  /** The manifest, or one data part. Parsed, it may take twenty times as much. */
  jsonBytes: 4e6,
  /** All the parts of one kind that a restore keeps in memory. */
  heldBytes: 32e6,
  /** The entries of one list or object. */
  listLength: 10_000,
  /** The values of one record, at any depth. */
  recordValues: 25_000,
  /** Its characters as JSON. At three bytes each, it still fits a part beside others. */
  recordLength: 1e6,
  /** Leaves room for the twin that macOS adds to each entry when it zips a folder. */
  entries: 600_000,
} as const;

export const COUNT_LIMITS = {
  items: LIMITS.items,
  photos: LIMITS.items * LIMITS.photosPerItem,
  attachments: 2_000_000,
  categories: 100_000,
  locations: 100_000,
  properties: 10_000,
  views: LIMITS.views,
  /** The owner's own. Deadlines follow from the items. */
  reminders: 1_000_000,
};
export type Counts = Record<keyof typeof COUNT_LIMITS, number>;
export const COUNTED = Object.keys(COUNT_LIMITS) as (keyof Counts)[];

const tally = z.int().check(z.gte(0));

/** What every version's manifest begins with. */
export const manifestHead = z.object({
  format: z.literal(FORMAT_NAME),
  version: z.int().check(z.gte(1)),
});

export const manifestSchema = z.extend(manifestHead, {
  createdAt: z.iso.datetime(),
  counts: z.record(z.enum(COUNTED), tally),
  parts: z.partialRecord(z.enum(RECORD_KINDS), tally),
  /** Files that records name, but that the device had already lost. */
  missingFiles: z.custom<string[]>(
    (names) => Array.isArray(names) && names.every((name) => typeof name === 'string'),
  ),
});
export type Manifest = z.infer<typeof manifestSchema>;
