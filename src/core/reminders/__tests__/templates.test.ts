import { describeTemplate } from '@/i18n/chores';

import { instantOf } from '../localTime';
import { CHORES, templatesFor } from '../templates';

const offered = (name) => templatesFor(name, instantOf('2027-01-31T12:00'));

test.each([
  ['Kidde smoke detector, hall', ['Test the alarm monthly', 'Change the batteries yearly']],
  ['Vaillant boiler', ['Service yearly', 'Bleed the radiators yearly']],
  ['Espresso machine', ['Descale every 2 months']],
  ['Egg boiler', []],
  ['Car seat', []],
  ['Fridge magnet', []],
])('%s is offered %j', (name, labels) => {
  expect(offered(name).map(describeTemplate)).toEqual(labels);
});

test('the lexicon knows every thing that has a chore', () => {
  const things = Object.values(CHORES).flatMap(([, names]) => names);
  expect(things.filter((thing) => offered(thing).length === 0)).toEqual([]);
});
