import { createTestContext } from '@/testing/context';
import { previewOf, withNames } from '@/testing/spreadsheets';

let app;
beforeAll(async () => {
  app = await createTestContext({ premium: true });
});

async function read(content) {
  const { items, made, remarks } = await previewOf(app, content);
  return { items: items.map((item) => withNames(item, made)), remarks };
}

test('UTF-8 keeps its letters wherever the sample of it ends', async () => {
  for (const padding of ['', 'x', 'xx']) {
    const notes = padding + 'Gläser für 5 € '.repeat(40) + '冷蔵庫'.repeat(60);
    expect((await read(`Name,Notes\nBox,${notes}`)).items).toMatchObject([{ notes }]);
  }
});

test.each([
  ['Item #,Item/Description\nA-1,Sofa', 'Sofa'],
  ['Item,Description\n1,Sofa', 'Sofa'],
  ['Artikel,Produkt\n4711,Sofa', 'Sofa'],
  ['Shop,Name/Description\nCorner store,Sofa', 'Sofa'],
  ['Title,Author\n1984,Orwell', '1984'],
])('the names are found in %j', async (file, name) => {
  expect((await read(file)).items).toMatchObject([{ name }]);
});

test.each(['Anz.', 'No. of items', 'Bottles', 'Piezas'])('%s is a quantity', async (heading) => {
  expect((await read(`Name,${heading}\nRioja,6`)).items).toMatchObject([{ quantity: 6 }]);
});

test.each(['Kitchen total', 'Subtotal Kitchen', 'Summe Küche', 'Total Cuisine'])(
  'the row “%s” is no item',
  async (label) => {
    const { items, remarks } = await read(`Name,Qty,Price\nPlate,8,5\n${label},,40\nBed,1,600`);
    expect(items).toMatchObject([{ name: 'Plate' }, { name: 'Bed' }]);
    expect(remarks).toEqual([expect.stringContaining('it is a total')]);
  },
);

test('a full row that is only named like a total is kept, and pointed out', async () => {
  const { items, remarks } = await read('Title,Year\nAlien,1979\nTotal Recall,1990');
  expect(items).toHaveLength(2);
  expect(remarks).toEqual([expect.stringContaining('Row 3')]);
});

test.each([
  ['Name;Qty;Price;Value\nChair;6;$245.50;$1,473.00\nDesk;1;$90;$90', null],
  ['Name;Menge;Einzeln;Betrag\nStuhl;6;245,50;1.473\nTisch;;90;90', null],
  ['Name;Qty;Price;Value\nChair;2;245.50;491\nDesk;1;90;40', 49_100],
])('a row’s total is not multiplied again in %j', async (file, currentValueMinor) => {
  const { items } = await read(file);
  expect(items[0]).toMatchObject({ purchasePriceMinor: 24_550, currentValueMinor });
});

test('a code that a spreadsheet has rounded is pointed out, and an empty amount is not', async () => {
  const { items, remarks } = await read('Name,ISBN,Value\nNovel,9.78207E+12,$ -');
  expect(items).toMatchObject([
    { barcode: null, currentValueMinor: null, notes: 'ISBN: 9.78207E+12' },
  ]);
  expect(remarks).toEqual([expect.stringContaining('cut its last digits')]);
});

test('a quantity may name its pieces, but no other unit', async () => {
  const { items, remarks } = await read('Name,Qty\nA,6 Stk.\nB,2x\nC,× 3\nD,4 pcs\nE,5 kg\nF,x');
  expect(items.map(({ quantity }) => quantity)).toEqual([6, 2, 3, 4, 1, 1]);
  expect(remarks).toHaveLength(2);
});
