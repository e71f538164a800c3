import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';

import { withColumnChanged } from '@/core/spreadsheet/model';
import { createTestContext } from '@/testing/context';
import { LOCALES } from '@/testing/locales';
import { previewOf, withNames } from '@/testing/spreadsheets';
import { xlsxOf } from '@/testing/xlsx';

import { previewImport, withSheet } from '../previewing';

const apps = {};
beforeAll(async () => {
  for (const [key, locale] of Object.entries(LOCALES)) {
    apps[key] = await createTestContext({ locale, premium: true });
  }
});

const named = (preview) => ({
  ...preview,
  items: preview.items.map((item) => withNames(item, preview.made)),
});
const read = async (content, region = 'us') => named(await previewOf(apps[region], content));

test.each([
  ['Item,Make,Type,Room,Qty,Date of Purchase,Price paid ($),Est. value,S/N'],
  [
    'GEGENSTAND,Hersteller,Kategorie,Raum,Stueckzahl,Gekauft am,Kaufpreis in USD,Zeitwert,Serien-Nr.',
  ],
  [
    'Désignation,Marque,Catégorie,Pièce,Nombre,Date d’achat,Prix d’achat,Valeur estimée,N° de série',
  ],
  ['Nombre,Marca,Categoría,Ubicación,Cantidad,Fecha de compra,Precio,Valor actual,Número de serie'],
  ['itemName,brand,category,location,count,purchaseDate,unit_cost,currentValue,serial'],
])('the columns of %s are guessed', async (headings) => {
  const { items, remarks } = await read(
    `${headings}\nSaw,Acme,Tools,Shed,2,2021-11-25,12.50,9,007`,
  );
  expect(remarks).toEqual([]);
  expect(items).toMatchObject([
    {
      name: 'Saw',
      brand: 'Acme',
      category: 'Tools',
      location: 'Shed',
      quantity: 2,
      purchaseDate: '2021-11-25',
      purchasePriceMinor: 1250,
      currentValueMinor: 900,
      properties: { 'Serial number': '007' },
    },
  ]);
});

test('however a table is saved, it gives the same items', async () => {
  const saving = fc.record({
    region: fc.constantFrom(...Object.keys(LOCALES)),
    delimiter: fc.constantFrom(',', ';', '\t', '|', ', '),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    encode: fc.constantFrom(
      (text) => Buffer.from(text),
      (text) => Buffer.from(`\ufeff${text}`),
      (text) => Buffer.from(text, 'latin1'),
      (text) => Buffer.from(`\ufeff${text}`, 'utf16le'),
      (text) => Buffer.from(`\ufeff${text}`, 'utf16le').swap16(),
      (_, rows) => xlsxOf({ Things: rows }),
    ),
    days: fc.constantFrom(
      ['2021-11-25', '2022-04-03 23:30:00'],
      ['25/11/2021', '03/04/2022'],
      ['11/25/21', '4/3/22'],
      ['25.11.21', '3.4.22'],
      ['25-Nov-21', '3 avr. 2022'],
      ['Thursday, November 25, 2021', '3 de abril de 2022'],
      ['44525', '44654'],
    ),
    prices: fc.constantFrom(
      ['1249.9', '84.5'],
      ['1,249.90', '84.50'],
      ['1.249,90', '84,50'],
      ['1 249,90', '84,4999999'],
    ),
    shout: fc.boolean(),
    title: fc.constantFrom(
      [],
      [['Items'], []],
      [
        ['Name:', 'Our home'],
        ['Date:', '2027-01-01'],
      ],
    ),
    total: fc.constantFrom([], [[], ['Total', '7', '', '', '1756.90']]),
    reversed: fc.boolean(),
  });
  const same = fc.asyncProperty(saving, async ({ days, prices, ...how }) => {
    const table = [
      ['Name', 'Quantity', 'Location', 'Purchase date', 'Price'].map((heading) =>
        how.shout ? heading.toUpperCase() : heading,
      ),
      ['Sofa, 84" wide; grey', '1', 'House > Lounge', days[0], prices[0]],
      [],
      ['Stühle', '6', 'Küche', days[1], prices[1]],
      ...how.total,
    ].map((cells) => (how.reversed ? cells.toReversed() : cells));
    const rows = [...how.title, ...table];
    const quotes = how.quotes || ((cell) => cell.includes(how.delimiter[0]));
    const { items, questions } = await read(
      how.encode(Papa.unparse(rows, { ...how, quotes }), rows),
      how.region,
    );
    expect(questions).toEqual([]);
    expect(
      items.map((item) => [
        item.name,
        item.quantity,
        item.location,
        item.purchaseDate,
        item.purchasePriceMinor,
      ]),
    ).toEqual([
      ['Sofa, 84" wide; grey', 1, 'House › Lounge', '2021-11-25', 124_990],
      ['Stühle', 6, 'Küche', '2022-04-03', 8450],
    ]);
  });
  await fc.assert(same, { numRuns: 150 });
});

