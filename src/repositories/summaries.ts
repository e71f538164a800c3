import { PATH_SEPARATOR } from '@/core/locations';
import type { ItemSummary } from '@/core/model';
import type { Reader } from '@/db/types';

export interface SummaryRow extends ItemSummary {
  seq: number;
}

/** The rows that lists draw, in the order of `seqs`. */
export async function readSummaries(sql: Reader, seqs: readonly number[]): Promise<SummaryRow[]> {
  if (seqs.length === 0) return [];
  return sql.all<SummaryRow>(
    `SELECT i.seq, i.id, i.name, i.quantity, i.valueMinor, i.expiryDate, i.goneReason, i.lentTo,
       (SELECT thumbPath FROM photos WHERE itemSeq = i.seq AND sortOrder = 0) AS thumbPath,
       c.name AS categoryName, c.color AS categoryColor, c.icon AS categoryIcon,
       coalesce(parent.name || '${PATH_SEPARATOR}', '') || l.name AS locationPath
     FROM json_each(?) wanted
     CROSS JOIN items i ON i.seq = wanted.value
     LEFT JOIN categories c ON c.id = i.categoryId
     LEFT JOIN locations l ON l.id = i.locationId
     LEFT JOIN locations parent ON parent.id = l.parentId
     ORDER BY wanted.key`,
    [JSON.stringify(seqs)],
  );
}
