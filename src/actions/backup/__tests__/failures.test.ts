import { Stopped } from '@/core/backup/progress';
import { describeError } from '@/i18n/problems';
import { furnish } from '@/testing/backup/household';
import { backUp, contentsOf, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { openNodeDriver } from '@/testing/nodeDriver';
import { scratchPath } from '@/testing/standIns/files';

import { sweepFiles } from '../../files/release';
import { createLocalBackup } from '../local';

// A browser unpacks several files at once, so one may fail while others are under way.
jest.mock('@/services/pacing', () => jest.requireActual('@/services/pacing/index.web'));

let oldBackup;
let newBackup;
let oldData;
let newData;

beforeAll(async () => {
  const [old, next] = [await createTestContext(), await createTestContext({ premium: true })];
  const path = await old.files.put('jpg', 'the old photo');
  const photos = [{ filePath: path, thumbPath: path, width: 4, height: 3 }];
  await fill(old, [{ name: 'Old', category: 'Tools', warrantyEnd: '2030-01-01', photos }]);
  await furnish(next);
  [oldBackup, newBackup] = [await backUp(old), await backUp(next)];
  [oldData, newData] = [await contentsOf(old), await contentsOf(next)];
});

/** Calls `trip` before each call on the object, and on every object that those give. */
function tripwired(object, trip) {
  const wrap = (value) => (value?.close || value?.keepAllStored ? tripwired(value, trip) : value);
  return new Proxy(object, {
    get(target, name) {
      if (typeof target[name] !== 'function') return target[name];
      return (...args) => {
        // Holds live in memory, so they cannot fail.
        const failure = ['hold', 'end', 'unheld'].includes(name) ? null : trip();
        if (failure) return failure;
        const result = target[name](...args);
        return result?.then ? result.then(wrap) : wrap(result);
      };
    },
  });
}

describe.each(['fails', 'is killed'])('a restore that %s', (how) => {
  test('at any database or file call leaves the old data or the new, whole', async () => {
    const path = scratchPath('inventory.db');
    const connect = async () => {
      const driver = openNodeDriver(path);
      await driver.exec('PRAGMA synchronous = OFF');
      return driver;
    };
    const { files } = await createTestContext();
    const holds = jest.spyOn(files, 'hold').mock.results;
    const outcomes = new Set();
    for (let failAt = 1, reached = true; reached; failAt += 1) {
      const driver = await connect();
      let calls = -Infinity;
      let onKill;
      const killed = new Promise((resolve) => (onKill = resolve));
      function trip() {
        calls += 1;
        if (calls !== failAt) return null;
        if (how === 'fails') return Promise.reject(new Error('Injected'));
        onKill();
        return new Promise(() => undefined);
      }
      const context = {
        ...(await createTestContext({ driver: tripwired(driver, trip) })),
        files: tripwired(files, trip),
      };
      await restore(context, oldBackup);

      calls = 0;
      await Promise.race([restore(context, newBackup).catch(() => undefined), killed]);
      reached = calls >= failAt;
      await driver.close();
      holds.forEach(({ value }) => value.end());

      const relaunched = { ...(await createTestContext({ driver: await connect() })), files };
      await sweepFiles(relaunched);
      const data = await contentsOf(relaunched);
      const isNew = data.items.length === newData.items.length;
      expect(data).toEqual(isNew ? newData : oldData);
      expect(await files.list('stored')).toHaveLength(isNew ? 3 : 1);
      expect(await files.list('temporary')).toEqual([]);
      if (reached) outcomes.add(isNew ? 'new' : 'old');
      await relaunched.db.close();
    }
    expect([...outcomes]).toEqual(['old', 'new']);
  });
});

test('a full disk is named, and costs nothing', async () => {
  const context = await createTestContext();
  await restore(context, oldBackup);
  for (const job of [() => restore(context, newBackup), () => createLocalBackup(context)]) {
    context.files.freeBytes = 500;
    expect(await job().catch(describeError)).toMatch(/storage is full/);
    expect(await contentsOf(context)).toEqual(oldData);
    expect(await context.files.list('temporary')).toEqual([]);
  }
});

test.each(['checking', 'unpacking', 'switching'])('Stop while %s changes nothing', async (when) => {
  const context = await createTestContext();
  await restore(context, oldBackup);
  const stop = new AbortController();
  const onProgress = ({ step, share }) => step === when && share > 0 && stop.abort();
  await expect(restore(context, newBackup, { signal: stop.signal, onProgress })).rejects.toThrow(
    Stopped,
  );
  expect(await contentsOf(context)).toEqual(oldData);
  expect(await context.files.list('stored')).toHaveLength(1);
});
