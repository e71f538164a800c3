import { queryOf, type ItemQuery } from '@/core/query/query';
import { findPage, findTotals } from '@/repositories/query/finding';
import { readScope } from '@/repositories/query/scope';
import { listRecentSearches } from '@/repositories/search/recent';
import { createTestContext, type TestContext } from '@/testing/context';
import { fill, type Seed } from '@/testing/fill';

import { forgetSearch, rememberSearch } from '../search';

async function inventory(seeds: (Seed | string)[]) {
  const context = await createTestContext();
  await fill(
    context,
    seeds.map((seed) => (typeof seed === 'string' ? { name: seed } : seed)),
  );
  return context;
}

const search = ({ db }: TestContext, text: string, offset = 0, more: Partial<ItemQuery> = {}) =>
  db.read(async (sql) => {
    const query = queryOf({ text, ...more });
    const scope = await readScope(sql, 0);
    const page = await findPage(sql, query, scope, offset);
    const { count } = await findTotals(sql, query, scope);
    return { ...page, count, names: page.rows.map(({ name }) => name) };
  });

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
])('%s holds every word of %s', async (name, typed) => {
  const found = await search(await inventory([name, 'Other thing']), typed);
  expect(found).toMatchObject({ names: [name], guess: null, count: 1 });
});

test.each([
  ['lables', 'labels', ['Labels', 'Cables', 'Cables']],
  ['seriel', 'serial', ['Serial', 'Series', 'Series']],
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
