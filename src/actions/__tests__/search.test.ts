import type { ItemQuery } from '@/core/query/query';
import { listRecentSearches } from '@/repositories/search/recent';
import { createTestContext } from '@/testing/context';
import { inventory, search } from '@/testing/searching';

import { forgetSearch, rememberSearch } from '../search';

test.each([
  ['Crème brûlée torch', 'BRULEE', 'brûlée'],
  ['Große Gießkanne', 'giesskanne', 'Gießkanne'],
  ['Żółta łódka', 'lodka', 'łódka'],
  ['Smørkniv', 'smoerkniv', 'Smørkniv'],
  ['Türschloss', 'tuer', 'Tür'],
  ['Muelleimer', 'mülleimer', 'Muelleimer'],
  ['Muelleimer', 'mulleimer', 'Muelleimer'],
  ['Piñata', 'pin\u0303ata', 'Piñata'],
  ['ＳＯＮＹ radio', 'sony', 'ＳＯＮＹ'],
  ['電気ケトル', 'ｹﾄﾙ', 'ケトル'],
  ['不锈钢电热水壶套装', '热水', '热水'],
  ['不锈钢电热水壶套装', '锈钢电热水壶', '锈钢电热水壶'],
  ['전기 밥솥', '전기밥솥', '전기 밥솥'],
  ['전기 주전자', '주저', '주전'],
  ['หม้อหุงข้าว', 'ข้าว', 'ข้าว'],
  ['مِصْبَاح', 'مصباح', 'مِصْبَاح'],
  ['שֻׁלְחָן', 'שלחן', 'שֻׁלְחָן'],
  ['Καφετιέρα', 'ΚΑΦΕΤΙΕΡΑ', 'Καφετιέρα'],
  ['Ёлка', 'елки', 'Ёлка'],
  ['IŞIK', 'ışık', 'IŞIK'],
  ['Wi-Fi router', 'wifi', 'Wi-Fi'],
  ['Wifi router', 'wi-fi', 'Wifi'],
  ['Lawn mower', 'lawnmowers', 'Lawn mower'],
  ['Lawnmower', 'lawn mow', 'Lawnmow'],
  ['Men’s coat', "men's", 'Men’s'],
  ['Rasenmäher', 'maher', 'mäher'],
  ['Book shelf', 'shelves', 'shelf'],
  ['Wireless mice', 'mouse', 'mice'],
  ['Pump PX-4471-B', '4471b', '4471-B'],
  ['Kettle 1.7 l', '1,7', '1.7'],
  ['Topf 2,5 l', '2.5l', '2,5 l'],
  ['Socket 1/2 inch', '½', '1/2'],
  ['Chainsaw', 'saw', 'saw'],
  ['iPhone 13', 'phone', 'Phone'],
  ['Gold earrings', 'ring', 'ring'],
  ['Gummihammer', 'hammer', 'hammer'],
  ['Akkuschrauber', 'schraub', 'schraub'],
  ['Fender 🎸', '🎸', '🎸'],
  ['Wi-Fi 6 router', 'wifi6', 'Wi-Fi 6'],
  ['Forchette', 'forchetta', 'Forchette'],
  ['Cuscino', 'cuscini', 'Cuscino'],
  ['Poduszka', 'poduszki', 'Poduszka'],
  ['Papel', 'papéis', 'Papel'],
  ['Kniv', 'knivar', 'Kniv'],
  ['Tabak', 'tabaklar', 'Tabak'],
  ['Bierglas', 'biergläser', 'Bierglas'],
  ['غسالة', 'الغسالة', 'غسالة'],
  ['הסל הגדול', 'גדול', 'הגדול'],
  ['スキャナ', 'スキャナー', 'スキャナ'],
])('%s is found by %s', async (name, typed, marked) => {
  const { rows, guess } = await search(await inventory([name, 'Other thing']), typed);
  expect(guess).toBeNull();
  expect(rows.map((row) => row.marks?.name.map((span) => row.name.slice(...span)))).toEqual([
    [marked],
  ]);
});

