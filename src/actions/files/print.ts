import { paperFor } from '@/core/reports/model';

import type { AppContext } from '../context';
import { withFiles } from './release';
import { shareFile } from './share';

/** Shares a PDF of the document, or opens a browser's print dialog. False if `signal` stopped it. */
export function printDocument(
  context: AppContext,
  { title, html }: { title: string; html: string },
  signal?: AbortSignal,
): Promise<boolean> {
  return withFiles(context, async (hold) => {
    const uri = await context.printer.print(html, paperFor(context.locale.region));
    if (uri === null) return true;
    const path = await hold.adopt('temporary', 'pdf', uri);
    if (signal?.aborted) return false;
    await shareFile(context, { path, name: `${title}.pdf`, mime: 'application/pdf' });
    return true;
  });
}
