import { randomBytes } from 'node:crypto';

import { checkEntitlement } from '@/actions/premium';
import { Stopped } from '@/core/backup/progress';
import { PremiumNeeded } from '@/core/refusal';
import { readDriveState } from '@/repositories/backup/driveState';
import { readSettings } from '@/repositories/settings';
import { driveError, startDriveServer } from '@/testing/backup/driveServer';
import { contentsOf } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';

import { runDueBackup } from '../automatic';
import {
  backUpToDrive,
  connectDrive,
  disconnectDrive,
  listDriveBackups,
  restoreFromDrive,
  setWeeklyBackup,
} from '../drive';
import { onWeeklyRun, weeklyRunOf } from '../weeklyRun';

const DAY = 24 * 60 * 60 * 1000;
const approve = async () => true;
let server;
let context;

async function phone() {
  const made = { ...(await createTestContext({ premium: true })), drive: server.client() };
  await connectDrive(made);
  return made;
}

beforeEach(async () => {
  server = await startDriveServer();
  context = await phone();
});
afterEach(() => server.close());

const backups = () => server.files.filter(({ appProperties }) => appProperties.role === 'backup');
const state = () => context.db.read(readDriveState);
const isConnected = async () => (await context.db.read(readSettings)).driveConnected;
const fail = (on, ...answers) => server.faults.push(...answers.map((answer) => ({ on, answer })));

/** Three chunks' worth. */
async function addLargeItem() {
  const path = await context.files.put('jpg', randomBytes(2_300_000));
  const photos = [{ filePath: path, thumbPath: path, width: 4, height: 3 }];
  await fill(context, [{ name: 'Painting', photos }]);
}

async function expectRestorable() {
  const other = await phone();
  const listed = await listDriveBackups(other);
  expect(listed).toMatchObject([{ items: 1, size: backups()[0].content.length }]);
  await restoreFromDrive(other, listed[0], { approve });
  expect(await contentsOf(other)).toEqual(await contentsOf(context));
}

describe('the real client on a loopback Drive', () => {
  test.each([
    ['nothing goes wrong', () => undefined],
    ['Drive keeps only part of each chunk', () => (server.keepsPerChunk = 512 * 1024)],
    ['the connection drops after each chunk', () => fail(/^PUT/, ...Array(4).fill('drop'))],
    ['a chunk meets a 503', () => fail(/^PUT/, { status: 503 })],
    ['the session has expired', () => fail(/^PUT/, driveError(404, 'notFound'))],
    ['the access token has expired', () => server.accessTokens.clear()],
    ['the app has been restarted', () => (context.drive = server.client())],
    [
      'the download is interrupted',
      () => fail(/alt=media/, 'drop', driveError(403, 'rateLimitExceeded')),
    ],
  ])('one backup arrives and restores when %s', async (_, arrange) => {
    await addLargeItem();
    const token = server.keptToken;
    arrange();
    await backUpToDrive(context);
    expect(server.keptToken).toBe(token);
    await expectRestorable();
    expect(server.faults).toEqual([]);
    expect(await context.files.list('temporary')).toEqual([]);
  });

  test('backups share one folder, and list newest first over pages, without the trashed', async () => {
    for (let count = 1; count <= 6; count += 1) {
      await fill(context, [{ name: 'Cup' }]);
      await backUpToDrive(context);
    }
    backups()[1].trashed = true;
    expect((await listDriveBackups(context)).map(({ items }) => items)).toEqual([6, 5, 4, 3, 1]);
    expect(backups().map(({ parents }) => parents)).toEqual(Array(6).fill([server.files[0].id]));
    expect(server.requests.filter((line) => /^(DELETE|PATCH)/.test(line))).toEqual([]);
  });

  test('rate limits and server errors are waited out, ever longer, and then reported', async () => {
    const busy = [{ status: 429 }, driveError(403, 'userRateLimitExceeded'), { status: 500 }];
    fail(/^GET/, ...busy, ...busy);
    await expect(listDriveBackups(context)).rejects.toThrow(/isn’t answering/);
    expect(server.waits.map((wait) => Math.floor(wait / 1000))).toEqual([1, 2, 4, 8, 16]);
  });

  test('a full Drive is reported at once, until a backup succeeds', async () => {
    fail(/^PUT/, driveError(403, 'storageQuotaExceeded'));
    await expect(backUpToDrive(context)).rejects.toThrow(/Drive is full/);
    expect(server.waits).toEqual([]);
    expect(await state()).toMatchObject({
      failure: expect.stringMatching(/full/),
      uploadedAt: null,
    });
    await backUpToDrive(context);
    expect(await state()).toMatchObject({ failure: null, uploadedAt: expect.any(String) });
  });

  test('revoked access asks to connect again', async () => {
    server.accessTokens.clear();
    server.refreshTokens.clear();
    await expect(backUpToDrive(context)).rejects.toThrow(/Connect it again/);
    expect([await isConnected(), server.keptToken]).toEqual([false, null]);
    await connectDrive(context);
    expect(await listDriveBackups(context)).toEqual([]);
  });

  test('a token endpoint that is down does not end the connection', async () => {
    server.accessTokens.clear();
    fail(/token/, { status: 503 });
    expect(await listDriveBackups(context)).toEqual([]);
    expect(await isConnected()).toBe(true);
  });

  test('a sign-in without the Drive scope connects nothing', async () => {
    await disconnectDrive(context);
    server.grantedScope = 'openid';
    await expect(connectDrive(context)).rejects.toThrow(/not allowed/);
    expect([await isConnected(), server.keptToken]).toEqual([false, null]);
  });

  test('a backup that is gone or damaged in Drive changes nothing', async () => {
    await addLargeItem();
    await backUpToDrive(context);
    const [backup] = await listDriveBackups(context);
    const before = await contentsOf(context);
    backups()[0].content[1_000_000] ^= 1;
    const onlyWhole = { approve: async ({ losses }) => !losses };
    expect(await restoreFromDrive(context, backup, onlyWhole)).toBeNull();
    backups()[0].content[100] ^= 1;
    await expect(restoreFromDrive(context, backup, { approve })).rejects.toThrow(/damaged/);
    server.files.length = 0;
    await expect(restoreFromDrive(context, backup, { approve })).rejects.toThrow(/no longer/);
    expect(await contentsOf(context)).toEqual(before);
  });

  test('Stop during an upload leaves no backup, and is no failure', async () => {
    await addLargeItem();
    const stop = new AbortController();
    const onProgress = ({ step, share }) => step === 'uploading' && share > 0 && stop.abort();
    await expect(backUpToDrive(context, { signal: stop.signal, onProgress })).rejects.toThrow(
      Stopped,
    );
    expect([backups(), (await state()).failure]).toEqual([[], null]);
  });

  test('offline, or without Premium, nothing is sent', async () => {
    server.requests.length = 0;
    context.network.online = false;
    await expect(backUpToDrive(context)).rejects.toThrow('Needs internet');
    context.billing.lapse();
    await checkEntitlement(context);
    await expect(backUpToDrive(context)).rejects.toThrow(PremiumNeeded);
    expect(server.requests).toEqual([]);
  });

  test('a connection that never answers needs internet', async () => {
    fail(/^GET/, ...Array(6).fill('drop'));
    await expect(listDriveBackups(context)).rejects.toThrow('Needs internet');
  });
});

