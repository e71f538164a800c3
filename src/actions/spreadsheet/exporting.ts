import { strToU8 } from 'fflate';

import type { JobControls } from '@/core/backup/progress';
import { partsOfLength } from '@/core/parts';
import { Refusal } from '@/core/refusal';
import type { ReportSelection } from '@/core/reports/model';
import { csvWriter } from '@/formats/spreadsheet/writeCsv';
import { reportCopy } from '@/i18n/reports';
import { sheetExportCopy } from '@/i18n/spreadsheet';
import { readItems } from '@/repositories/items';
import { readScope } from '@/repositories/query/scope';
import { readSheetSeqs } from '@/repositories/spreadsheet';

import { startStep } from '../backup/meter';
import { writeNewFile } from '../backup/staging';
import type { AppContext } from '../context';
import { withFiles } from '../files/release';
import { shareFile } from '../files/share';

const ITEMS_PER_WRITE = 200;

/** Writes the items as CSV and opens the share sheet. */
export async function exportSpreadsheet(
  context: AppContext,
  selection: ReportSelection,
  controls: JobControls = {},
): Promise<void> {
  const { db, clock, locale } = context;
  await withFiles(context, async (hold) => {
    const { path, result: day } = await writeNewFile(hold, 'temporary', 'csv', (file) =>
      db.read(async (sql) => {
        const scope = await readScope(sql, clock.now());
        const seqs = await readSheetSeqs(sql, selection, scope);
        if (seqs.length === 0) throw new Refusal(reportCopy.nothing, 'selection');
        const advance = startStep(controls, 'packing', seqs.length);
        const { head, linesOf } = csvWriter(scope, locale);
        await file.write(strToU8(head));
        for (const part of partsOfLength(seqs, ITEMS_PER_WRITE)) {
          await file.write(strToU8(linesOf(await readItems(sql, part))));
          await advance(part.length);
        }
        return scope.today;
      }),
    );
    await shareFile(context, { path, name: sheetExportCopy.fileName(day), mime: 'text/csv' });
  });
}
