import { strFromU8, strToU8 } from 'fflate';

import { filePathInBackup } from '@/core/backup/format';
import { lossesOf, type Loss } from '@/core/backup/losses';
import type { JobControls } from '@/core/backup/progress';
import { aFewAtOnce } from '@/core/concurrency';
import { requireFileFits } from '@/formats/backupRefusals';
import type { ZipEntry } from '@/formats/zip/directory';
import { readEntry } from '@/formats/zip/reader';
import type { FileHold, FileWriter, Lifetime } from '@/services/files/types';
import { FILES_AT_ONCE } from '@/services/pacing';

import type { AppContext } from '../context';
import { checkData, type CheckedData, type CheckedPart } from './checking';
import { startStep } from './meter';
import type { OpenBackup } from './opening';

interface UnpackedFiles {
  /** The fresh path of each file, by its name in the backup. */
  paths: Map<string, string>;
  /** The names of those that the backup should hold, but does not hold whole. */
  damaged: Set<string>;
}

/** A backup that is checked, current and unpacked, and that no row refers to yet. */
export interface StagedBackup extends CheckedData, UnpackedFiles {
  eachPart: (take: (part: CheckedPart) => Promise<void>) => Promise<void>;
}

/** Writes a new file of the hold, and closes it however `fill` ends. */
export async function writeNewFile<T>(
  hold: FileHold,
  lifetime: Lifetime,
  extension: string,
  fill: (file: FileWriter) => Promise<T>,
): Promise<{ path: string; result: T }> {
  const file = await hold.create(lifetime, extension);
  return { path: file.path, result: await fill(file).finally(file.close) };
}

async function unpackFiles(
  { newId }: AppContext,
  hold: FileHold,
  { file, manifest, entry }: OpenBackup,
  names: ReadonlySet<string>,
  controls: JobControls,
): Promise<UnpackedFiles> {
  const lost = new Set(manifest.missingFiles);
  const paths = new Map<string, string>();
  const damaged = new Set<string>();
  const wanted: { name: string; packed: ZipEntry }[] = [];
  for (const name of names) {
    const packed = entry(filePathInBackup(name));
    requireFileFits(packed?.size ?? 0);
    // A lost file gets a name that nothing has, so that it cannot show another item's.
    if (lost.has(name)) paths.set(name, newId());
    else if (packed) wanted.push({ name, packed });
    else damaged.add(name);
  }
  const total = wanted.reduce((sum, { packed }) => sum + packed.size, 0);
  const advance = startStep(controls, 'unpacking', total);
  await aFewAtOnce(wanted, FILES_AT_ONCE, async ({ name, packed }) => {
    const extension = name.slice(name.lastIndexOf('.') + 1);
    const { path, result: isIntact } = await writeNewFile(hold, 'stored', extension, ({ write }) =>
      readEntry(file, packed, (chunk) => write(chunk).then(() => advance(chunk.length))),
    );
    if (isIntact) paths.set(name, path);
    else damaged.add(name);
  });
  return { paths, damaged };
}

/** Touches nothing that the app uses. The hold removes it all unless rows come to name the files. */
export async function stageBackup(
  context: AppContext,
  hold: FileHold,
  backup: OpenBackup,
  controls: JobControls,
): Promise<StagedBackup> {
  const lengths: number[] = [];
  const { path, result: data } = await writeNewFile(hold, 'temporary', 'json', (spool) =>
    checkData(backup, controls, (part) => {
      const bytes = strToU8(JSON.stringify(part));
      lengths.push(bytes.length);
      return spool.write(bytes);
    }),
  );
  async function eachPart(take: (part: CheckedPart) => Promise<void>): Promise<void> {
    const spool = await context.files.open(path);
    try {
      let offset = 0;
      for (const length of lengths) {
        await take(JSON.parse(strFromU8(await spool.read(offset, length))) as CheckedPart);
        offset += length;
      }
    } finally {
      await spool.close();
    }
  }
  const files = await unpackFiles(context, hold, backup, data.fileNames, controls);
  return { ...data, ...files, eachPart };
}

export async function findLosses({ damaged, eachPart }: StagedBackup): Promise<Loss[]> {
  const losses: Loss[] = [];
  if (damaged.size === 0) return losses;
  await eachPart(async (part) => {
    if ('items' in part) losses.push(...lossesOf(part.items, damaged));
  });
  return losses;
}