describe('the weekly backup', () => {
  async function after(days) {
    context.clock.advance(days * DAY);
    await runDueBackup(context);
    return backups().length;
  }

  test('runs when it is on and due, and skips an empty or unchanged inventory', async () => {
    await setWeeklyBackup(context, true);
    expect(await after(0)).toBe(0);
    await fill(context, [{ name: 'Cup' }]);
    await Promise.all([runDueBackup(context), runDueBackup(context)]);
    expect(await after(0)).toBe(1);
    expect(await after(7)).toBe(1);
    await fill(context, [{ name: 'Saucer' }]);
    expect(await after(6)).toBe(1);
    expect(await after(1)).toBe(2);
    await fill(context, [{ name: 'Spoon' }]);
    await setWeeklyBackup(context, false);
    expect(await after(7)).toBe(2);
  });

  test('makes unchanged data anew if the owner has trashed its backup', async () => {
    await setWeeklyBackup(context, true);
    await fill(context, [{ name: 'Cup' }]);
    await after(0);
    backups()[0].trashed = true;
    expect(await after(7)).toBe(2);
  });

  /** Runs a due backup, and `interrupt` once its upload has begun. */
  async function duringUpload(interrupt) {
    await setWeeklyBackup(context, true);
    await addLargeItem();
    let interruption;
    const stopListening = onWeeklyRun(() => {
      const { step, share } = weeklyRunOf(context)?.progress ?? {};
      if (step === 'uploading' && share > 0) interruption ??= Promise.resolve(interrupt());
    });
    expect(await runDueBackup(context).finally(stopListening)).toBeNull();
    expect(weeklyRunOf(context)).toBeNull();
    return interruption;
  }

  test('waits for an unmetered connection, which "Back up now" does not', async () => {
    await setWeeklyBackup(context, true);
    await fill(context, [{ name: 'Cup' }]);
    context.network.changeTo('metered');
    server.requests.length = 0;
    expect([await after(0), server.requests]).toEqual([0, []]);
    await backUpToDrive(context);
    expect(backups()).toHaveLength(1);
  });

  test('stops when the phone goes over to mobile data, and stays due', async () => {
    await duringUpload(() => context.network.changeTo('metered'));
    expect([backups(), (await state()).failure]).toEqual([[], null]);
    context.network.changeTo('unmetered');
    expect(await after(0)).toBe(1);
  });

  test.each([
    ['turned off', () => setWeeklyBackup(context, false)],
    ['disconnected', () => disconnectDrive(context)],
  ])('stops when it is %s', async (_, end) => {
    await duringUpload(end);
    expect([backups(), (await state()).failure]).toEqual([[], null]);
  });

  test('and "Back up now" beside it upload once, unless the data has changed', async () => {
    expect(await duringUpload(() => backUpToDrive(context))).toMatchObject({
      counts: { items: 1 },
    });
    expect(backups()).toHaveLength(1);
    context.clock.advance(7 * DAY);
    await duringUpload(() => fill(context, [{ name: 'Cup' }]).then(() => backUpToDrive(context)));
    expect((await listDriveBackups(context)).map(({ items }) => items)).toEqual([3, 2, 1]);
  });

  test('notes a failure without throwing, and stays due', async () => {
    await setWeeklyBackup(context, true);
    await fill(context, [{ name: 'Cup' }]);
    context.network.online = false;
    expect(await runDueBackup(context)).toBe('Needs internet');
    expect((await state()).failure).toBe('Needs internet');
    context.network.online = true;
    expect(await after(0)).toBe(1);
  });
});
