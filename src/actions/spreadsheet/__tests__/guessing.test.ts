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
