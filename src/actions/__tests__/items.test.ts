import { deleteItems } from '@/actions/deleting/deleteItems';
import { BLANK_ITEM } from '@/core/item';
import { LIMITS } from '@/core/limits';
import { PremiumNeeded } from '@/core/refusal';
import { hasPremium } from '@/repositories/entitlement';
import { countItems, readTotals } from '@/repositories/totals';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { idsByName, itemsFor, namesFor } from '@/testing/inventory';

import { addItem, duplicateItem, editItem, moveItems } from '../items';
import { buyPremium, checkEntitlement } from '../premium';
import { changeCurrency, previewCurrencyChange } from '../settings';

const item = (fields) => ({ ...BLANK_ITEM, name: 'Thing', ...fields });
const many = (count) => Array.from({ length: count }, (_, n) => ({ name: `Thing ${n}` }));

test('totals count pieces, and a value of zero counts as zero', async () => {
  const context = await createTestContext();
  await fill(context, [
    { name: 'a', quantity: 2, currentValueMinor: 100 },
    { name: 'b', quantity: 5, purchasePriceMinor: 500 },
    { name: 'c', currentValueMinor: 0, purchasePriceMinor: 5000 },
    { name: 'd' },
  ]);
  expect(await context.db.read(readTotals)).toEqual({ count: 4, totalMinor: 2700 });
});

test('of overlapping saves at the free limit, exactly those that fit succeed', async () => {
  const context = await createTestContext();
  const [id] = await fill(context, many(98));
  const saves = [
    addItem(context, item()),
    duplicateItem(context, id),
    addItem(context, item()),
    duplicateItem(context, id),
  ];
  const refusals = (await Promise.allSettled(saves)).map(
    ({ reason }) => reason instanceof PremiumNeeded,
  );
  expect(refusals).toEqual([false, false, true, true]);
  expect(await context.db.read(countItems)).toBe(100);
});

test('after Premium lapses nothing is deleted, editing works and adding does not', async () => {
  const context = await createTestContext();
  const [id] = await fill(context, many(120));
  context.billing.lapse();
  await checkEntitlement(context);
  await editItem(context, id, item({ name: 'Edited' }));
  await expect(addItem(context, item())).rejects.toThrow(PremiumNeeded);
  expect(await namesFor(context)).toHaveLength(120);
  expect(await namesFor(context, { text: 'edited' })).toEqual(['Edited']);
});

test.each([
  ['cancel', true, /cancelled/],
  ['failure', true, /could not complete/],
  ['success', false, /Needs internet/],
])(
  'a purchase that ends in %s (online: %s) leaves the free tier',
  async (outcome, online, message) => {
    const context = await createTestContext();
    context.billing.answerWith(outcome);
    context.network.online = online;
    await expect(buyPremium(context)).rejects.toThrow(message);
    expect(await context.db.read((sql) => hasPremium(sql, context.clock.now()))).toBe(false);
  },
);

test('a save that would make the total inexact is refused and leaves nothing', async () => {
  const context = await createTestContext();
  const huge = item({ currentValueMinor: LIMITS.amountMinor, quantity: LIMITS.quantity });
  await expect(addItem(context, huge)).rejects.toThrow(/too large/);
  await addItem(context, { ...huge, quantity: 899 });
  await addItem(context, item({ currentValueMinor: 1 }));
  expect(await context.db.read(readTotals)).toEqual({
    count: 2,
    totalMinor: Number(BigInt(LIMITS.amountMinor) * 899n + 1n),
  });
});

test('the date of a value moves only when the value does', async () => {
  const context = await createTestContext({ now: '2027-01-06T10:00:00Z' });
  const lamp = item({ currentValueMinor: 4000, valueSource: 'manual' });
  const id = await addItem(context, lamp);
  context.clock.set('2027-03-01T10:00:00Z');
  await editItem(context, id, { ...lamp, name: 'Renamed' });
  expect((await itemsFor(context))[0].valueUpdatedAt).toBe('2027-01-06T10:00:00.000Z');
  await editItem(context, id, { ...lamp, currentValueMinor: 3000 });
  expect((await itemsFor(context))[0].valueUpdatedAt).toBe('2027-03-01T10:00:00.000Z');
});

test('many items move, or none do', async () => {
  const context = await createTestContext();
  const ids = await fill(context, [{ name: 'a', location: 'Shed' }, { name: 'b' }, { name: 'c' }]);
  const { Shed } = await idsByName(context);
  await expect(moveItems(context, ids, 'location', 'no such place')).rejects.toMatchObject({
    message: expect.stringContaining('FOREIGN KEY'),
  });
  await moveItems(context, ids.slice(0, 2), 'location', Shed);
  expect(await namesFor(context, { text: 'shed' })).toEqual(['a', 'b']);
  expect(await deleteItems(context, [ids[0], ids[2], 'gone'])).toBe(2);
  expect(await namesFor(context)).toEqual(['b']);
});

test('a change of currency keeps the numbers, and counts those that it rounds', async () => {
  const context = await createTestContext();
  await fill(context, [
    { name: 'a', currentValueMinor: 4000, purchasePriceMinor: 3950 },
    { name: 'b', currentValueMinor: 149 },
  ]);
  expect(await previewCurrencyChange(context, 'JPY')).toEqual({ items: 2, rounded: 2 });
  const amounts = async () =>
    (await itemsFor(context)).flatMap((each) => [each.currentValueMinor, each.purchasePriceMinor]);
  await changeCurrency(context, 'JPY');
  expect(await amounts()).toEqual([1, null, 40, 40]);
  await changeCurrency(context, 'BHD');
  expect(await amounts()).toEqual([1000, null, 40_000, 40_000]);
});
