import type { ZodMiniType } from 'zod/mini';

import { BACKUP_LIMITS, COUNTED, type Counts, type RecordKind } from '@/core/backup/format';
import type { JobControls } from '@/core/backup/progress';
import {
  categoryRecord,
  isStoredValue,
  itemRecord,
  locationRecord,
  propertyRecord,
  settingsRecord,
  viewRecord,
  type OwnerSettings,
} from '@/core/backup/records';
import { pathsOf } from '@/core/files';
import { findMisnested, isTopLevel } from '@/core/locations';
import type { Item, PropertyDef } from '@/core/model';
import type { SavedView } from '@/core/query/query';
import { damaged, requireAtMost, requireRecordFits } from '@/formats/backupRefusals';
import { backupCopy } from '@/i18n/backup';
import { recordName, unreadableField } from '@/i18n/backupRecords';
import type { GroupRow } from '@/repositories/groups';
import { portableReminder, type PortableReminder } from '@/repositories/reminders/portable';

import { startStep } from './meter';
import { readJson, type OpenBackup } from './opening';

const { damage } = backupCopy;

/** The kinds of record that are few, and stay in memory. */
export interface CheckedData {
  settings: OwnerSettings;
  categories: GroupRow[];
  locations: GroupRow[];
  properties: PropertyDef[];
  views: SavedView[];
  fileNames: Set<string>;
}

/** The large ones, which are passed on a part at a time. Items come first. */
export type CheckedPart = { items: Item[] } | { reminders: PortableReminder[] };

const REPEATED = Symbol('repeated');

/** Gives the name of a field that does not agree with the records before it. */
type Objection<T> = (record: T) => keyof T | typeof REPEATED | false;

function checkRecord<T>(
  recordKind: RecordKind,
  record: unknown,
  schema: ZodMiniType<T>,
  objection: Objection<T>,
): T {
  const { data, error } = schema.safeParse(record);
  const field = error ? error.issues[0]?.path[0] : objection(data);
  if (field === REPEATED) throw damaged(damage.repeated(recordName(recordKind, record)));
  if (error || field) throw damaged(unreadableField(recordKind, record, field));
  return data;
}

function isRepeat(seen: Set<string>, key: string): boolean {
  return seen.size === seen.add(key).size;
}

/** Brings every record to the current format, and checks it alone and against the others. */
export async function checkData(
  { file, manifest, parts, upgrades }: OpenBackup,
  controls: JobControls,
  onPart: (part: CheckedPart) => Promise<void>,
): Promise<CheckedData> {
  const advance = startStep(controls, 'checking', parts.length);
  const found = Object.fromEntries(COUNTED.map((key) => [key, 0])) as Counts;
  function tally(key: keyof Counts, more: number): void {
    found[key] += more;
    if (found[key] > manifest.counts[key]) throw damaged(damage.miscounted(key));
  }

  async function eachPart<T>(
    recordKind: RecordKind,
    schema: ZodMiniType<T>,
    objection: Objection<T>,
    take: (records: T[]) => Promise<void> | void,
  ): Promise<void> {
    for (const { entry } of parts.filter((part) => part.recordKind === recordKind)) {
      const json = await readJson(file, entry);
      if (!Array.isArray(json) || json.length > BACKUP_LIMITS.listLength) {
        throw damaged(damage.unreadable(recordKind));
      }
      const records: T[] = [];
      for (const raw of json) {
        requireRecordFits(recordKind, raw);
        const current = upgrades.reduce<unknown>((record, next) => next(recordKind, record), raw);
        records.push(checkRecord(recordKind, current, schema, objection));
        if (records.length % 50 === 0) await advance(0);
      }
      await take(records);
      await advance(1);
    }
  }

  async function named<T extends { id: string; name: string }>(
    recordKind: RecordKind & keyof Counts,
    schema: ZodMiniType<T>,
  ): Promise<Map<string, T>> {
    const byId = new Map<string, T>();
    const names = new Set<string>();
    const namesAreUnique = recordKind === 'categories' || recordKind === 'properties';
    const objection: Objection<T> = (record) => {
      if (byId.has(record.id)) return REPEATED;
      byId.set(record.id, record);
      return namesAreUnique && isRepeat(names, record.name) && REPEATED;
    };
    await eachPart(recordKind, schema, objection, ({ length }) => tally(recordKind, length));
    return byId;
  }

  let settings: OwnerSettings | undefined;
  await eachPart(
    'settings',
    settingsRecord,
    () => false,
    ([first]) => void (settings = first),
  );
  if (!settings) throw damaged(damage.missing('settings'));
  const categories = await named('categories', categoryRecord);
  const locations = await named('locations', locationRecord);
  const misnested = findMisnested([...locations.values()]);
  if (misnested) throw damaged(damage.nesting(misnested.name));
  const properties = await named('properties', propertyRecord);
  const views = await named('views', viewRecord);

  const itemIds = new Set<string>();
  const fileNames = new Set<string>();
  const objectToItem: Objection<Item> = (item) => {
    if (isRepeat(itemIds, item.id)) return REPEATED;
    if (item.categoryId !== null && !categories.has(item.categoryId)) return 'categoryId';
    if (item.locationId !== null && !locations.has(item.locationId)) return 'locationId';
    return Object.entries(item.properties).some(([id, value]) => {
      const property = properties.get(id);
      return !property || !isStoredValue(property.type, value);
    })
      ? 'properties'
      : false;
  };
  await eachPart('items', itemRecord, objectToItem, (items) => {
    tally('items', items.length);
    for (const item of items) {
      tally('photos', item.photos.length);
      tally('attachments', item.attachments.length);
      pathsOf(item).forEach((name) => fileNames.add(name));
    }
    requireAtMost(backupCopy.refusals.files, fileNames.size, BACKUP_LIMITS.files);
    return onPart({ items });
  });

  const reminderKeys = new Set<string>();
  const objectToReminder: Objection<PortableReminder> = (reminder) => {
    const { source, itemId } = reminder;
    if (itemId !== null && !itemIds.has(itemId)) return 'itemId';
    return (
      isRepeat(reminderKeys, source === 'custom' ? reminder.id : `${source}/${itemId}`) && REPEATED
    );
  };
  await eachPart('reminders', portableReminder, objectToReminder, (reminders) => {
    tally('reminders', reminders.filter(({ source }) => source === 'custom').length);
    return onPart({ reminders });
  });

  const short = COUNTED.find((key) => found[key] !== manifest.counts[key]);
  if (short) throw damaged(damage.miscounted(short));
  return {
    settings,
    categories: [...categories.values()].map((category) => ({ ...category, parentId: null })),
    // Parents first, since a row must exist before another can refer to it.
    locations: [...locations.values()].sort(
      (a, b) => Number(isTopLevel(b)) - Number(isTopLevel(a)),
    ),
    properties: [...properties.values()],
    views: [...views.values()],
    fileNames,
  };
}
