import fc from 'fast-check';

import { arrangeGroups, newPlacesFor, splitPath } from '../locations';

const placesAt = (...paths) =>
  arrangeGroups(
    paths.map((id) => {
      const [name, parentId = null] = id.split('/').reverse();
      return { id, name, parentId, color: null, icon: null };
    }),
  );
const HOUSE = ['House', 'House/Garage'];

test.each([
  [HOUSE, 'House > Garage', []],
  [HOUSE, ' house›GARAGE ', []],
  [HOUSE, 'House >', []],
  [HOUSE, ' > ', []],
  [HOUSE, 'house > Attic', ['House/Attic']],
  [HOUSE, 'House > Garage > Shelf', ['House/Garage Shelf']],
  [HOUSE, 'garage > Shelf > 2', ['House/Garage Shelf 2']],
  [[...HOUSE, 'House/Garage Shelf'], 'Garage > Shelf', []],
  [['Garage'], 'Garage > Shelf', ['Garage/Shelf']],
  [[], 'Garage > Shelf', ['Garage/Shelf']],
  [
    [...HOUSE, 'Cabin', 'Cabin/Garage', 'Garage'],
    'Garage > Shelf',
    ['Garage/Shelf', 'Cabin/Garage Shelf', 'House/Garage Shelf'],
  ],
])('among %j, “%s” offers %j', (paths, typed, offers) => {
  expect(newPlacesFor(placesAt(...paths), typed).map((names) => names.join('/'))).toEqual(offers);
});

test('a path of any depth keeps all its names, in at most two levels', () => {
  const names = fc.array(fc.stringMatching(/^[a-zÄ箱\d]{1,6}$/), { minLength: 1 });
  fc.assert(
    fc.property(names, fc.constantFrom('>', ' > ', '›', ' >> '), (typed, sign) => {
      const path = splitPath(typed.join(sign));
      expect(path).toHaveLength(Math.min(2, typed.length));
      expect(path.join(' ')).toBe(typed.join(' '));
    }),
  );
});
