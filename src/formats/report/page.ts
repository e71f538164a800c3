import { dayFormatter } from '@/core/days';
import type { Day, DeviceLocale, Totals } from '@/core/model';
import { moneyFor } from '@/core/money';
import { exhibitsOf } from '@/core/reports/exhibits';
import { markup, type Markup } from '@/core/reports/markup';
import { paperFor, type Claim, type ReportLine, type ReportRequest } from '@/core/reports/model';
import { reportCopy } from '@/i18n/reports';
import type { QueryScope } from '@/repositories/query/scope';

import { printable } from '../printable';
import { exhibitPages } from './exhibits';
import { itemTable } from './itemTable';
import { pageStyle } from './pageStyle';
import { withPictures, type PicturedPage, type PlacePicture } from './pictures';

export interface ReportContent {
  scope: QueryScope;
  totals: Totals;
  lines: ReportLine[];
}

const copy = reportCopy.printed;

function claimDetails(claim: Claim, formatDay: (day: Day) => string): Markup {
  const shown = {
    ...claim,
    lossKind: claim.lossKind && reportCopy.lossKinds[claim.lossKind],
    incidentDate: claim.incidentDate && formatDay(claim.incidentDate),
  };
  const facts = (Object.keys(reportCopy.claim) as (keyof Claim)[]).map(
    (key) =>
      markup`<div><dt>${reportCopy.claim[key]}</dt><dd dir="auto">${shown[key].trim()}</dd></div>`,
  );
  return markup`<dl>${facts}</dl>`;
}

export function reportPage(
  request: ReportRequest,
  { scope: { catalog, currency, today }, totals, lines }: ReportContent,
  locale: DeviceLocale,
): PicturedPage & { title: string } {
  const isClaim = request.kind === 'claim';
  const formatAmount = moneyFor(currency, locale).format;
  const formatDay = dayFormatter(locale.tag);
  const exhibits = exhibitsOf(lines, request);
  const heading = copy.heading(reportCopy.kinds[request.kind], request.viewName);
  const title = `${heading} ${today}`;
  const total = formatAmount(totals.totalMinor);
  const closing = markup`<div class="total"><span>${copy.total(totals.count)}</span> <span>${total}</span></div>
<div class="quiet">${copy.basis(currency)}</div>
${isClaim && markup`<div class="signing quiet"><div>${copy.signedAt}</div><div>${copy.signature}</div></div>`}`;

  const body = (place: PlacePicture): Markup => markup`<h1>${heading}</h1>
<p class="quiet">${copy.created(formatDay(today))} · ${reportCopy.summary(totals.count, total)}</p>
${isClaim && claimDetails(request.claim, formatDay)}
${itemTable(lines, closing, { request, catalog, exhibits, locale, formatAmount, formatDay, place })}
${exhibitPages([...exhibits.values()], place)}`;
  const style = pageStyle(paperFor(locale.region));
  return { ...withPictures((place) => printable(title, style, body(place))), title };
}
