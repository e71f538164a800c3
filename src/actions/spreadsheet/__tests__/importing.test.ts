import { buyPremium } from '@/actions/premium';
import { Stopped } from '@/core/backup/progress';
import { readCatalog } from '@/repositories/catalog';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { namesFor } from '@/testing/inventory';
import { previewOf, storedItems } from '@/testing/spreadsheets';

import { importItems, undoImport } from '../importing';

const FILE = `Name,Location,Category,Colour,Qty,Warranty end
Clamp,Shed > Rack,Tools,Red,0,2030-01-01
Clamp,Shed > Rack,Tools,Red,0,2030-01-01
Kettle,Küche,,,1,`;
const NO_CATALOG = { category: [], location: [], properties: [] };

const bringIn = async (app, content) => importItems(app, await previewOf(app, content));

test('equal rows are separate things, and the same file adds nothing again', async () => {
  const app = await createTestContext();
  await bringIn(app, FILE);
  expect(await namesFor(app, { text: 'red rack' })).toEqual(['Clamp', 'Clamp']);
  expect(await app.db.read((sql) => sql.all('SELECT id FROM reminders'))).toHaveLength(2);
  expect(await previewOf(app, FILE)).toMatchObject({ items: [], knownCount: 3, made: NO_CATALOG });
  const oneMore = await previewOf(app, `${FILE}\n${FILE.split('\n')[1]}`);
  expect(oneMore).toMatchObject({ newCount: 1, knownCount: 3 });
});

test('a contract that has renewed since is still the same row', async () => {
  const app = await createTestContext();
  const file = 'Name,Contract end,Renews every (months)\nGym,2025-03-31,12';
  await bringIn(app, file);
  expect(await storedItems(app)).toMatchObject([{ contractEnd: '2027-03-31' }]);
  expect((await previewOf(app, file)).newCount).toBe(0);
});

test('the owner’s locations and properties are used, in any encoding and letter case', async () => {
  const app = await createTestContext();
  const condition = { name: 'Condition', type: 'choice', choices: ['Good'] };
  await fill(app, [{ name: 'Pan', location: 'Küche' }], [condition]);
  const file = Buffer.from('Name,Location,CONDITION\nKettle,küche,good', 'latin1');
  expect((await bringIn(app, file)).made).toEqual(NO_CATALOG);
  expect((await storedItems(app))[1]).toMatchObject({
    location: 'Küche',
    properties: { Condition: 'Good' },
  });
});

test('a free owner gets the first rows that fit, and the rest with Premium', async () => {
  const app = await createTestContext();
  await fill(app, [{ name: 'Pan' }]);
  const file = `Name,Room\n${'Cup,Kitchen\n'.repeat(110)}Rake,Shed`;
  const preview = await previewOf(app, file);
  expect(preview).toMatchObject({ newCount: 111, made: { location: [{ name: 'Kitchen' }] } });
  expect((await importItems(app, preview)).ids).toHaveLength(99);
  await buyPremium(app);
  expect((await bringIn(app, file)).ids).toHaveLength(12);
});

test('a preview that the inventory has outrun is worked out again', async () => {
  const app = await createTestContext();
  const preview = await previewOf(app, FILE);
  await fill(app, [{ name: 'Saw', category: 'tools' }]);
  expect((await importItems(app, preview)).made.category).toEqual([]);
  expect((await importItems(app, preview)).ids).toEqual([]);
});

test('an import that is stopped halfway leaves nothing', async () => {
  const app = await createTestContext();
  const stopper = new AbortController();
  const onProgress = ({ share }) => share >= 0.5 && stopper.abort();
  const job = importItems(app, await previewOf(app, FILE), { signal: stopper.signal, onProgress });
  await expect(job).rejects.toThrow(Stopped);
  expect(await storedItems(app)).toEqual([]);
  expect(await app.db.read(readCatalog)).toEqual(NO_CATALOG);
});

test('Undo takes out what was made, unless another item has come to use it', async () => {
  const app = await createTestContext();
  const receipt = await bringIn(app, FILE);
  await fill(app, [{ name: 'Pan', location: 'Küche' }]);
  await undoImport(app, receipt);
  expect(await namesFor(app)).toEqual(['Pan']);
  expect(await namesFor(app, { text: 'clamp' })).toEqual([]);
  expect(await app.db.read(readCatalog)).toMatchObject({
    ...NO_CATALOG,
    location: [{ name: 'Küche' }],
  });
});
