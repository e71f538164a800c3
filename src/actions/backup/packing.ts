import { strToU8 } from 'fflate';

import {
  BACKUP_LIMITS,
  filePathInBackup,
  FORMAT_NAME,
  MANIFEST_PATH,
  newestVersion,
  UPGRADES,
  type Manifest,
} from '@/core/backup/format';
import type { JobControls } from '@/core/backup/progress';
import { instantAt } from '@/core/days';
import { localTimeAt } from '@/core/reminders/localTime';
import {
  requireAtMost,
  requireFileFits,
  requireManifestFits,
  requireTotalFits,
} from '@/formats/backupRefusals';
import { CHUNK_BYTES, zipInto, type ZipWriter } from '@/formats/zip/writer';
import { backupCopy } from '@/i18n/backup';
import type { FileHold, FileReader, FileWriter } from '@/services/files/types';

import type { AppContext } from '../context';
import { withFiles } from '../files/release';
import { startStep, type Meter } from './meter';
import { atOneMoment, writeSnapshot, type Snapshot } from './snapshot';

export interface PackedBackup {
  /** A temporary file, which lasts as long as the job. */
  path: string;
  name: string;
  manifest: Manifest;
}

/** A backup whose data is written. Adding the files is the slow part, which a caller may skip. */
interface BegunBackup {
  fingerprint: string;
  finish: () => Promise<PackedBackup>;
}

/** Adds the file as an entry, and closes it. */
export async function packFile(
  zip: ZipWriter,
  entryPath: string,
  file: FileReader,
  advance: Meter,
): Promise<void> {
  await zip
    .add(entryPath, async (append) => {
      for (let at = 0; at < file.size; at += CHUNK_BYTES) {
        const chunk = await file.read(at, Math.min(CHUNK_BYTES, file.size - at));
        await append(chunk);
        await advance(chunk.length);
      }
    })
    .finally(file.close);
}

/** Gives the names of the files that are lost. Refuses what is past the limits before copying any. */
async function addFiles(
  { files }: AppContext,
  zip: ZipWriter,
  { fileNames, dataBytes }: Snapshot,
  controls: JobControls,
): Promise<string[]> {
  requireAtMost(backupCopy.refusals.files, fileNames.size, BACKUP_LIMITS.files);
  const present: string[] = [];
  const missing: string[] = [];
  let fileBytes = 0;
  const stillSizing = startStep(controls, 'packing', 1);
  for (const name of fileNames) {
    const size = await files.size(name);
    (size === null ? missing : present).push(name);
    requireFileFits(size ?? 0);
    fileBytes += size ?? 0;
    await stillSizing(0);
  }
  requireTotalFits(dataBytes + fileBytes);

  const advance = startStep(controls, 'packing', fileBytes);
  for (const name of present)
    await packFile(zip, filePathInBackup(name), await files.open(name), advance);
  return missing;
}

async function begin(
  context: AppContext,
  hold: FileHold,
  unclosed: Set<FileWriter>,
  controls: JobControls,
): Promise<BegunBackup> {
  hold.keepAllStored();
  const { file, zip, snapshot, at } = await atOneMoment(context.db, async (sql) => {
    const file = await hold.create('temporary', 'zip');
    unclosed.add(file);
    const zip = zipInto(file);
    return {
      file,
      zip,
      at: context.clock.now(),
      snapshot: await writeSnapshot(sql, zip, controls),
    };
  });
  async function finish(): Promise<PackedBackup> {
    const manifest: Manifest = {
      format: FORMAT_NAME,
      version: newestVersion(UPGRADES),
      createdAt: instantAt(at),
      counts: snapshot.counts,
      parts: snapshot.parts,
      missingFiles: await addFiles(context, zip, snapshot, controls),
    };
    const bytes = strToU8(JSON.stringify(manifest, null, 2));
    requireManifestFits(bytes.length);
    await zip.add(MANIFEST_PATH, (append) => append(bytes));
    await zip.end();
    unclosed.delete(file);
    await file.close();
    return { path: file.path, name: backupCopy.fileName(localTimeAt(at)), manifest };
  }
  return { fingerprint: snapshot.fingerprint, finish };
}

/** Begins a backup for `job` to finish and send on, and clears up however that ends. */
export function withBackup<T>(
  context: AppContext,
  controls: JobControls,
  job: (backup: BegunBackup) => Promise<T>,
): Promise<T> {
  return withFiles(context, async (hold) => {
    const unclosed = new Set<FileWriter>();
    try {
      return await job(await begin(context, hold, unclosed, controls));
    } finally {
      for (const file of unclosed) await file.close().catch(() => undefined);
    }
  });
}
