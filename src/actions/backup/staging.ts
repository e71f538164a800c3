import { strFromU8, strToU8 } from 'fflate';

import { filePathInBackup } from '@/core/backup/format';
import type { JobControls } from '@/core/backup/progress';
import type { FileHold, FileWriter, Lifetime } from '@/services/files/types';

import type { AppContext } from '../context';
import { checkData, type CheckedData, type CheckedPart } from './checking';
import { startStep } from './meter';
import type { OpenBackup } from './opening';
import { readEntry } from '@/formats/zip/reader';

/** A backup that is checked, current and unpacked, and that no row refers to yet. */
export interface StagedBackup extends CheckedData {
  /** The fresh path of each file, by its name in the backup. */
  paths: Map<string, string>;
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
): Promise<Map<string, string>> {
  const lost = new Set(manifest.missingFiles);
  // Looked up first, so that an absent one is refused before any is unpacked.
  const wanted = [...names].map((name) => ({
    name,
    packed: lost.has(name) ? null : entry(filePathInBackup(name)),
  }));
  const total = wanted.reduce((sum, { packed }) => sum + (packed?.size ?? 0), 0);
  const advance = startStep(controls, 'unpacking', total);
  const paths = new Map<string, string>();
  for (const { name, packed } of wanted) {
    const unpacked =
      packed &&
      (await writeNewFile(hold, 'stored', name.slice(name.lastIndexOf('.') + 1), ({ write }) =>
        readEntry(file, packed, (chunk) => write(chunk).then(() => advance(chunk.length))),
      ));
    // A lost file gets a name that nothing has, so that it cannot show another item's.
    paths.set(name, unpacked?.path ?? newId());
  }
  return paths;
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
  const paths = await unpackFiles(context, hold, backup, data.fileNames, controls);
  return { ...data, paths, eachPart };
}
