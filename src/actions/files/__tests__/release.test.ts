import { deleteItems } from '@/actions/deleting/deleteItems';
import { BLANK_ITEM } from '@/core/item';
import { safeFileName } from '@/services/files/paths';
import { createTestContext } from '@/testing/context';

import { addItem, duplicateItem, editItem } from '../../items';
import { endHold, sweepFiles, withFiles } from '../release';
import { shareFile } from '../share';

async function withLamp() {
  const context = await createTestContext();
  const { put, list } = context.files;
  const [filePath, thumbPath, pdf] = [
    await put('jpg', 'a'),
    await put('jpg', 'b'),
    await put('pdf', 'c'),
  ];
  const lamp = {
    ...BLANK_ITEM,
    name: 'Lamp',
    photos: [{ filePath, thumbPath, width: 4, height: 3 }],
    attachments: [
      {
        kind: 'invoice' as const,
        name: 'a.pdf',
        filePath: pdf,
        mime: 'application/pdf',
        extracted: null,
      },
    ],
  };
  return { context, lamp, pdf, id: await addItem(context, lamp), stored: () => list('stored') };
}

test('a duplicate outlives its original, and the last delete removes the files', async () => {
  const { context, id, stored } = await withLamp();
  const copy = await duplicateItem(context, id);
  await deleteItems(context, [id]);
  expect(await stored()).toHaveLength(3);
  await deleteItems(context, [copy]);
  expect(await stored()).toEqual([]);
});

test('an edit removes only the files that it drops', async () => {
  const { context, id, lamp, pdf, stored } = await withLamp();
  await editItem(context, id, { ...lamp, photos: [] });
  expect(await stored()).toEqual([pdf]);
});

test('the sweep takes strays, but not what rows name or a job holds', async () => {
  const { context, stored } = await withLamp();
  const named = await stored();
  await context.files.put('jpg', 'stray');
  const hold = context.files.hold();
  const drafts = [await hold.create('stored', 'jpg'), await hold.create('temporary', 'zip')];
  for (const draft of drafts) await draft.close();

  await sweepFiles(context);
  expect((await stored()).sort()).toEqual([...named, drafts[0]?.path].sort());
  expect(await context.files.list('temporary')).toHaveLength(1);

  await endHold(context, hold);
  expect(await stored()).toEqual(named);
  expect(await context.files.list('temporary')).toEqual([]);
});

test('files deleted during a backup last until it ends', async () => {
  const { context, id, stored } = await withLamp();
  await withFiles(context, async (hold) => {
    hold.keepAllStored();
    await deleteItems(context, [id]);
    await sweepFiles(context);
    expect(await stored()).toHaveLength(3);
  });
  expect(await stored()).toEqual([]);
});

test('nothing is removed while the rows cannot be read', async () => {
  const { context, stored } = await withLamp();
  await context.db.close();
  await sweepFiles(context);
  expect(await stored()).toHaveLength(3);
});

test('a path outside the store counts as missing', async () => {
  const { context, pdf } = await withLamp();
  const path = `../stored/${pdf}`;
  expect(await context.files.uri(path)).toBeNull();
  await expect(shareFile(context, { path, name: 'a', mime: 'a/b' })).rejects.toThrow('no longer');
});

test.each([
  ['../a/b: c?.pdf', 'a b c.pdf'],
  ['Invoice [2024] ^1.pdf', 'Invoice 2024 1.pdf'],
  ['.pdf', 'file.pdf'],
  [`${'ü'.repeat(300)}.zip`, `${'ü'.repeat(50)}.zip`],
])('a shared file gets a name that file systems take (%#)', (name, safe) => {
  expect(safeFileName(name)).toBe(safe);
});