test.each([
  ['Shop vac', 'shoe'],
  ['Outvent fan', 'tv'],
  ['Miniusb cord', 'usbc'],
  ['USB cable', 'usb-c'],
  ['Car tire', 'cart'],
  ['2 hubs, 0 cables', '2.0'],
  ['Art print', 'printer'],
  ['Dry erase board', 'dryer'],
  ['Remote control', 'controller'],
  ['Tomato paste', 'pasta'],
  ['SSD 500 GB', 'ssd 50 gb'],
  ['SSD 250GB', 'ssd 50 gb'],
  ['SSD 250GB', '50gb'],
  ['SSD 1.2 TB', '12 tb ssd'],
  ['SSD 1.2TB', '2tb ssd'],
  ['HDMI cable 15 m', 'hdmi cable 1.5 m'],
  ['Rope 1.55 m', '1.5 m rope'],
  ['Drill bit 2,5 mm', '5 mm drill bit'],
  ['Pencil .5mm', 'pencil 5mm'],
  ['Socket 1/2 inch', 'socket 12 inch'],
  ['Pipe 1½ inch', 'pipe 11'],
  ['Desk 120x60', 'desk 20x60'],
  ['AAA batteries', 'AA batteries'],
  ['Woven basket', 'oven'],
  ['Hydration bladder', 'ladder'],
  ['Table of contents', 'tent'],
  ['Guitar strings', 'ring'],
  ['Watering can', 'ring'],
  ['Adjustable portable fan', 'table'],
  ['Carpet', 'pet'],
  ['Clamp', 'lamp'],
  ['Barstool', 'tool'],
  ['Chocolate', 'cola'],
  ['Flasche', 'asche'],
  ['Dryer by the chair', 'hair dryer'],
  ['Salt mill', 'salt and mill'],
  ['华为无线耳机', '华为耳环'],
  ['パン', 'バン'],
  ['Lamp', '%'],
  ['Lamp', 'l_mp'],
  ['Lamp', 'lamp x'.repeat(2000)],
])('%s is no true match for a near miss', async (name, typed) => {
  const { rows, guess, count } = await search(await inventory([name]), typed);
  expect(count).toBe(0);
  expect(rows.length === 0 || guess !== null).toBe(true);
});

test.each([
  ['华为无线耳机', '华为耳机'],
  ['华为快速充电器', '充电器华为'],
  ['삼성 무선 청소기', '삼성청소기'],
  ['Black & Decker drill', 'black and decker'],
  ['Samsung SSD 500GB', '500 samsung'],
  ['Cable 1.5m', '1,5 m cable'],
  ['Screws 3.5 x 40 mm', '3,5x40'],
  ['Desk 120 × 60 cm', 'desk 120x60cm'],
  ['Desk 120×60', '120 x 60'],
  ['Cable 1.50 m', '1.5 m cable'],
  ['Power bank 10,000 mAh', '10000 mah'],
  ['Puzzle 1000 pieces', '1.000 pieces'],
  ['USB3.0 hub', 'usb 3.0 hub'],
  ['USB 3.0 hub', 'usb3.0 hub'],
  ['USB 3.0 hub', 'usb 3 hub'],
  ['Pump PX4.71B', 'px471b'],
  ['Pump PX471B', 'px4.71b'],
  ['Speaker KS7502THX', 'ks 7502thx'],
  ['Laptop C02XK1JHJGH5', 'GH5'],
  ['Laptop C02XK1JHJGHV', 'ghv'],
  ['Camera DL-2291-884731', '731'],
])('%s holds every word of %s', async (name, typed) => {
  const found = await search(await inventory([name, 'Other thing']), typed);
  expect(found).toMatchObject({ names: [name], guess: null, count: 1 });
});

