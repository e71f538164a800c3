import type { Totals } from '@/core/model';
import type { ReportLine, ReportSelection } from '@/core/reports/model';
import { fragment, JSON_LIST, listOf } from '@/db/statements';
import type { Reader } from '@/db/types';

import { readItems, seqsOf } from './items';
import { findAllSeqs, findTotals } from './query/finding';
import type { QueryScope } from './query/scope';
import { readTotals, TOTAL_MINOR } from './totals';

export function readSelectionTotals(
  sql: Reader,
  selection: ReportSelection,
  scope: QueryScope,
): Promise<Totals> {
  return 'ids' in selection
    ? readTotals(sql, fragment`i.id IN ${listOf(selection.ids)}`)
    : findTotals(sql, selection.query, scope);
}

export function readSelectionSeqs(
  sql: Reader,
  selection: ReportSelection,
  scope: QueryScope,
): Promise<number[]> {
  return 'ids' in selection
    ? seqsOf(sql, [...new Set(selection.ids)])
    : findAllSeqs(sql, selection.query, scope);
}

export async function readReportLines(
  sql: Reader,
  selection: ReportSelection,
  scope: QueryScope,
): Promise<ReportLine[]> {
  const seqs = await readSelectionSeqs(sql, selection, scope);
  const rows = await sql.all<{ id: string; totalMinor: number }>(
    `SELECT i.id, ${TOTAL_MINOR} AS totalMinor FROM items i WHERE i.seq IN ${JSON_LIST} GROUP BY i.seq`,
    [JSON.stringify(seqs)],
  );
  const totals = new Map(rows.map(({ id, totalMinor }) => [id, totalMinor]));
  return (await readItems(sql, seqs)).map((item) => ({
    item,
    totalMinor: totals.get(item.id) ?? 0,
  }));
}
