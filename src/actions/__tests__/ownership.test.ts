import { NO_LONGER_OWNED } from '@/core/ownership';
import { queryOf } from '@/core/query/query';
import { BLANK_ITEM } from '@/core/item';
import { PremiumNeeded } from '@/core/refusal';
import { FIRST_ROWS } from '@/core/reminders/dueGroups';
import { itemsWithBarcode } from '@/repositories/barcodes';
import { readDiscovery } from '@/repositories/discover';
import { countByGroup, countInPlaces } from '@/repositories/groups';
import { readItem } from '@/repositories/items';
import { countHolders } from '@/repositories/properties';
import { countOptions } from '@/repositories/query/counts';
import { findPage, findTotals } from '@/repositories/query/finding';
import { readScope } from '@/repositories/query/scope';
import { ALL_REMINDERS, countDue, listDueGroups } from '@/repositories/reminders/listing';
import { backUp, contentsOf, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { namesFor } from '@/testing/inventory';
import { addReminder } from '@/testing/reminders/fill';

import { addItem } from '../items';
import { markAsGone, markAsOwned } from '../ownership';
import { syncNotifications } from '../reminders/syncing';

const itemOf = (app, id) => app.db.read((sql) => readItem(sql, id));

async function whatCounts(app) {
  await syncNotifications(app);
  return app.db.read(async (sql) => {
    const scope = await readScope(sql, app.clock.now());
    const pages = [];
    for (const text of ['', 'drill', 'dril makita', 'tool']) {
      const { rows, related } = await findPage(sql, queryOf({ text }), scope);
      pages.push([...rows, ...related].some(({ name }) => name === 'Makita drill'));
      pages.push(await findTotals(sql, queryOf({ text }), scope));
    }
    return {
      pages,
      discover: await readDiscovery(sql, scope),
      places: await countByGroup(sql, 'location'),
      boxes: await countInPlaces(
        sql,
        scope.catalog.location.map(({ id }) => id),
      ),
      holders: await countHolders(sql),
      scanned: (await itemsWithBarcode(sql, 'M-18')).map(({ name }) => name),
      reminders: await listDueGroups(sql, ALL_REMINDERS, '2027-01-06T12:00', FIRST_ROWS),
      due: await countDue(sql, '2027-03-01'),
      armed: await sql.all('SELECT notificationId FROM armed_alerts ORDER BY 1'),
    };
  });
}

test('what is no longer owned counts nowhere, until the mark is taken off', async () => {
  const app = await createTestContext({ premium: true });
  const values = { Series: 'M-18' };
  await fill(app, [{ name: 'Drill bits', location: 'Garage', currentValueMinor: 900, values }]);
  const without = await whatCounts(app);
  const [id] = await fill(app, [
    {
      name: 'Makita drill',
      location: 'Garage',
      currentValueMinor: 9000,
      warrantyEnd: '2027-01-20',
      values,
    },
  ]);
  await addReminder(app, { title: 'Oil it', itemId: id, day: '2027-02-01', repeat: 'monthly' });
  const owning = await whatCounts(app);
  expect(owning.armed).not.toEqual(without.armed);

  await markAsGone(app, await itemOf(app, id), 'sold', '2027-01-05');
  expect(await whatCounts(app)).toEqual(without);
  expect(await namesFor(app, { conditions: [NO_LONGER_OWNED] })).toEqual(['Makita drill']);
  const counts = await app.db.read(async (sql) =>
    countOptions(sql, queryOf({}), 'gone', await readScope(sql, app.clock.now())),
  );
  expect(counts).toMatchObject({ sold: 1, lost: 0, '': 1 });

  const restored = await createTestContext({ premium: true });
  await restore(restored, await backUp(app));
  expect(await contentsOf(restored)).toEqual(await contentsOf(app));

  await markAsOwned(app, await itemOf(app, id));
  expect(await whatCounts(app)).toEqual(owning);
});

test('it still takes a free place, and needs a day that has come', async () => {
  const app = await createTestContext();
  const [id] = await fill(app, Array(100).fill({ name: 'Chair' }));
  const chair = await itemOf(app, id);
  await expect(markAsGone(app, chair, 'lost', '2027-01-07')).rejects.toThrow('still to come');
  await expect(markAsGone(app, chair, 'lost', '')).rejects.toThrow('complete date');
  await markAsGone(app, chair, 'lost', '2027-01-06');
  await expect(addItem(app, { ...BLANK_ITEM, name: 'Stool' })).rejects.toThrow(PremiumNeeded);
});
