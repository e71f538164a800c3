import * as fs from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';
import { strFromU8, unzipSync } from 'fflate';

import { BLANK_ITEM } from '@/core/item';
import { sortByName } from '@/core/sortKey';
import { DamagedDatabaseError } from '@/db/damage';
import { listSetAside } from '@/repositories/setAside';
import { DRILL, furnish } from '@/testing/backup/household';
import { backUp, contentsOf, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { cutInHalf, emptied, overwriting, withoutHeader } from '@/testing/damage';
import { itemsFor } from '@/testing/inventory';
import { openNodeDriver } from '@/testing/nodeDriver';
import { scratchFile, scratchPath } from '@/testing/standIns/files';

import { sweepFiles } from '../../files/release';
import { addItem } from '../../items';
import { buyPremium } from '../../premium';
import { updateSearchIndex } from '../../search';
import { INVENTORY, openInventory } from '../opening';
import { isDamagedCopy, repairInventory, restoreToNewFile, startEmpty } from '../replacing';
import { saveSetAside } from '../savingSetAside';
import { deleteSetAside } from '../setAside';

const YES = { approve: async () => true };

const deviceStateOf = ({ db }) =>
  db.read((sql) =>
    sql.all('SELECT deviceId, premium, paymentRef, weekly FROM settings, entitlement, drive_state'),
  );

/** A closed app with a furnished inventory on disk. */
async function installed() {
  const folder = scratchPath('');
  const at = (name) => join(folder, name);
  const app = {
    ...(await createTestContext()),
    databaseFiles: {
      open: async (name) => openNodeDriver(at(name)),
      uri: async (name) => (fs.existsSync(at(name)) ? at(name) : null),
      remove: async (name) => fs.rmSync(at(name), { force: true }),
    },
  };
  const onDamage = jest.fn();
  const launch = () => openInventory(app, onDamage);
  const context = await launch();
  await buyPremium(context);
  await furnish(context);
  await context.db.write((sql) => sql.run('INSERT INTO drive_state (id, weekly) VALUES (1, 1)'));
  const before = {
    backup: await backUp(context),
    contents: await contentsOf(context),
    device: await deviceStateOf(context),
    files: (await app.files.list('stored')).sort(),
  };
  await context.db.close();

  const path = at(INVENTORY);
  function damage(how) {
    fs.writeFileSync(path, how(fs.readFileSync(path)));
    return fs.readFileSync(path);
  }
  return { app, launch, onDamage, before, damage, path, folder };
}

async function expectKept(context, files, damaged) {
  await sweepFiles(context);
  const paths = await context.db.read(listSetAside);
  expect(paths.filter((path) => !isDamagedCopy(path))).toEqual(files);
  expect(await context.files.list('stored')).toEqual(expect.arrayContaining(paths));
  const copy = await context.files.bytes(paths.find((path) => path.endsWith('.db')));
  expect(copy.equals(damaged)).toBe(true);
}

test('each launch sorts in the phone’s language, not only the first', async () => {
  const { app, launch } = await installed();
  app.locale = { ...app.locale, tag: 'sv-SE' };
  await launch();
  expect(sortByName(['Åsna', 'Zebra'], String)).toEqual(['Zebra', 'Åsna']);
});

describe('a lost database', () => {
  test.each([
    ['removed', ({ path }) => fs.rmSync(path)],
    ['emptied', ({ damage }) => damage(emptied)],
  ])('%s: its files outlast sweeps, launches and a restore', async (_, lose) => {
    const phone = await installed();
    lose(phone);
    await (await phone.launch()).db.close();
    const context = await phone.launch();
    await context.files.put('jpg', 'a later stray');
    await sweepFiles(context);
    expect((await context.files.list('stored')).sort()).toEqual(phone.before.files);

    await restore(context, phone.before.backup);
    await sweepFiles(context);
    expect(await context.db.read(listSetAside)).toEqual(phone.before.files);
    expect(await context.files.list('stored')).toHaveLength(2 * phone.before.files.length);
  });

  test('its files are saved as one ZIP, and go only when the owner deletes them', async () => {
    const { launch, before, damage } = await installed();
    damage(emptied);
    const context = await launch();
    await saveSetAside(context, before.files, 'files.zip');
    const entries = unzipSync(fs.readFileSync(context.sharing.shared.at(-1).uri));
    expect(Object.keys(entries)).toEqual(before.files);
    expect(Object.values(entries).map((bytes) => strFromU8(bytes))).toContain('photo of the drill');
    expect((await context.files.list('stored')).sort()).toEqual(before.files);

    await deleteSetAside(context, before.files);
    expect(await context.files.list('stored')).toEqual([]);
    expect(await context.db.read(listSetAside)).toEqual([]);
  });

  test('the app does not open while the files cannot be listed', async () => {
    const { app, launch, before, damage } = await installed();
    damage(emptied);
    jest.spyOn(app.files, 'list').mockRejectedValueOnce(new Error('EIO'));
    await expect(launch()).rejects.toThrow('EIO');
    expect(await (await launch()).db.read(listSetAside)).toEqual(before.files);
  });
});

describe.each([
  ['cut in half', cutInHalf],
  ['without its header', withoutHeader],
])('a database %s', (_, how) => {
  async function broken() {
    const phone = await installed();
    const damaged = phone.damage(how);
    await expect(phone.launch()).rejects.toThrow(DamagedDatabaseError);
    return { ...phone, damaged };
  }

  test('is restored from a backup, and kept', async () => {
    const { app, launch, before, damaged } = await broken();
    app.files.nextPick = scratchFile('backup.zip', before.backup);
    await restoreToNewFile(app, YES);
    const context = await launch();
    await expectKept(context, before.files, damaged);
    expect(await contentsOf(context)).toEqual(before.contents);
    expect(await itemsFor(context, { text: 'drill' })).toHaveLength(2);
  });

  test('gives way to an empty one, and is kept', async () => {
    const { app, launch, before, damaged } = await broken();
    await startEmpty(app);
    const context = await launch();
    await addItem(context, { ...BLANK_ITEM, name: 'Lamp' });
    expect((await contentsOf(context)).items).toMatchObject([{ name: 'Lamp' }]);
    await expectKept(context, before.files, damaged);
  });

  test('stays as it is after a failed repair, a cancelled restore and a refused one', async () => {
    const { app, before, damaged, path, folder } = await broken();
    await expect(repairInventory(app)).rejects.toHaveProperty('code');
    expect(await restoreToNewFile(app, YES)).toBeNull();
    app.files.nextPick = scratchFile('backup.zip', cutInHalf(before.backup));
    await expect(restoreToNewFile(app, YES)).rejects.toThrow('cut short');
    expect(fs.readFileSync(path).equals(damaged)).toBe(true);
    expect(fs.readdirSync(folder).filter((name) => !name.startsWith(INVENTORY))).toEqual([]);
    expect((await app.files.list('stored')).sort()).toEqual(before.files);
  });
});

test('starting empty keeps the device id, Premium and Drive where they can be read', async () => {
  const { app, launch, before, damage } = await installed();
  const sound = await launch();
  await sound.db.write((sql) => sql.run('UPDATE items SET notes = hex(zeroblob(100000))'));
  await sound.db.close();
  const damaged = damage(cutInHalf);
  await startEmpty(app);
  const context = await launch();
  expect(await deviceStateOf(context)).toEqual(before.device);
  await expectKept(context, before.files, damaged);
});

describe('a repair', () => {
  async function expectWhole(context, before) {
    await updateSearchIndex(context, () => undefined);
    await sweepFiles(context);
    expect(await contentsOf(context)).toEqual(before.contents);
    expect(await deviceStateOf(context)).toEqual(before.device);
    expect(await itemsFor(context, { text: 'drill' })).toHaveLength(2);
    expect(await context.db.read((sql) => sql.all('PRAGMA integrity_check'))).toEqual([
      { integrity_check: 'ok' },
    ]);
  }

  test.each([
    ['the search index', 'search_*'],
    ['the index and the recent searches', '*search*'],
    ['SQLite’s own indexes', '*_by_*'],
  ])('loses nothing to damage in %s', async (_, pattern) => {
    const { app, launch, onDamage, before, damage } = await installed();
    const damaged = damage(overwriting(pattern));
    const lamp = { ...BLANK_ITEM, name: 'Lamp' };
    const running = await launch();
    await expect(addItem(running, lamp)).rejects.toThrow(DamagedDatabaseError);
    expect(onDamage).toHaveBeenCalled();
    await running.db.close();

    await repairInventory(app);
    const context = await launch();
    await expectWhole(context, before);
    await expectKept(context, [], damaged);
    await addItem(context, lamp);
    expect(await itemsFor(context, { text: 'lamp' })).toHaveLength(1);
  });

  test('saves everything or changes nothing, whichever page is lost', async () => {
    await fc.assert(
      fc.asyncProperty(fc.nat(), fc.constantFrom(0, 0xff), async (nth, filler) => {
        const { app, launch, before, damage, path } = await installed();
        const damaged = damage((bytes) => {
          const start = (nth * 4096) % bytes.length;
          return bytes.fill(filler, start, start + 4096);
        });
        const [{ status }] = await Promise.allSettled([repairInventory(app)]);
        if (status === 'fulfilled') await expectWhole(await launch(), before);
        else expect(fs.readFileSync(path).equals(damaged)).toBe(true);
      }),
      { numRuns: 15 },
    );
  });

  test('goes on at the next launch if the app is ended during the switch', async () => {
    const { app, launch, before, damage } = await installed();
    const damaged = damage(overwriting('search_*'));
    await repairInventory(app);
    jest.spyOn(app.files, 'list').mockRejectedValueOnce(new Error('ended'));
    await expect(launch()).rejects.toThrow('ended');
    const context = await launch();
    await expectWhole(context, before);
    await expectKept(context, [], damaged);
  });

  /** Makes the statements that match fail, until the result is called. */
  function fillStorageAt(app, pattern) {
    const { open } = app.databaseFiles;
    app.files.freeBytes = 0;
    app.databaseFiles.open = async (name) => {
      const driver = await open(name);
      async function exec(script) {
        if (!pattern.test(script)) return driver.exec(script);
        // As in a browser, which goes on with a new connection.
        await driver.exec('ROLLBACK; DETACH source').catch(() => undefined);
        throw new Error('QuotaExceededError');
      }
      return { ...driver, exec };
    };
    return () => {
      app.databaseFiles.open = open;
      app.files.freeBytes = Infinity;
    };
  }

  test.each([
    ['items', repairInventory],
    ['drafts', repairInventory],
    ['entitlement', startEmpty],
  ])('a storage that is too full for the %s costs nothing', async (table, remedy) => {
    const { app, launch, before, damage } = await installed();
    damage(overwriting('search_*'));
    const makeRoom = fillStorageAt(app, new RegExp(`INSERT INTO main.${table} `));
    const hold = jest.spyOn(app.files, 'hold');
    await expect(remedy(app)).rejects.toThrow('QuotaExceeded');
    expect(hold).not.toHaveBeenCalled();
    makeRoom();
    await repairInventory(app);
    await expectWhole(await launch(), before);
  });

  test.each([/CREATE TABLE/, /INSERT INTO main.items /])(
    'outlasts an attempt to restore after the storage filled at %s',
    async (statement) => {
      const { app, launch, before, damage } = await installed();
      damage(overwriting('search_*'));
      await repairInventory(app);
      const makeRoom = fillStorageAt(app, statement);
      await expect(launch()).rejects.toThrow('QuotaExceeded');
      app.files.nextPick = 'package.json';
      await expect(restoreToNewFile(app, YES)).rejects.toThrow('already been recovered');
      makeRoom();
      await expectWhole(await launch(), before);
    },
  );

  test('also brings a format 1 database up to date', async () => {
    const { app, launch, damage } = await installed();
    const released = fs.readFileSync('src/actions/backup/__tests__/fixtures/format-1.db');
    damage(() => overwriting('search_*')(released));
    await repairInventory(app);
    const context = await launch();
    await updateSearchIndex(context, () => undefined);
    expect((await itemsFor(context, { text: 'drill' })).map(({ name }) => name)).toContain(DRILL);
  });
});
