import type { Item } from '../model';
import type { ItemQuery } from '../query/query';

export type ReportKind = 'inventory' | 'claim';
export type ReportSelection = { query: ItemQuery } | { ids: readonly string[] };

/** Filled in at export and never stored. What is left empty prints as a line to write on. */
export const BLANK_CLAIM = {
  name: '',
  address: '',
  contact: '',
  insurer: '',
  policy: '',
  incidentDate: '',
  description: '',
};
export type Claim = typeof BLANK_CLAIM;

export interface ReportRequest {
  kind: ReportKind;
  selection: ReportSelection;
  photos: boolean;
  locations: boolean;
  /** The custom properties to print. */
  propertyIds: readonly string[];
  claim: Claim;
}

export interface ReportLine {
  item: Item;
  totalMinor: number;
}

// A PDF is laid out in memory, photos and all.
export const MOST_REPORT_ITEMS = 10_000;
/** Android prints blank pages once the HTML passes about 15.5 MB. */
export const MOST_REPORT_BYTES = 14_000_000;
/** Photos shrink to fit those bytes, but to no less than `leastEdge`, which prints at 144 dpi. */
export const REPORT_PHOTOS = {
  inventory: { most: 2000, longEdge: 200, leastEdge: 84 },
  claim: { most: 500, longEdge: 640, leastEdge: 224 },
} as const;

/** An inventory shows each item's first photo, small. A claim shows all of them. */
export function photoPathsOf({ photos }: Item, { kind, photos: wanted }: ReportRequest): string[] {
  if (!wanted) return [];
  return kind === 'claim'
    ? photos.map(({ filePath }) => filePath)
    : photos.slice(0, 1).map(({ thumbPath }) => thumbPath);
}

/** In points. */
export interface Paper {
  width: number;
  height: number;
  margin: number;
}

const LETTER_REGIONS = 'US CA MX PR PH CL CO VE CR GT PA SV NI BZ'.split(' ');

export function paperFor(region: string | null): Paper {
  const isLetter = LETTER_REGIONS.includes(region ?? '');
  return { width: isLetter ? 612 : 595, height: isLetter ? 792 : 842, margin: 40 };
}
