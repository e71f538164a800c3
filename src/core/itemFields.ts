import { LIMITS } from './limits';

export type FieldSpec = (
  | { type: 'line' | 'text'; limit: number }
  | { type: 'whole'; min: number; max: number }
  /** Per piece, in minor units. Its name ends in Minor. */
  | { type: 'amount' }
  /** With the name of a deadline kind, it has reminders, a filter and a place in Discover. */
  | { type: 'day'; deadline: string; alertDays: readonly number[] }
  | { type: 'day' }
  | { type: 'id' }
  | { type: 'option'; options: readonly string[] }
) & {
  /** Where a new item starts. A field without one may be null. */
  blank?: string | number;
  /** The editor holds its stored value, and no typed text. */
  asStored?: true;
};

/** What the owner sets on an item. Types, columns, checks and the backup record all follow this. */
export const ITEM_FIELDS = {
  name: { type: 'line', limit: LIMITS.nameLength, blank: '' },
  brand: { type: 'line', limit: LIMITS.nameLength },
  categoryId: { type: 'id', asStored: true },
  locationId: { type: 'id', asStored: true },
  quantity: { type: 'whole', min: 1, max: LIMITS.quantity, blank: 1 },
  purchaseDate: { type: 'day' },
  purchasePriceMinor: { type: 'amount' },
  currentValueMinor: { type: 'amount' },
  valueSource: { type: 'option', options: ['manual', 'ai', 'invoice'], asStored: true },
  valueNote: { type: 'text', limit: LIMITS.notesLength, asStored: true },
  barcode: { type: 'line', limit: LIMITS.barcodeLength },
  notes: { type: 'text', limit: LIMITS.notesLength },
  warrantyEnd: { type: 'day', deadline: 'warranty', alertDays: [30, 1] },
  expiryDate: { type: 'day', deadline: 'expiry', alertDays: [30, 1] },
  contractEnd: { type: 'day', deadline: 'contract', alertDays: [30, 1] },
  renewalMonths: { type: 'whole', min: 1, max: 120 },
  noticeAmount: { type: 'whole', min: 0, max: 365 },
  noticeUnit: {
    type: 'option',
    options: ['days', 'weeks', 'months'],
    blank: 'months',
    asStored: true,
  },
  returnBy: { type: 'day', deadline: 'return', alertDays: [3, 1] },
  lentTo: { type: 'line', limit: LIMITS.nameLength, asStored: true },
  dueBack: { type: 'day', deadline: 'loan', alertDays: [3, 1], asStored: true },
  /** Set for what is no longer owned. */
  goneReason: {
    type: 'option',
    options: ['sold', 'givenAway', 'lost', 'thrownOut'],
    asStored: true,
  },
  goneOn: { type: 'day', asStored: true },
} as const satisfies Record<string, FieldSpec>;

type Table = typeof ITEM_FIELDS;
export type FieldName = keyof Table;
export type FieldsWith<Part> = {
  [Name in FieldName]: Table[Name] extends Part ? Name : never;
}[FieldName];

type ValueOf<Spec> = Spec extends { options: readonly (infer Option)[] }
  ? Option
  : Spec extends { type: 'whole' | 'amount' }
    ? number
    : string;

export type ItemFields = {
  [Name in FieldName]:
    ValueOf<Table[Name]> | (Table[Name] extends { blank: unknown } ? never : null);
};

export const FIELD_NAMES = Object.keys(ITEM_FIELDS) as FieldName[];
export const specOf = (name: FieldName): FieldSpec => ITEM_FIELDS[name];

export function mapFields<T>(make: (spec: FieldSpec, name: FieldName) => T): Record<FieldName, T> {
  const made = FIELD_NAMES.map((name) => [name, make(specOf(name), name)]);
  return Object.fromEntries(made) as Record<FieldName, T>;
}

export const BLANK_FIELDS = mapFields(({ blank }) => blank ?? null) as ItemFields;
