import { strToU8, zipSync } from 'fflate';
import readWorkbook, { readSheet, type Row } from 'read-excel-file/universal';

import { Stopped } from '@/core/backup/progress';
import { LIMITS } from '@/core/limits';
import type { Advance, Cell, SheetRow, Worksheet } from '@/core/spreadsheet/model';
import { importCopy } from '@/i18n/importing';
import type { FileReader } from '@/services/files/types';

import { readDirectory, type ZipEntry } from '../zip/directory';
import { readEntry } from '../zip/reader';
import { joinChunks, type Append } from '../zip/writer';
import { requireWithin, rowCollector, SheetRefusal } from './rows';

// read-excel-file unpacks a large sheet in a worker, which Hermes lacks, whatever its size. It then
// parses it in one go and fills every gap between its cells. So the file is unpacked here, and the
// library is given small uncompressed workbooks, each with the next rows of one sheet.

const SHEET = /^xl\/worksheets\/[^/]+\.xml$/;
const SHARED_TEXTS = /^xl\/sharedStrings[^/]*\.xml$/i;
const FRAME = /^xl\/(?:workbook\.xml|_rels\/workbook\.xml\.rels|styles[^/]*\.xml)$/;
const PIECE_LENGTH = 48_000;
const TAG_PREFIX = /<(\/?)\w+:/g;
const SHARED_CELL = / t=["']s["']([^<>]{0,200})>\s*<v>(\d+)<\/v>/g;
const ADDRESS = /(<c\b[^<>]{0,200}? r=["'])([A-Z]+)(\d+)(?=([^<>]{0,200}))/g;

const { refusals } = importCopy;

type Parts = Record<string, Uint8Array>;

const sheetOf = (rows: string): Uint8Array =>
  strToU8(`<worksheet><sheetData>${rows}</sheetData></worksheet>`);
const workbookOf = (parts: Parts): ArrayBuffer => zipSync(parts, { level: 0 }).buffer;
const columnNumber = (letters: string): number =>
  [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0);

async function unpack(file: FileReader, entry: ZipEntry, append: Append): Promise<void> {
  if (!(await readEntry(file, entry, append))) throw new SheetRefusal(refusals.damaged);
}

/** Gives what each element of this `tag` holds. */
async function eachElement(
  file: FileReader,
  entry: ZipEntry,
  tag: string,
  take: (elements: string[], packedBytes: number) => Promise<void>,
): Promise<void> {
  const decoder = new TextDecoder();
  const opening = new RegExp(`<${tag}\\b[^<>]*>`);
  const empty = new RegExp(`<${tag}\\b[^<>]*/>`, 'g');
  let rest = '';
  await unpack(file, entry, (chunk) => {
    const xml = rest + decoder.decode(chunk, { stream: true });
    const elements = xml.replace(TAG_PREFIX, '<$1').replace(empty, `</${tag}>`).split(`</${tag}>`);
    const last = elements.pop() ?? '';
    rest = last.slice(opening.exec(last)?.index ?? last.lastIndexOf('<'));
    requireWithin('rowLength', rest.length);
    const contents = elements.map((element) => element.split(opening)[1] ?? '');
    return take(contents, (chunk.length * entry.packedSize) / entry.size);
  });
}

/** A row as number `place` of a piece: with its shared texts written out, and errors as text. */
function standAlone(
  xml: string,
  place: number,
  texts: readonly string[],
): { number: number; xml: string } {
  let number = 0;
  let length = 0;
  const cells = xml
    .replace(ADDRESS, (_, start: string, column: string, row: string, rest: string) => {
      if (column.length > 2 && !rest.endsWith('/')) requireWithin('columns', columnNumber(column));
      number = Number(row);
      return start + column + place;
    })
    .replace(SHARED_CELL, (_, attributes: string, index: string) => {
      const text = texts[Number(index)];
      if (text === undefined) throw new SheetRefusal(refusals.damaged);
      requireWithin('rowLength', (length += text.length));
      return ` t="inlineStr"${attributes}><is>${text}</is>`;
    })
    .replaceAll(' t="e"', ' t="str"');
  return { number, xml: `<row r="${place}">${cells}</row>` };
}

function cellOf(value: Row[number]): Cell {
  if (value instanceof Date) return value.toISOString().slice(0, 10);
  // A spreadsheet shows 15 digits, and what follows them is the noise of its arithmetic.
  if (typeof value === 'number') return Number(value.toPrecision(LIMITS.numberDigits));
  return String(value ?? '');
}

/** The library reads each sheet's name, from a workbook in which a sheet holds just its own path. */
async function namesByPath(frame: Parts, sheets: readonly ZipEntry[]): Promise<[string, string][]> {
  const parts = { ...frame };
  for (const { path } of sheets) {
    parts[path] = sheetOf(`<row><c r="A1" t="str"><v>${path}</v></c></row>`);
  }
  const named = await readWorkbook(workbookOf(parts));
  // A chart has no data.
  return named.map(({ sheet, data }) => [String(data?.[0]?.[0]), sheet]);
}

async function readSheets(file: FileReader, advance: Advance): Promise<Worksheet[]> {
  const directory = await readDirectory(file);
  const entries = (pattern: RegExp): ZipEntry[] =>
    [...directory.values()].filter(({ path }) => pattern.test(path));
  const sizeOf = (pattern: RegExp): number =>
    entries(pattern).reduce((sum, { size }) => sum + size, 0);
  if (entries(SHEET).length === 0) throw new SheetRefusal(refusals.notATable);
  requireWithin('unpackedBytes', sizeOf(SHEET) + sizeOf(SHARED_TEXTS) + sizeOf(FRAME));
  requireWithin('styleBytes', sizeOf(FRAME));

  const frame: Parts = {};
  for (const entry of entries(FRAME)) {
    const chunks: Uint8Array[] = [];
    await unpack(file, entry, async (chunk) => void chunks.push(chunk));
    frame[entry.path] = joinChunks(chunks);
  }
  const texts: string[] = [];
  for (const entry of entries(SHARED_TEXTS)) {
    await eachElement(file, entry, 'si', (elements, packedBytes) => {
      for (const element of elements) texts.push(element);
      requireWithin('cells', texts.length);
      return advance(packedBytes);
    });
  }

  const addRow = rowCollector();
  // The styles are read again with each piece, and must not outweigh it.
  const pieceLength = Math.max(PIECE_LENGTH, sizeOf(FRAME));
  let written = 0;
  async function readRows(entry: ZipEntry, name: string): Promise<SheetRow[]> {
    const rows: SheetRow[] = [];
    const numbers: number[] = [];
    let piece = '';
    async function readPiece(): Promise<void> {
      requireWithin('unpackedBytes', (written += piece.length));
      await advance(0);
      const data = await readSheet(workbookOf({ ...frame, [entry.path]: sheetOf(piece) }), name);
      numbers.splice(0).forEach((number, at) => addRow(rows, number, data[at]?.map(cellOf) ?? []));
      piece = '';
    }
    await eachElement(file, entry, 'row', async (elements, packedBytes) => {
      for (const element of elements.filter((each) => /<(?:v|is)\b/.test(each))) {
        const { number, xml } = standAlone(element, numbers.length + 1, texts);
        numbers.push(number);
        piece += xml;
        if (piece.length >= pieceLength) await readPiece();
      }
      await advance(packedBytes);
    });
    await readPiece();
    return rows;
  }

  const sheets: Worksheet[] = [];
  for (const [path, name] of await namesByPath(frame, entries(SHEET))) {
    const entry = directory.get(path);
    if (entry) sheets.push({ name, rows: await readRows(entry, name) });
  }
  return sheets;
}

export function readXlsx(file: FileReader, advance: Advance): Promise<Worksheet[]> {
  return readSheets(file, advance).catch((error: unknown) => {
    const isWorded = error instanceof SheetRefusal || error instanceof Stopped;
    throw isWorded ? error : new SheetRefusal(refusals.damaged);
  });
}
