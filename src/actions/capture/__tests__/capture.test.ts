import { readFileSync } from 'node:fs';

import { LIMITS } from '@/core/limits';
import { queryOf } from '@/core/query/query';
import { itemsWithBarcode } from '@/repositories/barcodes';
import { readItem } from '@/repositories/items';
import { findAllIds } from '@/repositories/query/finding';
import { readScope } from '@/repositories/query/scope';
import { createTestContext, type TestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { scratchFile } from '@/testing/standIns/files';
import { fakeImage } from '@/testing/standIns/images';

import { endHold } from '../../files/release';
import { withKind, withName } from '../attachmentNames';
import { FROM_FILES, openAttachment, takeInAttachments } from '../attachments';
import { takeInPhotos } from '../intake';
import { LARGEST_IMAGE_BYTES } from '../originals';
import { attachLatePicture, lookUpBarcode, requestProduct } from '../products';

const { signal } = new AbortController();
const image = (width: number, height: number) => fakeImage({ width, height });
const HEIC = '\0\0\0\x18ftypmif1\0\0\0\0mif1heic';
let context: TestContext;
const content = async (path = '') => String(await context.files.bytes(path));

beforeEach(async () => {
  context = await createTestContext();
});

describe('photos', () => {
  test('are bounded, never enlarged, and leave no original behind', async () => {
    context.files.nextImages = [
      scratchFile('big.jpg', image(3000, 4000)),
      scratchFile('notes.jpg', 'words'),
      scratchFile('small.jpg', image(200, 100)),
      scratchFile('extra.jpg', image(10, 10)),
    ];
    const hold = context.files.hold();
    const { added, problems } = await takeInPhotos(context, hold, { from: 'gallery' }, 2);
    expect(added).toMatchObject([
      { width: 1050, height: 1400 },
      { width: 200, height: 100 },
    ]);
    expect(await content(added[0]?.thumbPath)).toBe(image(240, 320));
    expect(problems).toEqual([
      expect.stringMatching(/notes\.jpg.*can’t be read/),
      expect.stringMatching(/room for 2/),
    ]);
    expect(await context.files.list('temporary')).toEqual([]);
  });

  test('name every HEIC that cannot be read, whatever it is called, and keep the others', async () => {
    context.files.nextImages = [
      scratchFile('a.HEIC', HEIC),
      scratchFile('good.heic', image(30, 40)),
      scratchFile('b.jpg', HEIC),
    ];
    expect(
      await takeInPhotos(context, context.files.hold(), { from: 'gallery' }, 10),
    ).toMatchObject({
      added: [{ width: 30 }],
      problems: [expect.stringMatching(/“a\.HEIC”, “b\.jpg”\. HEIC .* as JPEG/)],
    });
  });

  test.each([0, 20, 40])(
    'name a disk that fills up after %i bytes, and leave nothing',
    async (free) => {
      context.files.freeBytes = free;
      const hold = context.files.hold();
      const uri = scratchFile('shot.jpg', image(4000, 3000));
      expect(await takeInPhotos(context, hold, { from: 'camera', uri }, 10)).toEqual({
        added: [],
        problems: [expect.stringContaining('storage is full')],
      });
      await endHold(context, hold);
      expect(await context.files.list('stored')).toEqual([]);
    },
  );
});

describe('attachments', () => {
  function attach(name: string, bytes: string | Uint8Array) {
    context.files.nextPick = scratchFile(name, bytes);
    return takeInAttachments(context, context.files.hold(), FROM_FILES);
  }

  async function photograph(itemName) {
    const source = { from: 'camera', uri: scratchFile('shot.jpg', image(900, 1200)) };
    return (await takeInAttachments(context, context.files.hold(), source, itemName)).added[0];
  }

  test('from the camera are named after their kind, their item and the day', async () => {
    const receipt = await photograph(' Laptop ');
    expect(receipt.name).toBe('Receipt, Laptop, Jan 6, 2027');
    expect(withKind(receipt, 'document').name).toBe('Document, Laptop, Jan 6, 2027');
    expect((await photograph('')).name).toBe('Receipt, Jan 6, 2027');
    expect((await photograph('x'.repeat(500))).name).toMatch(/^Receipt, x{60}, Jan 6, 2027$/);
  });

  test('keep a name that the owner gave, and leave the app with an extension', async () => {
    const renamed = withName(await photograph('Laptop'), ' Bill  no. 5 ');
    expect(withKind(renamed, 'document')).toMatchObject({ kind: 'document', name: 'Bill no. 5' });
    await openAttachment(context, renamed);
    expect(context.sharing.opened).toMatchObject([{ name: 'Bill no. 5.jpg' }]);
    for (const typed of [' ', 'x'.repeat(121)]) {
      expect(() => withName(renamed, typed)).toThrow(expect.objectContaining({ field: 'name' }));
    }
  });

  test('keep a PDF as it is, whatever its name, and open under that name', async () => {
    const { added } = await attach('Invoice 12.2026', '\n%PDF-1.7 body');
    await openAttachment(context, added[0]!);
    const [opened] = context.sharing.opened;
    expect(opened).toMatchObject({ name: 'Invoice 12.2026.pdf', mime: 'application/pdf' });
    expect(readFileSync(opened!.uri, 'utf8')).toBe('\n%PDF-1.7 body');
  });

  test.each([
    [image(3000, 4000), image(2121, 2828)],
    [image(800, 7000), image(800, 7000)],
  ])('keep %s legible', async (original, stored) => {
    const [added] = (await attach('receipt.HEIC', original)).added;
    expect(added).toMatchObject({ name: 'receipt.jpg', mime: 'image/jpeg' });
    expect(await content(added?.filePath)).toBe(stored);
  });

  test.each([
    ['Invoice 2024.03.Shop', 'Invoice 2024.03.Shop.jpg'],
    ['shop.com', 'shop.com.jpg'],
    ['Scan.final.JPEG', 'Scan.final.jpg'],
  ])('name %s %s', async (name, stored) => {
    expect((await attach(name, image(30, 40))).added).toMatchObject([{ name: stored }]);
  });

  test('take an image of 100 MB and no more', async () => {
    const padded = (size: number) => Buffer.alloc(size, `${image(8000, 6000)}\n`);
    expect((await attach('a.jpg', padded(LARGEST_IMAGE_BYTES))).added).toHaveLength(1);
    expect((await attach('b.jpg', padded(LARGEST_IMAGE_BYTES + 1))).problems).toEqual([
      expect.stringMatching(/b\.jpg.*limit is 100 MB/),
    ]);
    expect((await attach('c.heic', HEIC)).problems).toEqual([expect.stringContaining('as JPEG')]);
  });

  test('take a PDF of 25 MB and no more, and only a PDF or an image', async () => {
    const pdf = (size: number) => Buffer.alloc(size, '%PDF-');
    expect((await attach('a.pdf', pdf(LIMITS.attachmentBytes))).added).toHaveLength(1);
    expect((await attach('b.pdf', pdf(LIMITS.attachmentBytes + 1))).problems).toEqual([
      expect.stringMatching(/b\.pdf.*25\.1 MB.*limit is 25 MB/),
    ]);
    expect((await attach('c.pdf', '')).problems).toEqual([
      expect.stringContaining('neither a PDF'),
    ]);
    expect(await context.files.list('temporary')).toEqual([]);
  });
});

describe('barcodes', () => {
  test('a UPC-E is also looked up in its long form', async () => {
    context.productLookup.replies['0042100005264'] = {
      status: 1,
      product: { product_name: 'Gum' },
    };
    expect(await lookUpBarcode(context, '04252614', signal)).toMatchObject({
      product: { name: 'Gum' },
    });
  });

  test('nothing is asked while offline', async () => {
    const find = jest.spyOn(context.productLookup, 'find');
    context.network.online = false;
    expect(await lookUpBarcode(context, '04252614', signal)).toEqual({ outcome: 'offline' });
    expect(find).not.toHaveBeenCalled();
  });

  test('an item is found however its code was saved', async () => {
    const same = ['04252614', '042100005264', '0042100005264', '0 42100-00526 4', '00042100005264'];
    await fill(
      context,
      [...same, '4006381333931'].map((barcode) => ({ name: barcode, barcode })),
    );
    const found = await context.db.read((sql) => itemsWithBarcode(sql, '0042100005264'));
    expect(found.map(({ name }) => name).reverse()).toEqual(same);
  });
});

describe('a scanned code finds', () => {
  const namesFor = async (code: string) =>
    (await context.db.read((sql) => itemsWithBarcode(sql, code))).map(({ name }) => name).sort();
  const books = [
    { name: 'New', barcode: '9783161484100' },
    { name: 'Noted', values: { ISBN: '316148410X' } },
    { name: 'Old', barcode: '3-16-148410-x' },
  ];

  test('a book by either of its numbers', async () => {
    await fill(context, books);
    expect(await namesFor('9783161484100')).toEqual(['New', 'Noted', 'Old']);
  });

  test.each(['9783161484100', '978-3-16-148410-0', '316148410x', '3-16-148410-X'])(
    'the same books as a search for %s',
    async (text) => {
      const ids = await fill(context, books);
      await fill(context, [{ name: 'Another', barcode: '9780306406157' }]);
      const found = await context.db.read(async (sql) =>
        findAllIds(sql, queryOf({ text }), await readScope(sql, context.clock.now())),
      );
      expect(found.sort()).toEqual(ids.sort());
    },
  );

  test('items by their whole barcode or text property, and by nothing else', async () => {
    await fill(context, [
      { name: 'Tagged', barcode: 'SN-42' },
      { name: 'Plate', values: { 'Serial number': 'sn 42' } },
      { name: 'Longer', values: { 'Serial number': 'SN-421' } },
      { name: 'SN-42', notes: 'SN-42' },
    ]);
    expect(await namesFor('SN42')).toEqual(['Plate', 'Tagged']);
    expect(await namesFor("SN%' OR 1 --")).toEqual([]);
  });
});

describe('a product’s picture that arrives after the save', () => {
  const barcode = '4006381333931';
  const own = { filePath: 'own.jpg', thumbPath: 'own.jpg', width: 4, height: 3 };

  test.each([
    ['is attached', { barcode }, [300], 2],
    ['gives way to the owner’s photo', { barcode, photos: [own] }, [4], 0],
    ['is not put on an item whose code was changed', { barcode: '96385074' }, [], 0],
  ])('%s', async (_, fields, widths, storedFiles) => {
    const url = 'https://images.openfoodfacts.org/front.jpg';
    context.productLookup.replies[barcode] = { status: 1, product: { image_url: url } };
    context.productLookup.images[url] = Buffer.from(image(300, 400));
    const [id = ''] = await fill(context, [{ name: 'Pen', ...fields }]);
    await attachLatePicture(context, id, requestProduct(context, barcode, signal));
    const item = await context.db.read((sql) => readItem(sql, id));
    expect(item?.photos.map(({ width }) => width)).toEqual(widths);
    expect(await context.files.list('stored')).toHaveLength(storedFiles);
    expect(await context.files.list('temporary')).toEqual([]);
  });
});