test('a long file is read across its pieces, and a lone accent at its end keeps its letter', async () => {
  const rows = Array.from({ length: 3000 }, (_, n) => [
    `Thing ${n}`,
    `It is on the "top"\nof the shelf`,
  ]);
  const table = [['Name', 'Notes'], ...rows, ['Café table', 'It is in the garden']];
  const text = Papa.unparse(table);
  for (const file of [text, Buffer.from(text, 'latin1'), xlsxOf({ All: table })]) {
    expect((await read(file)).items.map(({ name, notes }) => [name, notes])).toEqual(
      table.slice(1),
    );
  }
});

test('a column that can be read in two ways is asked about, and the answer is used', async () => {
  const file = 'Name;Bought;Weight\nLamp;03/04/2022;1.250';
  expect((await read(file, 'de')).items).toMatchObject([
    { purchaseDate: '2022-04-03', properties: { Weight: '1250' } },
  ]);
  const { items, questions, source } = await read(file);
  expect(items).toMatchObject([{ purchaseDate: '2022-03-04', properties: { Weight: '1.25' } }]);
  expect(questions.map(({ cell }) => cell)).toEqual(['03/04/2022', '1.250']);

  const columns = withColumnChanged(source.table.columns, {
    ...questions[0].column,
    notation: 'dayFirst',
  });
  const answered = await previewImport(apps.us, { ...source, table: { ...source.table, columns } });
  expect(answered.items).toMatchObject([{ purchaseDate: '2022-04-03' }]);
});

test.each([
  ['Qty', '0'],
  ['Qty', '1,5'],
  ['Purchase date', '09/30/0202'],
  ['Purchase date', '23-févr'],
  ['Purchase date', '2023-02-30'],
  ['Price', '12 €'],
  ['Due back', '2027-02-01'],
  ['Brand', 'b'.repeat(130)],
  ['Location', 'r'.repeat(70)],
])('an unreadable %s is named, and kept in the notes', async (heading, cell) => {
  const { items, remarks } = await read(`Name;${heading};Notes\nLamp;${cell};Red`);
  expect(items).toMatchObject([{ name: 'Lamp', quantity: 1, notes: `Red\n${heading}: ${cell}` }]);
  expect(remarks).toEqual([expect.stringContaining(`Row 2: ${heading} “${cell.slice(0, 60)}`)]);
});

test('no row goes unmentioned for its name', async () => {
  const long = 'n'.repeat(130);
  const { items, remarks } = await read(`Name,Qty,Model\nLamp,2\n${long}\n,1,X200\n,3\n-----`);
  expect(items).toMatchObject([
    { name: 'Lamp', quantity: 2, notes: null },
    { name: long.slice(0, 120), notes: `Name: ${long}` },
    { name: 'X200' },
  ]);
  expect(remarks.map((remark) => remark.slice(0, 5))).toEqual(['Row 3', 'Row 4', 'Row 5', 'Row 6']);
});

test('a list without headings keeps its first row once the owner says so', async () => {
  const { source } = await read('Hammer,red\nKettle,blue');
  expect(source.table.doubtfulRow).toBe(1);
  const { items } = await previewImport(apps.us, await withSheet(source, source.sheet, false));
  expect(items.map(({ name }) => name)).toEqual(['Hammer', 'Kettle']);
});

