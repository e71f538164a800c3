import fc from 'fast-check';

import { queryOf } from '@/core/query/query';
import { sortByName, sortInLanguage } from '@/core/sortKey';
import { findPage } from '@/repositories/query/finding';
import { readScope } from '@/repositories/query/scope';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { LOCALES } from '@/testing/locales';

import { updateSearchIndex } from '../search';
import { prepareSettings } from '../settings';

test.each([
  [
    'en-US',
    'Bolt 1 | Bolt 1.10 | Bolt 1.125 | Bolt 1.25 | Bolt 1,3 | Bolt 1.5 | Bolt 1.9 | Bolt 10',
  ],
  ['en-US', 'Bit 1mm | Bit 1.05mm | Bit 1.5mm | Bit 1.55 mm | Bit 2mm'],
  ['en-US', 'v1.2.9 | v1.2.10 | v1.10.0'],
  ['de-DE', 'Apfel | Ärmel | Åsna | Öl | Zebra'],
  ['sv-SE', 'Apa | Éclair | Zebra | Åsna | Äpple | Öl | Ωmega'],
  ['fi', 'Pazzo | Päre | Zebra | Äes | Öljy'],
  ['da-DK', 'Zebra | Æble | Øl | Ål'],
  ['nb-NO', 'Zebra | Ære | Øks | Åre'],
])('in %s: %s', (tag, order) => {
  sortInLanguage(tag);
  const names = order.split(' | ');
  expect(sortByName([...names].reverse(), String)).toEqual(names);
});

test('numbers with one decimal mark sort by their size', () => {
  const size = fc.nat(99_999).map((thousandths) => thousandths / 1000);
  fc.assert(
    fc.property(fc.uniqueArray(size), fc.constantFrom('.', ','), (sizes, mark) => {
      const sorted = sortByName(sizes, (each) => `Bolt ${String(each).replace('.', mark)}mm`);
      expect(sorted).toEqual([...sizes].sort((a, b) => a - b));
    }),
  );
});

test('stored keys are rebuilt once when the language changes the alphabet', async () => {
  const context = await createTestContext();
  await fill(context, [{ name: 'Zebra' }, { name: 'Åsna' }]);
  async function launchIn(tag) {
    const onProgress = jest.fn();
    await prepareSettings({ ...context, locale: { ...LOCALES.us, tag } });
    await updateSearchIndex(context, onProgress);
    const { rows } = await context.db.read(async (sql) =>
      findPage(sql, queryOf({ sort: { by: 'name', descending: false } }), await readScope(sql, 0)),
    );
    return [rows.map(({ name }) => name).join(), onProgress.mock.calls.length > 0];
  }
  expect(await launchIn('de-DE')).toEqual(['Åsna,Zebra', false]);
  expect(await launchIn('sv-SE')).toEqual(['Zebra,Åsna', true]);
  expect(await launchIn('sv-FI')).toEqual(['Zebra,Åsna', false]);
  expect(await launchIn('en-SE')).toEqual(['Åsna,Zebra', true]);
});
