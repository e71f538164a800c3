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
import { aFewAtOnce } from '@/core/concurrency';
import { instantAt } from '@/core/days';
import { localTimeAt } from '@/core/reminders/localTime';
import {
  requireAtMost,
  requireFileFits,
  requireManifestFits,
  requireTotalFits,
} from '@/formats/backupRefusals';
import { zipInto, type ZipWriter } from '@/formats/zip/writer';
import { backupCopy } from '@/i18n/backup';
import type { FileHold, FileWriter } from '@/services/files/types';
import { FILES_AT_ONCE } from '@/services/pacing';

import type { AppContext } from '../context';
import { withFiles } from '../files/release';
import { eachReadAhead, packFile } from './fileEntries';
import { startStep } from './meter';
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

/** Gives the names of the files that are lost. Refuses what is past the limits before copying any. */
async function addFiles(
  { files }: AppContext,
  zip: ZipWriter,
  { fileNames, dataBytes }: Snapshot,
  controls: JobControls,
): Promise<string[]> {
  requireAtMost(backupCopy.refusals.files, fileNames.size, BACKUP_LIMITS.files);
  const missing = new Set<string>();
  let fileBytes = 0;
  const stillSizing = startStep(controls, 'packing', 1);
  await aFewAtOnce([...fileNames], FILES_AT_ONCE, async (name) => {
    const size = await files.size(name);
    if (size === null) missing.add(name);
    requireFileFits(size ?? 0);
    fileBytes += size ?? 0;
    await stillSizing(0);
  });
  requireTotalFits(dataBytes + fileBytes);

  const present = [...fileNames].filter((name) => !missing.has(name));
  const advance = startStep(controls, 'packing', fileBytes);
  await eachReadAhead(files, present, (name, file) =>
    packFile(zip, filePathInBackup(name), file, advance),
  );
  return [...missing];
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
