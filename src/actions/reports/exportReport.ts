import { dayAt, parseDay } from '@/core/days';
import { Refusal } from '@/core/refusal';
import {
  BLANK_CLAIM,
  MOST_REPORT_ITEMS,
  paperFor,
  photoPathsOf,
  REPORT_PHOTOS,
  type Claim,
  type ReportRequest,
} from '@/core/reports/model';
import { reportCopy as copy } from '@/i18n/reports';
import { readScope } from '@/repositories/query/scope';
import { readReportLines, readSelectionTotals } from '@/repositories/reports';

import type { AppContext } from '../context';
import { readImageBase64 } from '../files/images';
import { withFiles } from '../files/release';
import { shareFile } from '../files/share';
import { requireValid } from '../validation';
import { reportHtml, type ReportContent } from '@/formats/report/page';

// Decoding runs off the JavaScript thread, and a decoded photo takes about 6 MB.
const PHOTOS_AT_ONCE = 6;

export interface PhotoProgress {
  done: number;
  all: number;
}

interface ReportControls {
  onProgress?: (progress: PhotoProgress) => void;
  signal?: AbortSignal;
}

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

function nullIfRefused(error: unknown): null {
  if (error instanceof Refusal) return null;
  throw error;
}

/** Makes the PDF and opens the share sheet. Resolves to null if it was stopped by `signal`. */
export async function exportReport(
  context: AppContext,
  typed: ReportRequest,
  { onProgress, signal }: ReportControls = {},
): Promise<{ missingPhotos: number } | null> {
  const request = { ...typed, claim: checkedClaim(context, typed) };
  const content = await readContent(context, request);
  const { most, longEdge } = REPORT_PHOTOS[request.kind];
  const shown = content.lines.flatMap(({ item }) => photoPathsOf(item, request));
  if (shown.length > most) throw new Refusal(copy.tooManyPhotos(shown.length, most), 'selection');
  const paths = [...new Set(shown)];

  return withFiles(context, async (hold) => {
    hold.keep(paths);
    const photos = new Map<string, string>();
    async function inline(path: string): Promise<void> {
      const image = await readImageBase64(context, path, longEdge).catch(nullIfRefused);
      if (image) photos.set(path, image.base64);
    }
    for (let done = 0; done < paths.length && !signal?.aborted; done += PHOTOS_AT_ONCE) {
      onProgress?.({ done, all: paths.length });
      await Promise.all(paths.slice(done, done + PHOTOS_AT_ONCE).map(inline));
    }
    if (signal?.aborted) return null;
    onProgress?.({ done: paths.length, all: paths.length });

    const { locale, printer } = context;
    const html = reportHtml(request, content, photos, locale);
    const uri = await printer.print(html, paperFor(locale.region));
    if (uri !== null) {
      const path = await hold.adopt('temporary', 'pdf', uri);
      if (signal?.aborted) return null;
      const name = `${copy.kinds[request.kind]} ${content.scope.today}.pdf`;
      await shareFile(context, { path, name, mime: 'application/pdf' });
    }
    return { missingPhotos: paths.length - photos.size };
  });
}
