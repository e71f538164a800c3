import fc from 'fast-check';

import { arrangeGroups } from '@/core/locations';
import { moneyFor } from '@/core/money';
import { queryWords } from '@/i18n/queryWords';
import { LOCALES } from '@/testing/locales';
import { splitWordings, WORDINGS } from '@/testing/wordings';

import { decodeQuery, encodeQuery } from '../../codec';
import { readQuestion } from '../question';

const groupsAt = (paths) =>
  arrangeGroups(
    paths.split(', ').map((id) => {
      const [name, parentId = null] = id.split('/').reverse();
      return { id, name, parentId, color: null, icon: null };
    }),
  );
const catalog = {
  category: groupsAt(
    'Tools, Appliances, Electronics, Furniture, Jewellery, Food, Camping, Garden, Books, Health & beauty, Photos',
  ),
  location: groupsAt(
    'Bedroom, Bedroom/Wardrobe, Office, Kitchen, Living room, Garage, Garage/Box 1, Garage/Box 7, Attic, ' +
      'Attic/Box 1, Attic/Box 11, Under stairs, Küche, Kid’s room',
  ),
  properties: [],
};
const brands = ['Makita', 'Bosch', 'Ikea', 'Black & Decker', 'Under Armour'];
const scope = { today: '2027-01-06', catalog, brands, marks: LOCALES.us };
const words = { catalog, money: moneyFor('USD', LOCALES.us), marks: LOCALES.us, formatDay: String };

/** A reading as its chips would say it. */
function chipsOf(text, marks = LOCALES.us) {
  const query = readQuestion(text, { ...scope, marks })?.query;
  if (!query) return 'No question';
  return queryWords(query, words).replaceAll('.00', '') || 'Everything';
}

test.each(Object.entries(WORDINGS))('%s', (chips, wordings) => {
  const misread = splitWordings(wordings).filter((text) => chipsOf(text) !== chips);
  expect(misread.map((text) => `${text} → ${chipsOf(text)}`)).toEqual([]);
});

test('amounts follow the device, in any script', () => {
  expect(chipsOf('over 1.500', LOCALES.de)).toBe('Value $1,500 or more');
  expect(chipsOf('UNDER 19,99 €', LOCALES.de)).toBe('Value $19.99 or less');
  expect(chipsOf('ｏｖｅｒ　１００')).toBe('Value $100 or more');
});

test('any jumble of its words gives nothing, or a query that can be saved', () => {
  const vocabulary = [
    ...new Set(
      Object.values(WORDINGS)
        .join(' ')
        .split(/[\s;]+/),
    ),
  ];
  const figure = fc.oneof(fc.nat(9999), fc.maxSafeNat(), fc.double()).map(String);
  const word = fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...vocabulary) },
    figure,
    fc.string(),
  );
  fc.assert(
    fc.property(fc.array(word, { maxLength: 9 }), (jumble) => {
      const query = readQuestion(jumble.join(' '), scope)?.query;
      if (query) expect(decodeQuery(encodeQuery(query))).toEqual(query);
    }),
    { numRuns: 3000 },
  );
});
