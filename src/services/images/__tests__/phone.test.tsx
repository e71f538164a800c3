import { createCanvas, loadImage } from '@napi-rs/canvas';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

import { createImages } from '..';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

let unreleased = 0;
function shared(object) {
  unreleased += 1;
  return { ...object, release: () => (unreleased -= 1) };
}

function drawn(width, height, draw) {
  const canvas = createCanvas(width, height);
  draw(canvas.getContext('2d'));
  return canvas;
}

function cached(canvas, format) {
  const file = new File(Paths.cache, crypto.randomUUID());
  file.write(new Uint8Array(canvas.encodeSync(format)));
  return file;
}

/** Real pixels through Skia, which like Android turns what is transparent black in a JPEG. */
function manipulate(source) {
  const steps = [];
  return shared({
    resize: ({ width, height }) =>
      steps.push((image) =>
        drawn(width, height, (pen) => pen.drawImage(image, 0, 0, width, height)),
      ),
    crop: ({ originX, originY, width, height }) =>
      steps.push((image) => {
        if (originX + width > image.width || originY + height > image.height) {
          throw new Error('Invalid crop');
        }
        return drawn(width, height, (pen) => pen.drawImage(image, -originX, -originY));
      }),
    async renderAsync() {
      const loaded =
        source.canvas ?? (await loadImage(Buffer.from(await new File(source).bytes())));
      const { width, height } = loaded;
      const start = drawn(width, height, (pen) => pen.drawImage(loaded, 0, 0));
      const canvas = steps.reduce((image, step) => step(image), start);
      const size = { width: canvas.width, height: canvas.height };
      const saveAsync = async ({ format }) => ({ ...size, uri: cached(canvas, format).uri });
      return shared({ ...size, canvas, saveAsync });
    },
  });
}

/** Gives the JPEG's size, and its colour at a point as three bits. */
async function saved(canvas, format, bound) {
  jest.mocked(ImageManipulator.manipulate).mockImplementation(manipulate);
  const original = cached(canvas, format);
  const { uri } = await createImages().decode(original.uri, (image) =>
    image.save({ quality: 0.8, ...bound }),
  );
  const jpeg = await loadImage(Buffer.from(await new File(uri).bytes()));
  [original, new File(uri)].forEach((file) => file.delete());
  expect([unreleased, Paths.cache.list()]).toEqual([0, []]);
  const pen = drawn(jpeg.width, jpeg.height, (on) => on.drawImage(jpeg, 0, 0)).getContext('2d');
  const colorAt = ([x, y]) =>
    [...pen.getImageData(x, y, 1, 1).data.slice(0, 3)].map((value) => value >> 7).join('');
  return { size: [jpeg.width, jpeg.height], colorsAt: (...points) => points.map(colorAt) };
}

function paint(pen, color, ...box) {
  pen.fillStyle = color;
  pen.fillRect(...box);
}

test.each(['png', 'webp'])('what is transparent in a %s becomes white', async (format) => {
  const logo = drawn(602, 400, (pen) => paint(pen, 'red', 0, 0, 200, 200));
  const { size, colorsAt } = await saved(logo, format, { longEdge: 301 });
  expect(size).toEqual([301, 200]);
  expect(colorsAt([50, 50], [250, 50], [50, 190])).toEqual(['100', '111', '111']);
});

test('a long receipt is laid side by side, its top on the left', async () => {
  const receipt = drawn(1000, 6000, (pen) =>
    ['red', 'lime', 'blue', 'black'].forEach((color, at) =>
      paint(pen, color, 0, at * 1500, 1000, 1500),
    ),
  );
  const { size, colorsAt } = await saved(receipt, 'jpeg', { longEdge: 1024, cutsStrips: true });
  expect(size).toEqual([670, 1024]);
  expect(colorsAt([9, 9], [9, 900], [660, 100], [660, 1015])).toEqual(['100', '010', '001', '000']);
});
