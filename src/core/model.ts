import { ITEM_FIELDS, type FieldsWith, type ItemFields } from './itemFields';

export type { ItemFields };

/** A calendar day as `YYYY-MM-DD`. It never passes through a time zone. */
export type Day = string;
/** A moment as an ISO 8601 string in UTC. */
export type Instant = string;

export type DeadlineField = FieldsWith<{ deadline: string }>;
export type DeadlineKind = (typeof ITEM_FIELDS)[DeadlineField]['deadline'];
export const DEADLINE_FIELDS = Object.fromEntries(
  Object.entries(ITEM_FIELDS).flatMap(([name, spec]) =>
    'deadline' in spec ? [[spec.deadline, name]] : [],
  ),
) as Record<DeadlineKind, DeadlineField>;
export const DEADLINE_KINDS = Object.keys(DEADLINE_FIELDS) as readonly DeadlineKind[];

/** Paths are relative to the file store. Stored files never change, so items may share them. */
export interface PhotoFile {
  filePath: string;
  thumbPath: string;
  width: number;
  height: number;
}

export interface InvoiceFacts {
  date: Day | null;
  price: number | null;
  currency: string | null;
  seller: string | null;
}

export interface AttachmentFile {
  kind: 'invoice' | 'document';
  name: string;
  filePath: string;
  mime: string;
  extracted: InvoiceFacts | null;
}

export interface ItemInput extends ItemFields {
  /** Stored text by property id; see `properties.ts` for each type's form. */
  properties: Record<string, string>;
  photos: PhotoFile[];
  attachments: AttachmentFile[];
}

export interface Item extends ItemInput {
  id: string;
  valueUpdatedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
}

/** An item as lists draw it. */
export interface ItemSummary {
  id: string;
  name: string;
  quantity: number;
  /** The value per piece that totals use. */
  valueMinor: number | null;
  expiryDate: Day | null;
  goneReason: ItemFields['goneReason'];
  lentTo: string | null;
  thumbPath: string | null;
  categoryName: string | null;
  categoryColor: string | null;
  categoryIcon: string | null;
  /** With its parent, as in "House › Garage". */
  locationPath: string | null;
}

export interface Totals {
  count: number;
  totalMinor: number;
}

export const GROUP_KINDS = ['category', 'location'] as const;
export type GroupKind = (typeof GROUP_KINDS)[number];

/** A category or a location. Only locations have parents, one level deep. */
export interface Group {
  id: string;
  name: string;
  color: string | null;
  icon: string | null;
  parentId: string | null;
  /** With its parent, as in "House › Garage". */
  path: string;
}

export const PROPERTY_TYPES = ['text', 'number', 'date', 'boolean', 'choice'] as const;
export type PropertyType = (typeof PROPERTY_TYPES)[number];

export interface PropertyDef {
  id: string;
  name: string;
  type: PropertyType;
  choices: string[];
}

/** Everything that the owner has defined to organize items by. */
export interface Catalog extends Record<GroupKind, Group[]> {
  properties: PropertyDef[];
}

export interface Settings {
  currency: string;
  theme: 'system' | 'light' | 'dark';
  design: string;
  accentColor: string;
  layout: 'list' | 'grid';
  /** The local clock time of automatic alerts, as `HH:mm`. */
  alertTime: string;
  /** How many days ahead the alerts come, for the kinds of deadline where the owner has chosen. */
  alertDays: Partial<Record<DeadlineKind, number[]>>;
  onboarded: boolean;
  aiEnabled: boolean;
  deviceId: string;
  driveConnected: boolean;
  lastBackupAt: Instant | null;
}

export interface Entitlement {
  premium: boolean;
  paymentRef: string | null;
  validUntil: Instant | null;
}

export interface DeviceLocale {
  tag: string;
  region: string | null;
  currency: string;
  decimalMark: string;
  groupMark: string;
  /** A phone's 24-hour switch. Without it, the tag decides. */
  uses24hourClock?: boolean | null;
}

export interface Clock {
  /** Milliseconds since the epoch. */
  now: () => number;
}
