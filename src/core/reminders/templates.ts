import { dayAt } from '../days';
import { isA } from '../search/lexicon';
import { MORNING, type ReminderInput } from './input';
import { dayOf, onDay, shift } from './localTime';

/** For each chore, the usual months between, and the things that need it by the lexicon's names. */
export const CHORES = {
  test: [1, ['smoke alarm', 'carbon monoxide alarm']],
  batteries: [12, ['smoke alarm', 'carbon monoxide alarm', 'flashlight']],
  gauge: [1, ['fire extinguisher']],
  run: [1, ['generator']],
  service: [
    12,
    [
      'boiler',
      'furnace',
      'heat pump',
      'water heater',
      'air conditioner',
      'fire extinguisher',
      'generator',
      'car',
      'motorcycle',
      'bicycle',
      'lawn mower',
      'snow blower',
    ],
  ],
  bleed: [12, ['boiler', 'radiator']],
  sweep: [12, ['fireplace', 'wood stove']],
  changeFilter: [3, ['furnace', 'water filter']],
  replaceFilter: [6, ['air purifier']],
  cleanFilter: [
    1,
    [
      'air conditioner',
      'dehumidifier',
      'dishwasher',
      'dryer',
      'range hood',
      'vacuum cleaner',
      'aquarium',
      'hot tub',
    ],
  ],
  cleaningCycle: [2, ['washing machine', 'dishwasher']],
  descale: [2, ['coffee machine', 'kettle', 'iron', 'humidifier', 'steam cleaner']],
  salt: [1, ['water softener']],
  cleanInside: [3, ['refrigerator', 'oven', 'barbecue']],
  defrost: [12, ['freezer']],
  tires: [1, ['car', 'motorcycle', 'bicycle']],
  chain: [1, ['bicycle', 'motorcycle']],
  sharpen: [12, ['lawn mower', 'chainsaw', 'hedge trimmer']],
  turn: [6, ['mattress']],
  restock: [6, ['first aid kit']],
  brushHead: [3, ['electric toothbrush']],
  backUp: [1, ['computer', 'smartphone']],
  charge: [3, ['power bank', 'electric bike']],
  tune: [12, ['piano']],
} as const satisfies Record<string, [months: number, things: string[]]>;

export type Chore = keyof typeof CHORES;

export interface Template {
  chore: Chore;
  /** It is first due one step from today. */
  fields: Pick<ReminderInput, 'day' | 'repeat' | 'every'>;
}

const MOST_OFFERED = 3;

export function templatesFor(itemName: string, now: number): Template[] {
  return (Object.keys(CHORES) as Chore[])
    .filter((chore) => CHORES[chore][1].some((thing) => isA(itemName, thing)))
    .slice(0, MOST_OFFERED)
    .map((chore) => {
      const [months] = CHORES[chore];
      const day = dayOf(shift(onDay(dayAt(now), MORNING), months, 'months'));
      const isYearly = months === 12;
      const every = String(isYearly ? 1 : months);
      return { chore, fields: { day, repeat: isYearly ? 'yearly' : 'monthly', every } };
    });
}
