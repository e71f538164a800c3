import { dayAt, parseDay } from '@/core/days';
import { Refusal } from '@/core/refusal';
import {
  BLANK_CLAIM,
  MOST_REPORT_BYTES,
  MOST_REPORT_ITEMS,
  type Claim,
  type ReportRequest,
} from '@/core/reports/model';
import { reportPage, type ReportContent } from '@/formats/report/page';
import { reportCopy as copy } from '@/i18n/reports';
import { readScope } from '@/repositories/query/scope';
import { readReportLines, readSelectionTotals } from '@/repositories/reports';

import type { AppContext } from '../context';
import { printDocument } from '../files/print';
import { withFiles } from '../files/release';
import { requireValid } from '../validation';
import { inlinePictures, type ReportControls } from './pictures';

function checkedClaim({ clock }: AppContext, { kind, claim }: ReportRequest): Claim {
  if (kind !== 'claim') return BLANK_CLAIM;
  if (claim.incidentDate === '') return claim;
  const incidentDate = requireValid(parseDay(claim.incidentDate), 'incidentDate');
  if (incidentDate > dayAt(clock.now())) throw new Refusal(copy.futureIncident, 'incidentDate');
  return { ...claim, incidentDate };
}

/** One job, so that the lines and their total are of the same moment. */
function readContent(
  { db, clock }: AppContext,
  { selection }: ReportRequest,
): Promise<ReportContent> {
  return db.read(async (sql) => {
    const scope = await readScope(sql, clock.now());
    const totals = await readSelectionTotals(sql, selection, scope);
    if (totals.count === 0) throw new Refusal(copy.nothing, 'selection');
    if (totals.count > MOST_REPORT_ITEMS) {
      throw new Refusal(copy.tooManyItems(totals.count, MOST_REPORT_ITEMS), 'selection');
    }
    return { scope, totals, lines: await readReportLines(sql, selection, scope) };
  });
}

/** Makes the PDF and opens the share sheet. Resolves to null if it was stopped by `signal`. */
export async function exportReport(
  context: AppContext,
  typed: ReportRequest,
  controls: ReportControls = {},
): Promise<{ missingPhotos: number } | null> {
  const request = { ...typed, claim: checkedClaim(context, typed) };
  const content = await readContent(context, request);
  const { locale } = context;
  const { kind } = request;
  const { signal } = controls;
  const { title, pictures, bytes, html } = reportPage(request, content, locale);

  return withFiles(context, async (hold) => {
    hold.keep(pictures.map(({ path }) => path));
    const room = MOST_REPORT_BYTES - bytes;
    const jpegs = await inlinePictures(context, { pictures, kind, room }, controls);
    if (signal?.aborted) return null;
    if (!(await printDocument(context, { title, html: html(jpegs) }, signal))) return null;
    return { missingPhotos: [...jpegs.values()].filter((jpeg) => !jpeg).length };
  });
}
