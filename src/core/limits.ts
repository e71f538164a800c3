export const LIMITS = {
  freeItems: 100,
  items: 200_000,
  /** The most that one Undo brings back. They wait in memory. */
  undoItems: 1000,
  nameLength: 120,
  /** Names of categories, locations, properties, choices and views. */
  labelLength: 60,
  barcodeLength: 64,
  propertyTextLength: 500,
  notesLength: 10_000,
  choices: 200,
  views: 100,
  quantity: 99_999,
  amountMinor: 9_999_999_999_999,
  /** Below 2^53, so that SQLite and JavaScript both hold every total exactly. */
  totalMinor: 9_000_000_000_000_000,
  numberDigits: 15,
  photosPerItem: 10,
  attachmentBytes: 25 * 1024 * 1024,
} as const;
