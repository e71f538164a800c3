import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { FROM_FILES, openAttachment, takeInAttachments } from '@/actions/capture/attachments';
import { takeInPhotos } from '@/actions/capture/intake';
import type { AppContext } from '@/actions/context';
import { readImageBase64 } from '@/actions/files/images';
import { sweepFiles, withFiles } from '@/actions/files/release';
import { shareFile } from '@/actions/files/share';
import { createTestContext } from '@/testing/context';

import { createImages } from '../../images';
import { createSharing } from '../../sharing';
import { disk } from '../disk';
import { storeOn } from '../store';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn(async () => ({})) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

let context: AppContext;
let unreleased = 0;
const launch = () => storeOn(disk, () => crypto.randomUUID());
const looseFiles = () => Paths.cache.list().filter((entry) => entry instanceof File);

function cached(content: string) {
  const file = new File(Paths.cache, crypto.randomUUID());
  file.write(content);
  return file.uri;
}

function shared<T>(object: T) {
  unreleased += 1;
  return { ...object, release: () => (unreleased -= 1) };
}

/** An image file holds its size as JSON. */
function manipulate(source: string | { width: number; height: number }) {
  let resized: typeof source = source;
  return shared({
    resize: (size: typeof source) => (resized = size),
    async renderAsync() {
      const { width, height } =
        typeof resized === 'string' ? JSON.parse(await new File(resized).text()) : resized;
      const saveAsync = async () => ({
        width,
        height,
        base64: 'AAAA',
        uri: cached(JSON.stringify({ width, height })),
      });
      return shared({ width, height, saveAsync });
    },
  });
}

beforeEach(async () => {
  jest.restoreAllMocks();
  for (const entry of [...Paths.cache.list(), ...Paths.document.list()]) entry.delete();
  jest.mocked(ImageManipulator.manipulate).mockImplementation(manipulate as never);
  context = {
    ...(await createTestContext()),
    files: launch(),
    images: createImages(),
    sharing: createSharing(),
  };
});

test('a photo is resized into the documents, and still opens after the app’s folder has moved', async () => {
  const assets = [{ uri: cached('{"width":4000,"height":3000}') }, { uri: cached('damaged') }];
  jest.mocked(launchImageLibraryAsync).mockResolvedValue({ assets } as never);
  const { added, problems } = await takeInPhotos(
    context,
    context.files.hold(),
    { from: 'gallery' },
    10,
  );
  expect(added).toMatchObject([{ width: 1400, height: 1050 }]);
  expect(problems).toEqual([expect.stringContaining('can’t be read')]);
  const { filePath } = added[0]!;

  const moved = new Directory('file:///mock/updated/');
  moved.create({ intermediates: true, idempotent: true });
  await new Directory(Paths.document, 'files').move(moved);
  jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved);

  expect(await context.files.uri(filePath)).toBe(`file:///mock/updated/files/${filePath}`);
  expect(await readImageBase64(context, filePath, { longEdge: 1024 })).toMatchObject({
    width: 1024,
    height: 768,
  });
  expect([unreleased, looseFiles(), await context.files.list('temporary')]).toEqual([0, [], []]);
});

test('a file is written in chunks, read at any offset, and shared under its name until the next launch', async () => {
  await withFiles(context, async (hold) => {
    const { path, write, close } = await hold.create('temporary', 'zip');
    await write(Uint8Array.of(1, 2, 3));
    await write(Uint8Array.of(4, 5));
    await close();
    const reader = await context.files.open(path);
    expect([reader.size, ...(await reader.read(3, 9)), ...(await reader.read(0, 1))]).toEqual([
      5, 4, 5, 1,
    ]);
    await reader.close();
    await shareFile(context, { path, name: 'Backup.zip', mime: 'application/zip' });
  });
  const [uri] = jest.mocked(shareAsync).mock.lastCall!;
  expect(uri).toMatch(/\/Backup\.zip$/);
  await sweepFiles(context);
  expect(new File(uri).size).toBe(5);
  await sweepFiles({ ...context, files: launch() });
  expect(new File(uri).exists).toBe(false);
});

test('a picked PDF is stored, and opens in the platform’s way', async () => {
  const assets = [{ uri: cached('%PDF-1.7'), name: 'Invoice.pdf' }];
  jest.mocked(getDocumentAsync).mockResolvedValue({ assets } as never);
  const { added } = await takeInAttachments(context, context.files.hold(), FROM_FILES);
  await openAttachment(context, added[0]!);
  const onAndroid = Platform.OS === 'android';
  expect(onAndroid ? startActivityAsync : shareAsync).toHaveBeenLastCalledWith(
    expect.stringMatching(onAndroid ? /VIEW$/ : /\/Invoice\.pdf$/),
    expect.objectContaining({ [onAndroid ? 'type' : 'mimeType']: 'application/pdf' }),
  );
  expect(await context.files.size(added[0]!.filePath)).toBe(8);
  expect(looseFiles()).toEqual([]);
});
