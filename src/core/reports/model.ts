import type { Item } from '../model';
import type { ItemQuery } from '../query/query';

export type ReportKind = 'inventory' | 'claim';
export type LossKind = 'theft' | 'fire' | 'water' | 'other';
export type ReportSelection = { query: ItemQuery } | { ids: readonly string[] };

/** Filled in at export and never stored. What is left empty prints as a line to write on. */
export const BLANK_CLAIM = {
  name: '',
  address: '',
  contact: '',
  insurer: '',
  policy: '',
  lossKind: '' as LossKind | '',
  incidentDate: '',
  policeReference: '',
  description: '',
};
export type Claim = typeof BLANK_CLAIM;

/** What a PDF holds unless the owner says otherwise. Only a claim takes attachments. */
export const USUAL_PARTS = {
  photos: true,
  attachments: true,
  barcodes: false,
  notes: false,
  locations: false,
};
export type ReportParts = typeof USUAL_PARTS;

export interface ReportRequest extends ReportParts {
  kind: ReportKind;
  selection: ReportSelection;
  /** Set where the selection is a saved view. */
  viewName?: string;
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
export const MOST_COVERS = 2000;
/** Long edges, but a document's short one. The least cover still prints at 144 dpi. */
export const PRINTED_PIXELS = {
  cover: 200,
  leastCover: 84,
  photo: 640,
  documentAcross: 1000,
} as const;

/** An inventory shows each item's cover. A claim shows all photos and photographed documents. */
export interface Picture {
  path: string;
  use: 'cover' | 'photo' | 'document';
  /** The first item that needs it, counted from 1. */
  itemNumber: number;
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
