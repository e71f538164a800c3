import type { Manifest } from '@/core/backup/format';
import { Stopped, type JobControls } from '@/core/backup/progress';
import { instantAt } from '@/core/days';
import { PremiumNeeded, Refusal } from '@/core/refusal';
import { driveCopy } from '@/i18n/backup';
import { commonCopy } from '@/i18n/common';
import { describeError } from '@/i18n/problems';
import { UNUSED_DRIVE, writeDriveState, type DriveState } from '@/repositories/backup/driveState';
import { hasPremium } from '@/repositories/entitlement';
import { writeSettings } from '@/repositories/settings';
import { AccessEnded, type DriveBackup } from '@/services/drive/types';

import type { AppContext } from '../context';
import { withFiles } from '../files/release';
import { changeSettings } from '../settings';
import { requireGoingOn, startStep } from './meter';
import { withBackup } from './packing';
import { restoreFrom, type RestoreControls } from './restoring';
import { writeNewFile } from './staging';
import { weeklyRunOf } from './weeklyRun';

const NO_FAILURE = { failedAt: null, failure: null };

const note = ({ db }: AppContext, changes: Partial<DriveState>): Promise<void> =>
  db.write((sql) => writeDriveState(sql, changes));

/** Runs a job that needs Premium and the internet, and notes it if Google has ended the access. */
async function onDrive<T>(
  context: AppContext,
  controls: JobControls,
  job: () => Promise<T>,
): Promise<T> {
  const { db, clock, network } = context;
  if (!(await db.read((sql) => hasPremium(sql, clock.now())))) {
    throw new PremiumNeeded(driveCopy.locked);
  }
  if (!(await network.isOnline())) throw new Refusal(commonCopy.needsInternet);
  try {
    return await job();
  } catch (error) {
    if (error instanceof AccessEnded) await changeSettings(context, { driveConnected: false });
    // A request that was cut off by Stop fails in its own words.
    requireGoingOn(controls);
    throw error;
  }
}

export function connectDrive(context: AppContext): Promise<void> {
  return onDrive(context, {}, async () => {
    if (!(await context.drive.connect())) return;
    await context.db.write(async (sql) => {
      await writeSettings(sql, { driveConnected: true });
      // It may be another account, which has no backup yet.
      await writeDriveState(sql, { ...NO_FAILURE, uploadedAt: null, settledAt: null });
    });
  });
}

export async function disconnectDrive(context: AppContext): Promise<void> {
  weeklyRunOf(context)?.stop();
  await context.drive.disconnect();
  await context.db.write(async (sql) => {
    await writeSettings(sql, { driveConnected: false });
    await writeDriveState(sql, UNUSED_DRIVE);
  });
}

export function setWeeklyBackup(context: AppContext, weekly: boolean): Promise<void> {
  if (!weekly) weeklyRunOf(context)?.stop();
  return note(context, { weekly });
}

/** Newest first. */
export function listDriveBackups(context: AppContext): Promise<DriveBackup[]> {
  return onDrive(context, {}, () => context.drive.list());
}

async function packAndUpload(
  context: AppContext,
  controls: JobControls,
  skipUnchanged: boolean,
): Promise<Manifest | null> {
  const { drive, files, clock } = context;
  const now = (): string => instantAt(clock.now());
  try {
    const manifest = await onDrive(context, controls, () =>
      withBackup(context, controls, async ({ fingerprint, finish }) => {
        if (skipUnchanged && (await drive.list())[0]?.fingerprint === fingerprint) return null;
        const { path, name, manifest } = await finish();
        const file = await files.open(path);
        const advance = startStep(controls, 'uploading', file.size);
        const label = { name, fingerprint, items: manifest.counts.items };
        await drive.upload(file, label, { advance, signal: controls.signal }).finally(file.close);
        return manifest;
      }),
    );
    const upload = manifest && { uploadedAt: now() };
    await note(context, { ...NO_FAILURE, settledAt: upload?.uploadedAt ?? now(), ...upload });
    return manifest;
  } catch (error) {
    if (!(error instanceof Stopped || error instanceof PremiumNeeded)) {
      await note(context, { failedAt: now(), failure: describeError(error) });
    }
    throw error;
  }
}

const latestUpload = new WeakMap<AppContext, Promise<Manifest | null>>();

/**
 * Null if `skipUnchanged` is set and Drive's newest backup already holds this data. One that is
 * asked for during another waits for it, and never sends the same data again.
 */
export function backUpToDrive(
  context: AppContext,
  controls: JobControls = {},
  skipUnchanged = false,
): Promise<Manifest | null> {
  const earlier = latestUpload.get(context)?.catch(() => null) ?? Promise.resolve(null);
  const upload = earlier.then(
    async (sent) => (await packAndUpload(context, controls, skipUnchanged || !!sent)) ?? sent,
  );
  latestUpload.set(context, upload);
  return upload.finally(() => {
    if (latestUpload.get(context) === upload) latestUpload.delete(context);
  });
}

export function restoreFromDrive(
  context: AppContext,
  backup: DriveBackup,
  controls: RestoreControls,
): Promise<Manifest | null> {
  return withFiles(context, async (hold) => {
    const { path } = await onDrive(context, controls, () =>
      writeNewFile(hold, 'temporary', 'zip', (file) =>
        context.drive.download(backup, file, {
          advance: startStep(controls, 'downloading', backup.size),
          signal: controls.signal,
        }),
      ),
    );
    return restoreFrom(context, hold, path, controls);
  });
}
