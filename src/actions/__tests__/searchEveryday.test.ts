import { KINDS, OTHER_NAMES } from '@/testing/everydayNames';
import { inventory, search } from '@/testing/searching';

async function shareListed(pairs: typeof KINDS, countsRelated: boolean) {
  const context = await inventory(pairs.map(([, item]) => item));
  let found = 0;
  for (const [typed, item] of pairs) {
    const listed: string[] = [];
    for (let [offset, more] = [0, true]; more && !listed.includes(item);) {
      const { names, relatedNames, guess, hasMore } = await search(context, typed, offset);
      if (countsRelated) listed.push(...names, ...relatedNames);
      else if (!guess) listed.push(...names);
      [offset, more] = [offset + names.length + relatedNames.length, hasMore];
    }
    if (listed.includes(item)) found += 1;
  }
  return found / pairs.length;
}

test('85% of everyday other names are true matches', async () => {
  expect(await shareListed(OTHER_NAMES, false)).toBeGreaterThanOrEqual(0.85);
});

test('85% of everyday things are listed under their kind', async () => {
  expect(await shareListed(KINDS, true)).toBeGreaterThanOrEqual(0.85);
});
