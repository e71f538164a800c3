import fc from 'fast-check';

import { BLANK_ITEM } from '@/core/item';
import { FIELD_NAMES, specOf } from '@/core/itemFields';
import { queryOf } from '@/core/query/query';
import { Refusal } from '@/core/refusal';
import { ITEM_COLUMNS, readItem } from '@/repositories/items';
import { backUp, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';

import { saveGroup } from '../groups';
import { addItem } from '../items';
import { saveProperty } from '../properties';
import { changeSettings } from '../settings';
import { addView } from '../views';

test('the table of fields and the database have the same columns', async () => {
  const { db } = await createTestContext();
  const columns = await db.read((sql) =>
    sql.all(`SELECT name, type, "notnull" FROM pragma_table_info('items')`),
  );
  const stored = columns.filter(({ name }) => name !== 'seq' && !name.endsWith('Key'));
  expect(stored.map(({ name }) => name).sort()).toEqual([...ITEM_COLUMNS].sort());
  for (const name of FIELD_NAMES) {
    const { type, blank } = specOf(name);
    expect(stored).toContainEqual({
      name,
      type: type === 'whole' || type === 'amount' ? 'INTEGER' : 'TEXT',
      notnull: Number(blank !== undefined),
    });
  }
});

test('what no restore would take is refused by its name', async () => {
  const app = await createTestContext();
  const bought = await saveProperty(app, { name: 'Serviced', type: 'date' });
  const lamp = { ...BLANK_ITEM, name: 'Lamp' };
  await expect(addItem(app, { ...lamp, purchaseDate: '03/04/2020' })).rejects.toThrow(
    '“Purchase date”',
  );
  await expect(addItem(app, { ...lamp, purchasePriceMinor: 1.5 })).rejects.toThrow(
    '“Purchase price”',
  );
  await expect(addItem(app, { ...lamp, properties: { [bought]: 'May' } })).rejects.toThrow(
    '“Serviced”',
  );
  await expect(saveGroup(app, 'category', { name: 'A', color: 'red' })).rejects.toThrow(Refusal);
  await expect(changeSettings(app, { alertTime: '25:00' })).rejects.toThrow(Refusal);
  const empty = queryOf({ conditions: [{ subject: 'category', op: 'anyOf', values: [] }] });
  await expect(addView(app, 'None', empty)).rejects.toThrow(Refusal);
});

test('whatever can be saved can be restored', async () => {
  const anyValue = fc.oneof(
    fc.constantFrom(null, '', '03/04/2020', '2027-02-30', '0999-01-01', 'ai', 'a\0b', '\ud800'),
    fc.constantFrom('2027-02-28', '9999-12-31', 1, 12, 0, -1, 1.5, 1e16, NaN),
    fc.string({ unit: 'binary' }),
    fc.nat(11_000).map((length) => 'x'.repeat(length)),
  );
  const names = FIELD_NAMES.filter((name) => specOf(name).type !== 'id');
  const changes = fc.array(fc.tuple(fc.constantFrom(...names, 'property'), anyValue), {
    minLength: 25,
  });
  const outcomes = new Set();
  const restores = fc.asyncProperty(
    changes,
    fc.constantFrom('text', 'number', 'date', 'boolean'),
    async (drawn, type) => {
      const source = await createTestContext({ premium: true });
      const property = await saveProperty(source, { name: 'Extra', type });
      const saved = [];
      for (const [name, value] of drawn) {
        const change =
          name === 'property' ? { properties: { [property]: value } } : { [name]: value };
        const id = await addItem(source, { ...BLANK_ITEM, name: 'Lamp', ...change }).catch(
          (error) => expect(error).toBeInstanceOf(Refusal),
        );
        outcomes.add(id ? 'saved' : 'refused');
        if (id) saved.push(await source.db.read((sql) => readItem(sql, id)));
      }
      const target = await createTestContext();
      await restore(target, await backUp(source));
      for (const item of saved) {
        expect(await target.db.read((sql) => readItem(sql, item.id))).toEqual(item);
      }
    },
  );
  await fc.assert(restores, { numRuns: 15 });
  expect(outcomes).toEqual(new Set(['saved', 'refused']));
});
