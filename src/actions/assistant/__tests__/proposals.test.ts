import fc from 'fast-check';

import { addItem } from '@/actions/items';
import type { Suggestion } from '@/core/assist/wire';
import { dayFormatter } from '@/core/days';
import { BLANK_ITEM } from '@/core/item';
import { parseEntry, toEntry, type ItemEntry } from '@/core/itemEntry';
import { moneyFor } from '@/core/money';
import { listGroups } from '@/repositories/groups';
import { readItem } from '@/repositories/items';
import { createTestContext } from '@/testing/context';
import { LOCALES } from '@/testing/locales';

import { saveWithNewCategory } from '../newCategory';
import { proposalsFor } from '../proposals';

const invoice = {
  kind: 'invoice',
  name: 'Bill',
  filePath: 'bill.pdf',
  mime: 'application/pdf',
  extracted: null,
} as const;

function situationWith(fields: Partial<ItemEntry> = {}, currency = 'USD', locale = LOCALES.us) {
  const rules = { money: moneyFor(currency, locale), locale, properties: [] };
  const entry = { ...toEntry(BLANK_ITEM, rules), name: 'Lamp', attachments: [invoice], ...fields };
  return { ...rules, entry, invoice, categories: [], formatDay: dayFormatter(locale.tag) };
}

async function acceptAllAndSave(suggestion: Suggestion) {
  const app = await createTestContext();
  const situation = situationWith();
  for (const proposal of proposalsFor(suggestion, situation)) {
    Object.assign(situation.entry, proposal.change);
  }
  const parsed = parseEntry(situation.entry, situation);
  if (!parsed.ok) throw new Error('The accepted entry does not parse.');
  const id = await addItem(app, parsed.item);
  return app.db.read((sql) => readItem(sql, id));
}

it('creates a category only with its item, reuses it, and adds to the notes', async () => {
  const app = await createTestContext();
  const readCategories = () => app.db.read((sql) => listGroups(sql, 'category'));
  const seen = {
    task: 'recognize',
    name: 'Arc',
    category: 'Lights',
    description: 'Brass.',
  } as const;
  const [name, category, notes] = proposalsFor(seen, situationWith({ notes: 'A gift.' }));

  expect(name).toMatchObject({ current: 'Lamp', suggested: 'Arc' });
  expect(notes!.change).toEqual({ notes: 'A gift.\n\nBrass.' });
  const save = (name: string) =>
    saveWithNewCategory(app, category!.change!.newCategory, { ...BLANK_ITEM, name }, (item) =>
      addItem(app, item),
    );
  await expect(save('x'.repeat(500))).rejects.toThrow();
  expect(await readCategories()).toEqual([]);
  const accepted = { categoryId: (await save('Arc')).item.categoryId };
  expect((await save('Second arc')).item).toMatchObject(accepted);
  const situation = { ...situationWith(), categories: await readCategories() };
  const [, again] = proposalsFor({ ...seen, category: 'LIGHTS' }, situation);
  expect(again!.change).toEqual(accepted);
  expect(await readCategories()).toMatchObject([{ id: accepted.categoryId, name: 'Lights' }]);
});

it('records an estimate with its source, note and time', async () => {
  const estimate = { task: 'value', value: 19.99, currency: 'USD', sourceNote: 'Used' } as const;
  expect(await acceptAllAndSave(estimate)).toMatchObject({
    currentValueMinor: 1999,
    valueSource: 'ai',
    valueNote: 'Used',
    valueUpdatedAt: expect.any(String),
  });
});

it.each([
  ['USD', { purchasePriceMinor: 5900, currentValueMinor: 5900, valueSource: 'invoice' }],
  ['EUR', { purchasePriceMinor: null, currentValueMinor: null, valueSource: null }],
])(
  'keeps an invoice in %s, and takes its price only in our currency',
  async (currency, amounts) => {
    const extracted = { date: '2026-05-04', price: 59, currency, seller: 'Shop' };
    expect(await acceptAllAndSave({ task: 'invoice', ...extracted })).toMatchObject({
      ...amounts,
      purchaseDate: '2026-05-04',
      attachments: [{ extracted }],
    });
  },
);

it('copes with a purchase date that is still being typed', () => {
  const facts = { date: '2026-05-04', price: null, currency: null, seller: null };
  const [date] = proposalsFor({ task: 'invoice', ...facts }, situationWith({ purchaseDate: '?' }));
  expect(date).toMatchObject({ current: '?', suggested: 'May 4, 2026' });
});

it('shows an estimate in another currency as such', () => {
  const estimate = { task: 'value', value: 500, currency: 'JPY', sourceNote: 'Used' } as const;
  expect(proposalsFor(estimate, situationWith())).toMatchObject([
    { suggested: '¥500', change: null },
  ]);
});

it('puts into the editor exactly the amount that it shows, in any currency and locale', () => {
  fc.assert(
    fc.property(
      fc.double({ min: 0, max: 1e9, noNaN: true }),
      fc.constantFrom('USD', 'JPY', 'BHD'),
      fc.constantFrom(...Object.values(LOCALES)),
      (value, currency, locale) => {
        const situation = situationWith({}, currency, locale);
        const [shown] = proposalsFor(
          { task: 'value', value, currency, sourceNote: '-' },
          situation,
        );
        const typed = situation.money.parse(shown!.change!.currentValue!);
        expect(typed.ok && situation.money.format(typed.value)).toBe(shown!.suggested);
      },
    ),
  );
});
