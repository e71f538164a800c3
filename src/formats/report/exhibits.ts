import type { Exhibit } from '@/core/reports/exhibits';
import { markup, type Markup } from '@/core/reports/markup';
import { captureCopy } from '@/i18n/capture';
import { commonCopy } from '@/i18n/common';
import { reportCopy } from '@/i18n/reports';

import type { PlacePicture } from './pictures';

const copy = reportCopy.printed;

export const citationOf = ({ series, number }: Exhibit): string => copy.exhibits[series](number);

const purposeOf = ({ attachment, citedBy }: Exhibit): Markup =>
  markup`<div class="quiet">${copy.belongsTo(captureCopy.kinds[attachment.kind], citedBy)}</div>`;

const headingOf = (exhibit: Exhibit): string =>
  commonCopy.fieldValue(citationOf(exhibit), exhibit.attachment.name);

function enclosureList(enclosures: readonly Exhibit[]): Markup {
  const entries = enclosures.map((each) => markup`<li>${headingOf(each)}${purposeOf(each)}</li>`);
  return markup`<section class="enclosures"><h2>${copy.enclosures}</h2><ul>${entries}</ul></section>`;
}

function appendixPage(exhibit: Exhibit, place: PlacePicture): Markup {
  const { attachment, citedBy } = exhibit;
  const itemNumber = citedBy[0]?.number ?? 0;
  const picture = place({ path: attachment.filePath, use: 'document', itemNumber });
  return markup`<section class="appendix"><h2>${headingOf(exhibit)}</h2>${purposeOf(exhibit)}${picture}</section>`;
}

/** What follows a claim's signature: the list of enclosures, then a page for each picture. */
export function exhibitPages(exhibits: readonly Exhibit[], place: PlacePicture): Markup {
  const enclosures = exhibits.filter(({ series }) => series === 'enclosure');
  const appended = exhibits.filter(({ series }) => series === 'appendix');
  return markup`${enclosures.length > 0 && enclosureList(enclosures)}${appended.map((each) => appendixPage(each, place))}`;
}
