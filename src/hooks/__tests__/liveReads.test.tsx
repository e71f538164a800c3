import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { OpenAppContext, OwnerSetupContext } from '@/providers/contexts';
import { createLiveClient } from '@/providers/liveReads';
import { readKey } from '@/providers/readKeys';
import { createTestContext } from '@/testing/context';

import { useLivePages } from '../useLivePages';
import { useLiveRead } from '../useLiveRead';

const PATIENTLY = { timeout: 20_000 };

let app, client, setup;
beforeEach(async () => {
  app = await createTestContext();
  await app.db.write((sql) =>
    sql.exec('CREATE TABLE shelf2 (label TEXT); CREATE TABLE shelf (label TEXT)'),
  );
  client = createLiveClient(app.db);
  setup = { scope: { today: '2027-01-06' } };
});
afterEach(() => client.clear());

const wrapper = ({ children }) => (
  <QueryClientProvider client={client}>
    <OpenAppContext value={app}>
      <OwnerSetupContext value={setup}>{children}</OwnerSetupContext>
    </OpenAppContext>
  </QueryClientProvider>
);
const add = (table, label) =>
  app.db.write((sql) => sql.run(`INSERT INTO ${table} VALUES (?)`, [label]));
const shows = (hook, data) => waitFor(() => expect(hook.result.current).toEqual(data), PATIENTLY);

const readLabels = jest.fn(async (sql, from) => {
  const rows = await sql.all('SELECT label FROM shelf2 WHERE label >= ?', [from]);
  return rows.map(({ label }) => label);
});

test('a read follows its arguments and its own table, whose name may hold a digit', async () => {
  const hook = renderHook((from) => useLiveRead(readLabels, [from]).data, {
    wrapper,
    initialProps: 'a',
  });
  await shows(hook, []);
  readLabels.mockClear();
  await act(() => add('shelf', 'elsewhere'));
  await act(() => app.db.read(async () => undefined));
  expect(readLabels).not.toHaveBeenCalled();
  await act(() => add('shelf2', 'jars'));
  await shows(hook, ['jars']);
  hook.rerender('k');
  await shows(hook, []);
});

test.each(['closes', 'stays'])(
  'a screen opened after a write never sees older data, when the last one %s',
  async (fate) => {
    const last = renderHook(() => useLiveRead(readLabels, ['a']).data, { wrapper });
    await shows(last, []);
    const written = add('shelf2', 'jars');
    // Holds the queue, so that the read cannot catch up before the next screen opens.
    let release;
    void app.db.read(() => new Promise((resolve) => (release = resolve)));
    await act(() => written);
    if (fate === 'closes') last.unmount();

    const seen = [];
    const next = renderHook(
      () => {
        const { data } = useLiveRead(readLabels, ['a']);
        seen.push(data);
        return data;
      },
      { wrapper },
    );
    release();
    await shows(next, ['jars']);
    expect(seen).not.toContainEqual([]);
  },
);

test('a new scope reads the pages again without dropping any', async () => {
  const readPage = async (_, prefix, { today }, offset) => ({
    rows: [`${prefix}${offset} ${today}`],
    hasMore: true,
  });
  let loadMore;
  const hook = renderHook(
    () => {
      const read = useLivePages(readPage, '#');
      loadMore = read.loadMore;
      return read.data?.pages.flatMap(({ rows }) => rows);
    },
    { wrapper },
  );
  await shows(hook, ['#0 2027-01-06']);
  act(() => void loadMore());
  await shows(hook, ['#0 2027-01-06', '#1 2027-01-06']);
  setup = { scope: { today: '2027-01-07' } };
  hook.rerender();
  await shows(hook, ['#0 2027-01-07', '#1 2027-01-07']);
});

test('a large argument is looked through once, and is told apart by its content', () => {
  const ids = (last) => [...Array.from({ length: 5000 }, (_, n) => `id ${n}`), last];
  const toJSON = jest.fn(() => ids('a'));
  const large = { toJSON };
  expect(readKey(readLabels, [large])).toEqual(readKey(readLabels, [ids('a')]));
  expect(readKey(readLabels, [large])).not.toEqual(readKey(readLabels, [ids('b')]));
  expect(readKey(readLabels, [large])).not.toEqual(readKey(add, [large]));
  expect(JSON.stringify(readKey(readLabels, [large])).length).toBeLessThan(60);
  expect(toJSON).toHaveBeenCalledTimes(1);
});