test('Homebox’s places, blanks and sales are understood', async () => {
  const { items, made, goneCount, remarks } = await read(
    `HB.url,HB.location,HB.name,HB.purchase_price,HB.sold_time,HB.field.Color
/location/1,Home,Attic,0,,
/item/2,Home / Cellar / Rack / Top,Vase,0,0001-01-01,Blue
/item/3,Home,Bike,80,2024-05-06,`,
  );
  expect(items).toMatchObject([
    {
      location: 'Home › Cellar Rack Top',
      purchasePriceMinor: null,
      goneReason: null,
      properties: { Color: 'Blue' },
    },
    { name: 'Bike', goneReason: 'sold', goneOn: '2024-05-06' },
  ]);
  expect(made.location.map(({ path }) => path)).toContain('Home › Attic');
  expect({ goneCount, remarks }).toEqual({ goneCount: 1, remarks: [] });
});

test('an .xlsx gives its likeliest sheet, with its days, numbers and errors', async () => {
  const { items, remarks, source } = await read(
    xlsxOf({
      About: [['Made in spring']],
      Sortly: [
        [
          'Subfolder-level1',
          'Primary Folder',
          'Entry Name',
          'Entry Type',
          'Price',
          'Value',
          'Expiry Date',
        ],
        [null, 'Shed', 'Rack', 'Folder'],
        [],
        ['Rack', 'Shed', 'Glue', 'Item', 10 / 3, 10, new Date('2028-03-01')],
        [null, null, 'Tape', 'Item', { xml: 't="e"><f>1/0</f><v>#DIV/0!</v>' }],
      ],
    }),
    'de',
  );
  expect(source.sheets).toHaveLength(2);
  expect(items).toMatchObject([
    {
      location: 'Shed › Rack',
      purchasePriceMinor: 333,
      currentValueMinor: null,
      expiryDate: '2028-03-01',
    },
    { name: 'Tape', notes: 'Price: #DIV/0!' },
  ]);
  expect(remarks).toEqual([expect.stringContaining('Row 5')]);
});

test('an .xlsx may have megabytes of formatted empty rows and of links', async () => {
  const parts = unzipSync(xlsxOf({ A: [['Name'], ['Lamp']] }));
  const path = 'xl/worksheets/sheet0.xml';
  const filler = `${'<row ht="20"/>'.repeat(2e5)}</sheetData>${'<hyperlink/>'.repeat(2e5)}`;
  parts[path] = strToU8(strFromU8(parts[path]).replace('</sheetData>', filler));
  expect((await read(zipSync(parts))).items).toMatchObject([{ name: 'Lamp' }]);
});

test('one slip does not turn a column’s days around', async () => {
  const { items, remarks } = await read('Name,Date\nA,11/25/21\nB,12/31/21\nC,13/1/21');
  expect(items.map((item) => item.purchaseDate)).toEqual(['2021-11-25', '2021-12-31', null]);
  expect(remarks).toEqual([expect.stringContaining('Row 4')]);
});

function declaring(size) {
  const path = 'xl/worksheets/sheet0.xml';
  const parts = { ...unzipSync(xlsxOf({ A: [['Name']] })), [path]: new Uint8Array(1e6) };
  const file = Buffer.from(zipSync(parts));
  file.writeUInt32LE(size, file.lastIndexOf(path) - 22);
  return file;
}

test.each([
  ['no rows', () => ''],
  ['no rows', () => 'Name,Price\n'],
  ['Row 3 has a quotation mark', () => 'Name,Qty\nLamp,1\n"Desk,2\nChair,3'],
  ['Row 2 has a quotation mark', () => 'Name,Qty\n"Big" lamp,1\n"Desk",2\n'],
  ['not a spreadsheet', () => '%PDF-1.7\nstream'],
  ['not a spreadsheet', () => Buffer.from('d0cf11e0a1b11ae1', 'hex')],
  ['not a spreadsheet', () => zipSync({ 'content.xml': strToU8('<a/>') })],
  ['damaged', () => xlsxOf({ A: [['Name'], ['Lamp']] }).slice(0, -30)],
  ['unpacks to more than 300 MB', () => declaring(4e9)],
  ['damaged', () => declaring(100)],
  ['1,000 columns', () => xlsxOf({ A: [['Name'], [...Array(16_000).fill(null), 'far']] })],
  ['A row has more than', () => xlsxOf({ A: [Array(900).fill('x'.repeat(30_000))] })],
  ['250,000 rows', () => `Name\n${'a\n'.repeat(250_000)}`],
])('a file is refused with “%s”', async (cause, make) => {
  await expect(read(make())).rejects.toThrow(cause);
});
