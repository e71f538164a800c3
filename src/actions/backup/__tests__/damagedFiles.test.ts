import { unzipSync, zipSync } from 'fflate';

import { DRILL, furnish } from '@/testing/backup/household';
import { backUp, contentsOf, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';

let backup;
let whole;
let target;
let approve;

beforeAll(async () => {
  const source = await createTestContext({ premium: true });
  await furnish(source);
  [backup, whole] = [await backUp(source), await contentsOf(source)];
});

beforeEach(async () => {
  target = await createTestContext();
  await fill(target, [{ name: 'Mine' }]);
  approve = jest.fn(async () => true);
});

function withFlipped(content) {
  const copy = Buffer.from(backup);
  copy[copy.indexOf(content)] ^= 1;
  return copy;
}

const wholeBut = (change) => ({
  ...whole,
  items: whole.items.map((item) => ({ ...item, ...change(item) })),
});
const lossesAsked = () => approve.mock.calls.map(([{ losses }]) => losses);

test('a photo with a bad checksum costs only itself, and each item that shared it is named', async () => {
  await restore(target, withFlipped('photo of the drill'), { approve });
  const loss = { itemName: DRILL, photos: 1, attachmentNames: [] };
  expect(lossesAsked()).toMatchObject([undefined, [loss, loss]]);
  expect(await contentsOf(target)).toEqual(wholeBut(() => ({ photos: [] })));
  expect(await target.files.list('stored')).toHaveLength(1);
});

test('an invoice that is missing from the archive is named', async () => {
  const rest = unzipSync(backup, { filter: ({ name }) => !name.endsWith('.pdf') });
  await restore(target, zipSync(rest), { approve });
  expect(lossesAsked()[1][0]).toMatchObject({ photos: 0, attachmentNames: ['Invoice.pdf'] });
  expect(await contentsOf(target)).toEqual(wholeBut(() => ({ attachments: [] })));
});

test('a no to the rest changes nothing', async () => {
  const before = await contentsOf(target);
  approve.mockImplementation(async ({ losses }) => !losses);
  expect(await restore(target, withFlipped('%PDF-1.4'), { approve })).toBeNull();
  expect(await contentsOf(target)).toEqual(before);
  expect(await target.files.list('stored')).toEqual([]);
});

test('a photo stands in for its damaged thumbnail, without a question', async () => {
  await restore(target, withFlipped('its thumbnail'), { approve });
  expect(lossesAsked()).toEqual([undefined]);
  expect(await contentsOf(target)).toEqual(
    wholeBut(({ photos }) => ({
      photos: photos.map((photo) => ({ ...photo, thumbPath: photo.filePath })),
    })),
  );
});
