import { Refusal } from '@/core/refusal';
import type { Advance, Worksheet } from '@/core/spreadsheet/model';
import { importCopy } from '@/i18n/importing';
import type { FileReader } from '@/services/files/types';

import { LOCAL_SIGNATURE, u32, viewOf } from '../zip/directory';
import { readCsv } from './readCsv';
import { readXlsx } from './readXlsx';
import { requireWithin } from './rows';

/** Of an old .xls, and of an .xlsx with a password. */
const COMPOUND_SIGNATURE = 0xe011cfd0;

/** The sheets that hold anything. The content tells the format, whatever the file is called. */
export async function readWorksheets(file: FileReader, advance: Advance): Promise<Worksheet[]> {
  requireWithin('fileBytes', file.size);
  if (file.size < 4) throw new Refusal(importCopy.refusals.empty);
  const signature = u32(viewOf(await file.read(0, 4)), 0);
  if (signature === COMPOUND_SIGNATURE) throw new Refusal(importCopy.refusals.notATable);
  const read = signature === LOCAL_SIGNATURE ? readXlsx : readCsv;
  return (await read(file, advance)).filter(({ rows }) => rows.length > 0);
}
