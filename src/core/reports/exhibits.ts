import type { AttachmentFile } from '../model';
import type { ReportLine, ReportRequest } from './model';

/** An attachment as a claim cites it. Pictures are appended, and PDFs go with it as enclosures. */
export interface Exhibit {
  series: 'appendix' | 'enclosure';
  /** From 1 in each series, so that neither has gaps. */
  number: number;
  attachment: AttachmentFile;
  /** The items that cite it, each with its number in the claim. */
  citedBy: { number: number; name: string }[];
}

/** By path, in the order in which they are first cited. Items that share a file share its number. */
export function exhibitsOf(
  lines: readonly ReportLine[],
  { kind, attachments: wanted }: ReportRequest,
): Map<string, Exhibit> {
  const exhibits = new Map<string, Exhibit>();
  if (kind !== 'claim' || !wanted) return exhibits;
  const counts = { appendix: 0, enclosure: 0 };
  lines.forEach(({ item }, index) => {
    for (const attachment of item.attachments) {
      const { filePath, mime } = attachment;
      if (!exhibits.has(filePath)) {
        const series = mime.startsWith('image/') ? 'appendix' : 'enclosure';
        counts[series] += 1;
        exhibits.set(filePath, { series, number: counts[series], attachment, citedBy: [] });
      }
      exhibits.get(filePath)?.citedBy.push({ number: index + 1, name: item.name });
    }
  });
  return exhibits;
}
