import type { AppContext } from '@/actions/context';
import type { PropertyInput } from '@/actions/properties';
import { addDays, dayAt } from '@/core/days';
import type { Day } from '@/core/model';

import { fill, type Seed } from './fill';
import { seededRandom } from './random';

const words = (text: string): string[] => text.split(' ').map((word) => word.replace('_', ' '));

const THINGS = Object.entries({
  Tools: words('drill saw hammer wrench sander clamp screwdriver chisel ladder toolbox grinder'),
  Electronics: words(
    'laptop monitor camera headphones speaker router charger cable tablet keyboard',
  ),
  Furniture: words('chair table shelf sofa desk cabinet stool wardrobe mirror lamp'),
  Kitchen: words('kettle blender pan knife toaster teapot mixer scale thermos casserole'),
  Clothing: words('jacket scarf boots sweater gloves raincoat backpack belt'),
  Records: words('album single box_set compilation soundtrack'),
  Sports: words('bicycle tent helmet racket skis paddle sleeping_bag dumbbell'),
  Jewellery: words('ring necklace watch bracelet brooch earrings'),
});
const QUALITIES = words(
  'black white small large cordless folding vintage steel blue red wooden portable compact heavy ' +
    'green leather glass wireless electric classic spare oak copper digital waterproof quilted',
);
const SYLLABLES = words(
  'ka ro mi tel van dor lux be sha no vik ter al pen gri zo fa mun est qui ly bor',
);
const PLACES = [
  ...words('Garage Kitchen Office Bedroom Attic Hall Living_room').map((room) => `House › ${room}`),
  ...['Cabin', 'Cabin › Shed', 'Storage unit', 'House'],
];
const CONDITIONS = words('Mint Good Worn Broken');

export const GENERATED_PROPERTIES: PropertyInput[] = [
  { name: 'Serial number', type: 'text' },
  { name: 'Year', type: 'number' },
  { name: 'Condition', type: 'choice', choices: CONDITIONS },
  { name: 'Insured', type: 'boolean' },
  { name: 'Last serviced', type: 'date' },
];

/** Rows that name files which do not exist: enough for filters, and for nothing that opens them. */
export function fileRows(index: number): Pick<Seed, 'photos' | 'attachments'> {
  const filePath = `missing-${index}.jpg`;
  const kind = index % 10 === 0 ? 'document' : 'invoice';
  return {
    photos: index % 2 === 0 ? [{ filePath, thumbPath: filePath, width: 4, height: 3 }] : [],
    attachments:
      index % 5 === 0
        ? [{ kind, name: 'Scan', filePath, mime: 'image/jpeg', extracted: null }]
        : [],
  };
}

/** A household of any size. Its vocabulary grows with it, as a real one's does. */
export function generateSeeds(count: number, seed: number, today: Day): Seed[] {
  const { below, chance, pick, pickSkewed } = seededRandom(seed);
  const coin = (): string =>
    Array.from({ length: 2 + below(3) }, () => pick(SYLLABLES))
      .join('')
      .replace(/^./, (letter) => letter.toUpperCase());
  const brands = Array.from({ length: 10 + Math.sqrt(count) * 3 }, coin);
  const lines = Array.from({ length: 20 + Math.sqrt(count) * 40 }, coin);
  const digits = (length: number): string => Array.from({ length }, () => below(10)).join('');
  const days = Array.from({ length: 4000 }, (_, index) => addDays(today, index - 3000));
  const dayAround = (from: number, to: number): Day =>
    days[3000 + from + below(to - from)] ?? today;
  const maybe = <T>(probability: number, make: () => T): T | null =>
    chance(probability) ? make() : null;

  return Array.from({ length: count }, () => {
    const [category, things] = pickSkewed(THINGS);
    const values = {
      'Serial number': maybe(
        0.3,
        () => `${pick(SYLLABLES).toUpperCase()}${digits(3)}-${digits(4)}`,
      ),
      Year: maybe(0.4, () => String(1950 + below(77))),
      Condition: maybe(0.5, () => pick(CONDITIONS)),
      Insured: maybe(0.2, () => pick(['yes', 'no'])),
      'Last serviced': maybe(0.1, () => dayAround(-900, 0)),
    };
    return {
      name: `${pickSkewed(lines)} ${pickSkewed(QUALITIES)} ${pick(things)}${chance(0.2) ? ` ${below(900)}` : ''}`,
      brand: maybe(0.7, () => pickSkewed(brands)),
      category: maybe(0.9, () => category) ?? undefined,
      location: maybe(0.9, () => pick(PLACES)) ?? undefined,
      quantity: chance(0.1) ? 2 + below(10) : 1,
      purchaseDate: maybe(0.6, () => dayAround(-3000, 0)),
      purchasePriceMinor: maybe(0.7, () => 100 + below(500) * below(300)),
      currentValueMinor: maybe(0.4, () => below(400) * below(300)),
      barcode: maybe(0.3, () => `4${digits(12)}`),
      notes: maybe(
        0.25,
        () => `Came with a ${pick(QUALITIES)} ${pick(pick(THINGS)[1])} from ${pick(lines)}.`,
      ),
      warrantyEnd: maybe(0.2, () => dayAround(-400, 900)),
      expiryDate: maybe(0.1, () => dayAround(-60, 400)),
      contractEnd: maybe(0.02, () => dayAround(-60, 700)),
      values: Object.fromEntries(
        Object.entries(values).filter((entry): entry is [string, string] => entry[1] !== null),
      ),
    };
  });
}

export function fillGenerated(context: AppContext, count: number, seed = 1): Promise<string[]> {
  return fill(
    context,
    generateSeeds(count, seed, dayAt(context.clock.now())),
    GENERATED_PROPERTIES,
  );
}
