import { dayFormatter } from '@/core/days';
import type { DeviceLocale, Item, Totals } from '@/core/model';
import { moneyFor } from '@/core/money';
import { markup, type Markup } from '@/core/reports/markup';
import {
  paperFor,
  photoPathsOf,
  type Claim,
  type ReportLine,
  type ReportRequest,
} from '@/core/reports/model';
import { commonCopy, count } from '@/i18n/common';
import { itemCopy } from '@/i18n/items';
import { showPropertyValue } from '@/i18n/propertyValues';
import { reportCopy } from '@/i18n/reports';
import type { QueryScope } from '@/repositories/query/scope';

import { printable } from '../printable';
import { pageStyle } from './pageStyle';

export interface ReportContent {
  scope: QueryScope;
  totals: Totals;
  lines: ReportLine[];
}

const copy = reportCopy.printed;
const { fields } = itemCopy;
const NO_AMOUNT = '–';

const note = (text: string | null | false): Markup | null =>
  text ? markup`<div class="quiet">${text}</div>` : null;

function claimant(claim: Claim): Markup {
  const facts = (Object.keys(reportCopy.claim) as (keyof Claim)[]).map(
    (key) =>
      markup`<div><dt>${reportCopy.claim[key]}</dt><dd dir="auto">${claim[key].trim()}</dd></div>`,
  );
  return markup`<dl>${facts}</dl>`;
}

export interface ReportPage {
  /** The paths of the photos, in the order and as often as they are shown. */
  shown: string[];
  /** What the document takes at most as UTF-8, apart from the photos' data. */
  bytes: number;
  /** `photos` holds base64 JPEGs by path; one that is absent prints as missing. */
  html: (photos: ReadonlyMap<string, string | null>) => string;
}

// No text can be mistaken for it, since text is escaped.
const PHOTO_PLACE: Markup = { source: '<photo>' };

function photoHtml(jpeg?: string | null): string {
  // Base64 has nothing to escape, and is most of the document.
  return jpeg
    ? `<img class="photo" alt="" src="data:image/jpeg;base64,${jpeg}">`
    : markup`<span class="photo quiet">${copy.photoMissing}</span>`.source;
}

/** The text comes first, since its size decides how large the photos can be. */
export function reportPage(
  request: ReportRequest,
  content: ReportContent,
  locale: DeviceLocale,
): ReportPage {
  const shown = content.lines.flatMap(({ item }) => photoPathsOf(item, request));
  const text = reportText(request, content, locale);
  const tagBytes = Math.max(photoHtml('=').length, photoHtml().length);
  return {
    shown,
    bytes: new TextEncoder().encode(text).length + shown.length * tagBytes,
    html(photos) {
      const tags = shown.map((path) => photoHtml(photos.get(path)));
      return text
        .split(PHOTO_PLACE.source)
        .map((piece, at) => piece + (tags[at] ?? ''))
        .join('');
    },
  };
}

function reportText(
  request: ReportRequest,
  { scope: { catalog, currency, today }, totals, lines }: ReportContent,
  locale: DeviceLocale,
): string {
  const isClaim = request.kind === 'claim';
  const { format } = moneyFor(currency, locale);
  const formatDay = dayFormatter(locale.tag);
  const amount = (minor: number | null): string => (minor === null ? NO_AMOUNT : format(minor));
  const paths = new Map<string | null, string>(
    [...catalog.category, ...catalog.location].map(({ id, path }) => [id, path]),
  );
  const properties = catalog.properties.filter(({ id }) => request.propertyIds.includes(id));

  function facts(item: Item): (Markup | null)[] {
    const fact = (label: string, value?: string | null): Markup | null =>
      note(value ? commonCopy.fieldValue(label, value) : null);
    return [
      fact(fields.brand, item.brand),
      fact(fields.category, paths.get(item.categoryId)),
      fact(fields.location, request.locations ? paths.get(item.locationId) : null),
      ...properties.map((property) => {
        const stored = item.properties[property.id];
        return fact(
          property.name,
          stored && showPropertyValue(property, stored, locale, formatDay),
        );
      }),
      ...item.attachments
        .filter(({ kind }) => kind === 'invoice')
        .map(({ name, extracted }) => {
          const parts = [name, extracted?.seller, extracted?.date && formatDay(extracted.date)];
          return fact(copy.invoice, parts.filter(Boolean).join(', '));
        }),
    ];
  }

  function row({ item, totalMinor }: ReportLine, index: number): Markup {
    const pictures = photoPathsOf(item, request).map(() => PHOTO_PLACE);
    const pictured = pictures.length > 0;
    const unvalued = item.currentValueMinor === null && item.purchasePriceMinor === null;
    return markup`<tbody><tr><td class="figure quiet">${count(index + 1)}</td>
<td class="item">${pictured && !isClaim && markup`<div class="cover">${pictures}</div>`}<b dir="auto">${item.name}</b>${facts(item)}</td>
<td class="figure">${amount(item.purchasePriceMinor)}${note(item.purchaseDate && formatDay(item.purchaseDate))}</td>
<td class="figure">${amount(item.currentValueMinor)}${note(item.valueSource === 'ai' && copy.estimate)}</td>
<td class="figure">${count(item.quantity)}</td>
<td class="figure"><b>${amount(unvalued ? null : totalMinor)}</b></td></tr>
${pictured && isClaim && markup`<tr><td></td><td colspan="5">${pictures}</td></tr>`}</tbody>`;
  }

  const { claim } = request;
  const title = reportCopy.kinds[request.kind];
  const figures = [copy.purchased, copy.value, copy.quantity, copy.lineTotal];
  const body = markup`<h1>${title}</h1>
<p class="quiet">${copy.created(formatDay(today))} · ${reportCopy.summary(totals.count, format(totals.totalMinor))}</p>
${isClaim && claimant({ ...claim, incidentDate: claim.incidentDate && formatDay(claim.incidentDate) })}
<table><thead><tr><th class="figure">${copy.number}</th><th>${copy.item}</th>${figures.map((name) => markup`<th class="figure">${name}</th>`)}</tr></thead>
${lines.map(row)}</table>
<footer><div class="total"><span>${copy.total(totals.count)}</span> <span>${format(totals.totalMinor)}</span></div>
${note(copy.basis(currency))}
${isClaim && markup`<div class="signing quiet"><div>${copy.signedAt}</div><div>${copy.signature}</div></div>`}
</footer>`;
  return printable(`${title} ${today}`, pageStyle(paperFor(locale.region)), body);
}
