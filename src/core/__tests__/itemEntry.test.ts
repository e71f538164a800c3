import fc from 'fast-check';

import { LOCALES } from '@/testing/locales';

import { BLANK_ITEM } from '../item';
import { parseEntry, toEntry } from '../itemEntry';
import { moneyFor } from '../money';
import { sortByName } from '../sortKey';

const properties = ['text', 'number', 'date', 'boolean', 'choice'].map((type) => ({
  id: type,
  name: type,
  type,
  choices: ['Mint'],
}));
const rules = { money: moneyFor('EUR', LOCALES.de), locale: LOCALES.de, properties };
const blank = toEntry(BLANK_ITEM, rules);

test('every bad field gets its own problem', () => {
  const typed = {
    name: ' ',
    quantity: '0',
    currentValue: 'abc',
    warrantyEnd: '2027-02-30',
    notes: 'x'.repeat(10_001),
  };
  const { problems } = parseEntry(
    { ...blank, ...typed, properties: { number: 'many', choice: 'Worn' } },
    rules,
  );
  expect(
    Object.entries(problems)
      .map(([key, { kind }]) => `${key} ${kind}`)
      .sort(),
  ).toEqual([
    'choice notAChoice',
    'currentValue notANumber',
    'name required',
    'notes tooLong',
    'number notANumber',
    'quantity tooSmall',
    'warrantyEnd notADate',
  ]);
});

test('a name may have 120 characters of any width', () => {
  expect(parseEntry({ ...blank, name: '🧰'.repeat(120) }, rules).ok).toBe(true);
  expect(parseEntry({ ...blank, name: 'a'.repeat(121) }, rules).ok).toBe(false);
});

test('whatever was saved, opening and saving it again changes nothing', () => {
  const text = fc.string({ unit: 'binary', maxLength: 20 });
  const number = fc.integer().map((n) => String(n / 1000).replace('.', ','));
  fc.assert(
    fc.property(text, text, number, (name, notes, typedNumber) => {
      const values = {
        text: name,
        number: typedNumber,
        date: '2027-01-02',
        boolean: 'no',
        choice: 'mint',
      };
      const { item } = parseEntry(
        { ...blank, name: `a${name}`, notes, purchasePrice: '27,83', properties: values },
        rules,
      );
      expect(parseEntry(toEntry(item, rules), rules)).toEqual({ ok: true, item });
    }),
  );
});

test('names sort naturally', () => {
  expect(sortByName(['Zebra', 'box 10', 'Box 2', 'Ärmel', 'box 02a', 'Łóżko'], String)).toEqual([
    'Ärmel',
    'Box 2',
    'box 02a',
    'box 10',
    'Łóżko',
    'Zebra',
  ]);
});
