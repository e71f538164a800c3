import type { AttachmentFile, Catalog, Day, DeviceLocale, Item } from '@/core/model';
import type { Exhibit } from '@/core/reports/exhibits';
import { markup, type Markup } from '@/core/reports/markup';
import type { ReportLine, ReportRequest } from '@/core/reports/model';
import { captureCopy } from '@/i18n/capture';
import { commonCopy, count } from '@/i18n/common';
import { itemCopy } from '@/i18n/items';
import { ownershipCopy } from '@/i18n/ownership';
import { showPropertyValue } from '@/i18n/propertyValues';
import { reportCopy } from '@/i18n/reports';

import { citationOf } from './exhibits';
import type { PlacePicture } from './pictures';

interface TableSetting {
  request: ReportRequest;
  catalog: Catalog;
  exhibits: ReadonlyMap<string, Exhibit>;
  locale: DeviceLocale;
  formatAmount: (minor: number) => string;
  formatDay: (day: Day) => string;
  place: PlacePicture;
}

/** Rows that share a page. Only notes may run on to the next. */
interface RowGroup {
  style: 'lead' | 'more' | 'notes' | 'ending';
  rows: Markup;
}

const copy = reportCopy.printed;
const { fields } = itemCopy;
const NO_AMOUNT = '–';
// From a space or a line's start, unless the script has no spaces.
const LAST_WORDS = /(^|\s).{1,200}$|.{1,40}$/u;

const note = (text: string | null | false): Markup | null =>
  text ? markup`<div class="quiet">${text}</div>` : null;

const fact = (label: string, value?: string | null | false): Markup | null =>
  note(value ? commonCopy.fieldValue(label, value) : null);

const wideRow = (content: Markup | null): Markup =>
  markup`<tr><td></td><td class="wide" colspan="5">${content}</td></tr>`;

function factsWriter(setting: TableSetting): (item: Item) => (Markup | null)[] {
  const { request, catalog, exhibits, locale, formatDay } = setting;
  const paths = new Map<string | null, string>(
    [...catalog.category, ...catalog.location].map(({ id, path }) => [id, path]),
  );
  const properties = catalog.properties.filter(({ id }) => request.propertyIds.includes(id));
  const dated = (words: (string | null | undefined)[], day?: Day | null): string =>
    [...words, day && formatDay(day)].filter(Boolean).join(', ');

  function reference({ kind, name, filePath, extracted }: AttachmentFile): Markup | null {
    const exhibit = exhibits.get(filePath);
    const described = dated([name, extracted?.seller], extracted?.date);
    const words = commonCopy.fieldValue(captureCopy.kinds[kind], described);
    if (!exhibit) return note(kind === 'invoice' && words);
    return markup`<div class="quiet">${words} <b class="citation">(${citationOf(exhibit)})</b></div>`;
  }

  return (item) => [
    note(item.goneReason && dated([ownershipCopy.reasons[item.goneReason]], item.goneOn)),
    fact(fields.brand, item.brand),
    fact(fields.category, paths.get(item.categoryId)),
    fact(fields.location, request.locations && paths.get(item.locationId)),
    ...properties.map((property) => {
      const stored = item.properties[property.id];
      return fact(property.name, stored && showPropertyValue(property, stored, locale, formatDay));
    }),
    fact(fields.barcode, request.barcodes && item.barcode),
    ...item.attachments.map(reference),
  ];
}

function coverOf(
  { photos: [first] }: Item,
  itemNumber: number,
  place: PlacePicture,
): Markup | null {
  if (!first) return null;
  return markup`<div class="cover">${place({ path: first.thumbPath, use: 'cover', itemNumber })}</div>`;
}

/** Two to a row. Each says whose it is, since a row may begin a page. */
function photoRows({ photos }: Item, itemNumber: number, place: PlacePicture): Markup[] {
  const figures = photos.map(
    ({ filePath: path }, at) =>
      markup`<figure>${place({ path, use: 'photo', itemNumber })}${note(copy.photoOf(itemNumber, at + 1, photos.length))}</figure>`,
  );
  return figures.flatMap((figure, at) =>
    at % 2 === 0 ? wideRow(markup`<div class="pair">${figure}${figures[at + 1]}</div>`) : [],
  );
}

/** The last item's notes keep their ending apart, for the total to stay with. */
function noteGroups(notes: string, isLastItem: boolean): RowGroup[] {
  const text = commonCopy.fieldValue(fields.notes, notes);
  const cut = isLastItem ? text.search(LAST_WORDS) : text.length;
  const parts = { notes: text.slice(0, cut), ending: text.slice(cut).trimStart() };
  return (['notes', 'ending'] as const)
    .filter((style) => parts[style])
    .map((style) => ({
      style,
      rows: wideRow(markup`<div class="quiet prose">${parts[style]}</div>`),
    }));
}

/** `closing` joins the last item's last rows, so that it is never alone on a page. */
export function itemTable(
  lines: readonly ReportLine[],
  closing: Markup,
  setting: TableSetting,
): Markup {
  const { request, formatAmount, formatDay, place } = setting;
  const isClaim = request.kind === 'claim';
  const factsOf = factsWriter(setting);
  const amount = (minor: number | null): string =>
    minor === null ? NO_AMOUNT : formatAmount(minor);

  function groupsOf({ item, totalMinor }: ReportLine, index: number): RowGroup[] {
    const number = index + 1;
    const [firstPhotos, ...more] = request.photos && isClaim ? photoRows(item, number, place) : [];
    const unvalued = item.currentValueMinor === null && item.purchasePriceMinor === null;
    const lead = markup`<tr><td class="figure quiet">${count(number)}</td>
<td class="item">${request.photos && !isClaim && coverOf(item, number, place)}<b dir="auto">${item.name}</b>${factsOf(item)}</td>
<td class="figure">${amount(item.purchasePriceMinor)}${note(item.purchaseDate && formatDay(item.purchaseDate))}</td>
<td class="figure">${amount(item.currentValueMinor)}${note(item.valueSource === 'ai' && copy.estimate)}</td>
<td class="figure">${count(item.quantity)}</td>
<td class="figure"><b>${amount(unvalued ? null : totalMinor)}</b></td></tr>${firstPhotos}`;
    const groups: RowGroup[] = [{ style: 'lead', rows: lead }];
    for (const rows of more) groups.push({ style: 'more', rows });
    if (!request.notes || !item.notes) return groups;
    return [...groups, ...noteGroups(item.notes, number === lines.length)];
  }

  const closingRow = markup`<tr class="closing"><td colspan="6">${closing}</td></tr>`;
  const bodies = lines
    .flatMap(groupsOf)
    .map(
      ({ style, rows }, at, all) =>
        markup`<tbody class="${style}">${rows}${at === all.length - 1 && closingRow}</tbody>`,
    );
  const figures = [copy.purchased, copy.value, copy.quantity, copy.lineTotal];
  return markup`<table><thead><tr><th class="figure">${copy.number}</th><th>${copy.item}</th>${figures.map((name) => markup`<th class="figure">${name}</th>`)}</tr></thead>
${bodies}</table>`;
}
