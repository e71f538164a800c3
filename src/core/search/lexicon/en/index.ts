import { loadedRooms } from '../loading';
import type { LexiconSource } from '../source';

const QUALITIES = `
gray/grey, color/colour, colored/coloured, orange, olive, lime, lemon, mint, peach, plum, cherry, rose
lavender, lilac, violet, coral, salmon, mustard, chocolate, espresso, mocha, champagne, charcoal, sage
sand, stone, amber, ruby, emerald, sapphire, jade, pearl, diamond, crystal, quartz, vanilla, apple
wood/wooden, walnut, chestnut, bamboo, plywood, mdf, laminate, concrete, cardboard, cork, canvas, lace
wool/woolen/woollen, fleece, flannel, fabric, plush, vinyl, cast iron, wrought iron, china, hdmi
aluminum/aluminium, fiber/fibre, fiberglass/fibreglass, plexiglass/perspex, styrofoam/polystyrene
faux leather/leatherette/pleather, spandex/lycra/elastane, cordless, wifi/wlan, analog/analogue
kids/childrens, womens/ladies, mens/gents, christmas/xmas, second hand/pre owned, cozy/cosy
liter/litre, meter/metre, checkered/chequered, table tennis/ping pong, sport, gaming, camping
black, white, red, green, blue, yellow, brown, pink, purple, beige, navy, teal, turquoise, ivory, tan
burgundy, maroon, khaki, taupe, gold, golden, silver, bronze, dark, pale, bright, clear, matte/matt
leather, suede, velvet, velour, silk, satin, cotton, linen, denim, corduroy, cashmere, tweed, nylon
polyester, boucle, fur, faux, oak, pine, teak, mahogany, maple, birch, beech, cedar, acacia, rattan
wicker, jute, metal, steel, stainless, brass, copper, chrome, nickel, pewter, platinum, titanium
plastic, acrylic, silicone, ceramic, porcelain, stoneware, enamel, terracotta, marble, granite, slate
small, little, mini, medium, large, big, huge, tall, long, short, wide, narrow, slim, heavy, oversized
round, square, oval, rectangular, curved, striped, plaid, floral, plain, patterned, tufted, woven
old, new, vintage, antique, retro, modern, classic, rustic, industrial, farmhouse, boho, mid century
folding/foldable, portable, adjustable, electric, wireless, waterproof, indoor, outdoor, handmade, spare
plug in, built in, walk in, all in one, in ear, on ear, clip on, slip on, stick on, iron on, roll on
usb a, type a, all terrain, all weather, all purpose
living room/lounge/sitting room, attic/loft, basement/cellar, garden/yard/backyard, hall/hallway
pantry/larder, laundry room/utility room, bathroom/washroom, guest room/spare room, porch/veranda
study/office/home office
set, kit, pack, pair, piece, bundle, collection
hoover, dyson, kitchenaid, nespresso, polaroid, sonos, karcher, le creuset, pyrex, samsonite, ray ban
converse, levis, ugg, doc martens, tesla, volvo, toyota, volkswagen/vw, audi, bmw, ford, brompton
long range, free range, ram, ssd, light blue, light green, light gray/light grey, light brown, light pink
`;

const CATEGORIES = `
appliances: appliance, heating and cooling
furniture: furniture
electronics/computers: electronics, cable, phone accessory, photo equipment, gaming, battery, adapter
garden/yard/outdoor/outdoors/patio: gardening, garden furniture, outdoor cooking, plant, pool
tools/diy/workshop: tool, tool accessory, hardware, adhesive
kitchen/cooking/dining: kitchenware, kitchen appliance, barware
jewelry/valuables: jewelry
clothing/fashion/wardrobe: clothing, handbag, eyewear, belt
sports/outdoor/outdoors/hobbies/leisure: sports equipment, sportswear
camping/outdoor/outdoors/hiking: camping gear
music/hobbies: music gear
toys/kids/children: toy
books/library: book
media/music/movies/films: recording
vehicles/car/auto/automotive: vehicle, car part, car accessory
decor/home: decoration, art, soft furnishing
lighting: light
linens/bedroom/textiles: linens
food/pantry: food, drink
health/pharmacy: medical supply
toiletries/bathroom/beauty: toiletry, bathroom accessory
cleaning/household: cleaning supply, laundry
office/work/school: office supply, office machine, office furniture, printer supply
baby/kids/children/nursery: baby gear
pets: pet supply
travel: travel gear
crafts/hobbies: craft supply
documents: document
safety/security/emergency: safety equipment, security
collectibles/collections: collectible
`;

const VAGUE_HEADS =
  'thing stuff item object article product goods supply equipment gear device gadget accessory tool aid essential';

const FRONTS = `
air ash bed brief check cook day dead draw ear face flood hour hub ice key loud mini mother night pitch
row score sky speed spot stop strong surf sweat tail tea text time tooth touch
`;

const COUNTERS =
  'pc pcs amp ac door drawer seat light shelf wheel cup pin key string ring burner gauge hook cycle';

const IRREGULAR = new Map([
  ['mice', 'mouse'],
  ['geese', 'goose'],
  ['cacti', 'cactus'],
]);

function singularsOf(word: string): string[] {
  if (!word.endsWith('s')) return IRREGULAR.has(word) ? [IRREGULAR.get(word) as string] : [];
  if (word.endsWith('ss')) return [];
  const singulars = [word.slice(0, -1)];
  if (!word.endsWith('es')) return singulars;
  const stem = word.slice(0, -3);
  if (word.endsWith('ies')) singulars.push(`${stem}y`);
  else if (word.endsWith('ves')) singulars.push(`${stem}f`, `${stem}fe`);
  else if ('sxzoh'.includes(word.charAt(stem.length))) singulars.push(word.slice(0, -2));
  return singulars;
}

export const ENGLISH: LexiconSource = {
  get rooms() {
    return loadedRooms();
  },
  qualities: QUALITIES,
  categories: CATEGORIES,
  vagueHeads: VAGUE_HEADS.split(' '),
  afterHead: ['for', 'with', 'without', 'in', 'on', 'from', 'by', 'at', 'incl', 'including'],
  betweenHeads: ['and', 'or', 'of'],
  counters: COUNTERS.split(' '),
  affix:
    /^(?:co[mn]|dis|para|pr[eo])|(?:[ai]ble|age|[ae]nt|ate|ess|ic|ice|ile|ine|ing|ion|ished|ive|master|proof|ties|ure)s?$/,
  fronts: FRONTS.trim().split(/\s/),
  singularsOf,
};
