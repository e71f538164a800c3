import { strToU8, zipSync } from 'fflate';

/** `xml` is a cell's attributes and content as they stand in the file. */
type TestCell = string | number | Date | null | { xml: string };

const RELATION = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const STYLES = '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/></cellXfs></styleSheet>';
const DAYS_BEFORE_1970 = 25_569;

const letters = (index: number): string =>
  (index < 26 ? '' : letters(Math.floor(index / 26) - 1)) + String.fromCharCode(65 + (index % 26));

/** An .xlsx laid out as Excel does it: deflated, with shared texts, and days as styled numbers. */
export function xlsxOf(sheets: Record<string, TestCell[][]>): Uint8Array {
  const texts = new Map<string, number>();
  function content(cell: NonNullable<TestCell>): string {
    if (cell instanceof Date) return `s="1"><v>${cell.getTime() / 864e5 + DAYS_BEFORE_1970}</v>`;
    if (typeof cell === 'number') return `s="0"><v>${cell}</v>`;
    if (typeof cell === 'object') return cell.xml;
    if (!texts.has(cell)) texts.set(cell, texts.size);
    return `t="s"><v>${texts.get(cell)}</v>`;
  }
  const rowOf = (cells: TestCell[], at: number): string =>
    `<row r="${at + 1}">${cells
      .map((cell, column) =>
        cell === null || cell === ''
          ? ''
          : `<c r="${letters(column)}${at + 1}" ${content(cell)}</c>`,
      )
      .join('')}</row>`;
  const relation = (id: string, type: string, target: string): string =>
    `<Relationship Id="${id}" Type="${RELATION}/${type}" Target="${target}.xml"/>`;

  const names = Object.keys(sheets);
  const parts = Object.values(sheets).map((rows, at) => [
    `xl/worksheets/sheet${at}.xml`,
    `<worksheet><sheetData>${rows.map(rowOf).join('')}</sheetData></worksheet>`,
  ]);
  const shared = [...texts.keys()].map(
    (text) => `<si><t>${text.replaceAll('&', '&amp;').replaceAll('<', '&lt;')}</t></si>`,
  );
  const listed = names.map(
    (name, at) => `<sheet name="${name}" sheetId="${at + 1}" r:id="s${at}"/>`,
  );
  const relations = [
    ...names.map((_, at) => relation(`s${at}`, 'worksheet', `worksheets/sheet${at}`)),
    ...['styles', 'sharedStrings'].map((part) => relation(part, part, part)),
  ];
  parts.push(
    [
      'xl/workbook.xml',
      `<workbook xmlns:r="${RELATION}"><sheets>${listed.join('')}</sheets></workbook>`,
    ],
    ['xl/_rels/workbook.xml.rels', `<Relationships>${relations.join('')}</Relationships>`],
    ['xl/sharedStrings.xml', `<sst>${shared.join('')}</sst>`],
    ['xl/styles.xml', STYLES],
  );
  return zipSync(Object.fromEntries(parts.map(([path, xml = '']) => [path, strToU8(xml)])));
}
