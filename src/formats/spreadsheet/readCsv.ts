import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { detect } from 'chardet';
import Papa from 'papaparse';

import { Refusal } from '@/core/refusal';
import type { Advance, SheetRow, Worksheet } from '@/core/spreadsheet/model';
import { importCopy } from '@/i18n/importing';
import type { FileReader } from '@/services/files/types';

import { joinChunks } from '../zip/writer';
import { countKnownHeadings } from './headings';
import { requireWithin, rowCollector } from './rows';
import { HEADING_SEARCH_ROWS } from './table';

const PIECE_BYTES = 64 * 1024;
// Without a JIT, chardet takes about 16 ms for each kilobyte.
const SAMPLE_BYTES = 512;
const LAST_ASCII = 0x7f;
const SEPARATORS = [',', ';', '\t', '|'];
const LINE_END = /\r\n|\r(?!$)/g;
const BINARY = /^%PDF|(?:[\0-\x08][^\0-\x08]{0,40}){10}/;

/**
 * Encodings differ only beyond ASCII, so the sample is taken from where that begins, and ends
 * between two letters. It is repeated, since chardet gives little weight to a few accents.
 */
async function sampleOf(file: FileReader, advance: Advance): Promise<Uint8Array> {
  for (let offset = 0; offset < file.size; offset += PIECE_BYTES) {
    const at = (await file.read(offset, PIECE_BYTES)).findIndex((byte) => byte > LAST_ASCII);
    if (at >= 0) {
      const bytes = await file.read(offset + at - (at % (SAMPLE_BYTES / 2)), 4 * SAMPLE_BYTES);
      const end = bytes.findIndex((byte, index) => index >= SAMPLE_BYTES && byte <= LAST_ASCII);
      const sample = end < 0 ? bytes : bytes.subarray(0, end);
      return joinChunks([sample, sample, sample, sample]);
    }
    await advance(0);
  }
  return file.read(0, SAMPLE_BYTES);
}

function encodingOf(sample: Uint8Array): string {
  const encoding = normalizeEncoding(detect(sample) ?? '');
  if (!encoding || encoding === 'replacement') throw new Refusal(importCopy.refusals.notATable);
  return encoding;
}

/** The separator whose parse has the most known headings, or else the most rows that it splits. */
function separatorOf(start: string): { delimiter: string; isSpaced: boolean } {
  const parses = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(start, { delimiter, preview: HEADING_SEARCH_ROWS });
    const split = data.filter((cells) => cells.length > 1);
    const scores = split.map(countKnownHeadings);
    const known = Math.max(0, ...scores);
    const [, ...later] = split[scores.indexOf(known)] ?? [];
    const isSpaced = later.length > 0 && later.every((cell) => cell.startsWith(' '));
    return { delimiter, isSpaced, known: known > 1 ? known : 0, rows: split.length };
  });
  return parses.reduce((best, next) =>
    (next.known - best.known || next.rows - best.rows) > 0 ? next : best,
  );
}

interface Line {
  cells: string[];
  end: number;
  /** A stray quotation mark has swallowed the rows after it. */
  isRunaway: boolean;
}

function linesOf(text: string, delimiter: string): Line[] {
  const lines: Line[] = [];
  Papa.parse<string[]>(text, {
    delimiter,
    newline: '\n',
    step({ data: cells, errors, meta }) {
      const isRunaway = errors.length > 0 && cells.some((cell) => cell.includes('\n'));
      lines.push({ cells, end: meta.cursor, isRunaway });
    },
  });
  return lines;
}

/** Reads text with any separator, encoding and line ends, a piece at a time. */
export async function readCsv(file: FileReader, advance: Advance): Promise<Worksheet[]> {
  const decoder = new TextDecoder(encodingOf(await sampleOf(file, advance)));
  const addRow = rowCollector();
  const rows: SheetRow[] = [];
  let separator: ReturnType<typeof separatorOf> | undefined;
  let number = 0;
  let text = '';
  for (let offset = 0; offset < file.size; offset += PIECE_BYTES) {
    const stream = offset + PIECE_BYTES < file.size;
    const bytes = await file.read(offset, PIECE_BYTES);
    await advance(bytes.length);
    text += decoder.decode(bytes, { stream }).replaceAll('\ufeff', '') + (stream ? '' : '\n');
    text = text.replace(LINE_END, '\n');
    if (offset === 0 && BINARY.test(text)) throw new Refusal(importCopy.refusals.notATable);
    const { delimiter, isSpaced } = (separator ??= separatorOf(text));
    if (isSpaced) text = text.replaceAll(`${delimiter} "`, `${delimiter}"`);

    // The last line may go on in the next piece.
    const lines = linesOf(text, delimiter).slice(0, -1);
    for (const { cells, isRunaway } of lines) {
      number += 1;
      if (isRunaway) throw new Refusal(importCopy.refusals.openQuote(number));
      addRow(rows, number, cells);
    }
    text = text.slice(lines.at(-1)?.end ?? 0);
    requireWithin('rowLength', text.length);
  }
  if (text !== '') throw new Refusal(importCopy.refusals.openQuote(number + 1));
  return [{ name: '', rows }];
}