test.each([
  ['lables', 'labels', ['Labels', 'Cables', 'Cables']],
  ['seriel', 'serial', ['Serial', 'Series', 'Series']],
  ['chian saw', 'chainsaw', ['Chainsaw', 'China vase']],
  ['akku schraubr', 'akkuschrauber', ['Akkuschrauber']],
  ['lawnmowr', 'lawn mower', ['Lawn mower']],
  ['akkuschraubr', 'akku schrauber', ['Akku Schrauber']],
  ['frigde', 'fridge', ['Refrigerator']],
  ['vacume', 'vacuum', ['Vacuum']],
  ['vedio camera', 'video camera', ['Video camera']],
  ['ture lemon', 'true lemon', ['True lemon', 'Picture', 'Picture']],
  ['red bage leather', 'red bag leather', ['Red leather bag', 'Cabbage']],
])('%s is read as the likeliest slip, %s', async (typed, text, names) => {
  expect((await search(await inventory(names), typed)).guess).toEqual({ kind: 'corrected', text });
});

test('codes match in pieces and in any grouping, and are never corrected', async () => {
  const context = await inventory([
    { name: 'Pen', barcode: '036000291452' },
    { name: 'Pump', values: { Serial: 'ABCD-7730' } },
    { name: 'Phone', notes: 'IMEI 35 209900 176148 1' },
  ]);
  for (const typed of ['36000291452', '0036000291452', '0 36000 29145 2', '1452']) {
    expect(await search(context, typed)).toMatchObject({ names: ['Pen'], guess: null });
  }
  expect((await search(context, '352099001761481')).names).toEqual(['Phone']);
  for (const typed of ['036000291453', '0 36000 29145 3', 'ABCD-7731', 'abce-7730', 'abcd7731']) {
    expect((await search(context, typed)).names).toEqual([]);
  }
  expect((await search(context, '7730')).rows[0]?.marks?.others).toEqual([
    { field: 'property', label: 'Serial', text: 'ABCD-7730', spans: [[5, 9]] },
  ]);
});

test('whole words rank before starts and insides, and names before other fields', async () => {
  const seeds = [
    { name: 'Lamp' },
    { name: 'Floor lamp' },
    { name: 'Bulb', brand: 'Lamp' },
    { name: 'Cord', category: 'Lamp' },
    { name: 'Fuse', notes: 'For the lamp' },
    { name: 'Lampshade' },
    { name: 'Headlamp' },
  ];
  const { names } = await search(await inventory(seeds), 'lamp');
  expect(names).toEqual(seeds.map(({ name }) => name));
});

test('a typo is corrected into the word that goes with the others, as the owner spells it', async () => {
  const context = await inventory(['Red cable', 'Red cable', 'Oak table', 'Чайник', 'Headphones']);
  const guessFor = async (typed: string) => (await search(context, typed)).guess;
  expect(await guessFor('oak xable')).toEqual({ kind: 'corrected', text: 'oak table' });
  expect(await guessFor('чайнки')).toEqual({ kind: 'corrected', text: 'чайник' });
  expect(await guessFor('haedph')).toEqual({ kind: 'corrected', text: 'headphones' });
  expect(await guessFor('oak headphones')).toEqual({ kind: 'close' });
});

test('pages hold every match once, across blocks and under a filter', async () => {
  const seeds = Array.from({ length: 4300 }, (_, index) => ({
    name: `${index % 3 ? 'Jar' : 'Jam jar'} ${index}`,
    currentValueMinor: index % 50 === 0 ? 100 : null,
  }));
  const context = await inventory(seeds);
  const conditions: ItemQuery['conditions'] = [
    { subject: 'value', op: 'range', min: '1', max: null },
  ];
  const names: string[] = [];
  for (let more = true; more;) {
    const page = await search(context, 'jar', names.length, { conditions });
    names.push(...page.names);
    more = page.hasMore;
  }
  const valued = seeds
    .filter((seed) => seed.currentValueMinor)
    .map(({ name }) => name)
    .reverse();
  expect(names).toEqual(valued.sort((a, b) => a.split(' ').length - b.split(' ').length));
  expect((await search(context, 'jar')).count).toBe(4300);
  // It is owned, only not under this filter.
  expect(await search(context, 'jar 4299', 0, { conditions })).toMatchObject({ rows: [] });
});

test('recent searches keep the latest eight, each once', async () => {
  const context = await createTestContext();
  for (const typed of [...'abcdefghi', ' ', 'É']) await rememberSearch(context, typed);
  await forgetSearch(context, 'h');
  expect((await context.db.read(listRecentSearches)).join('')).toBe('Éigfdcb');
});
