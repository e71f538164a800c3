import * as z from 'zod/mini';

import { FIRST_DAY } from '../days';
import { mapFields, type FieldName, type FieldSpec } from '../itemFields';
import { LIMITS } from '../limits';
import {
  DEADLINE_KINDS,
  PROPERTY_TYPES,
  type Item,
  type PropertyType,
  type Settings,
} from '../model';
import { isKnownCurrency } from '../money';
import { NO, YES } from '../properties';
import { itemQuerySchema } from '../query/codec';
import { ALERT_DAY_LIMITS } from '../reminders/alertDays';
import { isClock } from '../reminders/localTime';

const UNSTORABLE = /[\0\p{Cs}]/u;

/** Checked and never tidied, so that a restore gives back exactly what was saved. */
function text(limit: number, least = 0): z.ZodMiniString<string> {
  const fits = (value: string): boolean =>
    value.length <= limit || (value.length <= 2 * limit && [...value].length <= limit);
  return z
    .string()
    .check(z.refine((value) => value.length >= least && fits(value) && !UNSTORABLE.test(value)));
}
const whole = (least: number, most: number): z.ZodMiniInt =>
  z.int().check(z.gte(least), z.lte(most));

const id = z.guid();
const label = text(LIMITS.labelLength, 1);
const day = z.iso.date().check(z.refine((value) => value >= FIRST_DAY));
const instant = z.iso.datetime();
const amount = whole(0, LIMITS.amountMinor);
const currency = z.string().check(z.refine(isKnownCurrency));
const fileName = z.string().check(z.regex(/^\w[\w.-]{0,99}$/));
const pixels = whole(1, 100_000);

export const alertDaysRecord = z.array(whole(0, ALERT_DAY_LIMITS.days)).check(
  z.minLength(1),
  z.maxLength(ALERT_DAY_LIMITS.count),
  z.refine((days) => days.every((each, index) => each < (days[index - 1] ?? Infinity))),
);

type PhoneSetting = 'onboarded' | 'aiEnabled' | 'deviceId' | 'driveConnected' | 'lastBackupAt';
export type OwnerSettings = Omit<Settings, PhoneSetting>;

/** Parsing drops every other key, which keeps the phone's settings out in both directions. */
export const settingsRecord: z.ZodMiniType<OwnerSettings> = z.object({
  currency: z.string().check(z.regex(/^[A-Z]{3}$/)),
  theme: z.enum(['system', 'light', 'dark']),
  design: label,
  accentColor: label,
  layout: z.enum(['list', 'grid']),
  alertTime: z.string().check(z.refine(isClock)),
  alertDays: z._default(z.partialRecord(z.enum(DEADLINE_KINDS), alertDaysRecord), {}),
});

export const categoryRecord = z.object({
  id,
  name: label,
  color: z.nullable(z.string().check(z.regex(/^#[\da-f]{6}$/i))),
  icon: z.nullable(text(LIMITS.labelLength)),
});

export const locationRecord = z.extend(categoryRecord, { parentId: z.nullable(id) });

export const propertyRecord = z.object({
  id,
  name: label,
  type: z.enum(PROPERTY_TYPES),
  choices: z.array(label).check(z.maxLength(LIMITS.choices)),
});

export const viewRecord = z.object({ id, name: label, query: itemQuerySchema });

const photo = z.object({ filePath: fileName, thumbPath: fileName, width: pixels, height: pixels });

const attachment = z.object({
  kind: z.enum(['invoice', 'document']),
  name: text(LIMITS.nameLength, 1),
  filePath: fileName,
  // The type decides which app opens the file.
  mime: z.enum(['application/pdf', 'image/jpeg']),
  extracted: z.nullable(
    z.object({
      date: z.nullable(day),
      price: z.nullable(z.number().check(z.gte(0), z.lte(LIMITS.amountMinor))),
      currency: z.nullable(currency),
      seller: z.nullable(text(LIMITS.nameLength)),
    }),
  ),
});

function valueSchema(spec: FieldSpec): z.ZodMiniType {
  switch (spec.type) {
    case 'line':
    case 'text':
      return text(spec.limit, spec.blank === undefined ? 0 : 1);
    case 'whole':
      return whole(spec.min, spec.max);
    case 'amount':
      return amount;
    case 'day':
      return day;
    case 'id':
      return id;
    case 'option':
      return z.enum(spec.options);
  }
}

const itemFields = mapFields((spec) =>
  spec.blank === undefined ? z.nullable(valueSchema(spec)) : valueSchema(spec),
) as { [Name in FieldName]: z.ZodMiniType<Item[Name]> };

export const itemRecord: z.ZodMiniType<Item> = z.object({
  id,
  ...itemFields,
  valueUpdatedAt: z.nullable(instant),
  createdAt: instant,
  updatedAt: instant,
  properties: z.record(z.string(), text(LIMITS.propertyTextLength, 1)),
  photos: z.array(photo).check(z.maxLength(LIMITS.photosPerItem)),
  attachments: z.array(attachment),
});

/** Whether a property's stored text has the form that its type's filters and sorts rely on. */
export function isStoredValue(type: PropertyType, value: string): boolean {
  if (type === 'number') return /^-?\d+(\.\d+)?$/.test(value) && Number.isFinite(Number(value));
  if (type === 'date') return day.safeParse(value).success;
  return type !== 'boolean' || value === YES || value === NO;
}

export function withFilesRenamed(item: Item, rename: (name: string) => string): Item {
  return {
    ...item,
    photos: item.photos.map((each) => ({
      ...each,
      filePath: rename(each.filePath),
      thumbPath: rename(each.thumbPath),
    })),
    attachments: item.attachments.map((each) => ({ ...each, filePath: rename(each.filePath) })),
  };
}
