import fc from 'fast-check';

import { addDays } from '@/core/days';
import { GONE_REASONS } from '@/core/ownership';
import { decodeQuery, encodeQuery } from '@/core/query/codec';
import { BUILT_IN_SORTS, propertySubject, queryOf, withCondition } from '@/core/query/query';
import { BUILT_IN_SUBJECTS, OPERATORS, optionsOf, typeOf } from '@/core/query/subjects';
import { UNSET_OPTION } from '@/repositories/groups';
import { readItems, seqsOf } from '@/repositories/items';
import { createTestContext } from '@/testing/context';
import { evaluateQuery } from '@/testing/evaluateQuery';
import { fill } from '@/testing/fill';
import { fileRows, GENERATED_PROPERTIES, generateSeeds } from '@/testing/generate';
import { FIRST_SEED } from '@/testing/jest/seed';

import { countOptions } from '../counts';
import { findAllSeqs, findPage, findTotals } from '../finding';
import { readScope } from '../scope';

const HOUR = 3_600_000;

async function inventory(seed, size) {
  const context = await createTestContext({ now: '2027-01-01T23:30:00' });
  const seeds = generateSeeds(size, FIRST_SEED + seed, '2027-01-06').map((each, n) => ({
    ...each,
    ...fileRows(n),
    lentTo: n % 4 === 0 ? (each.brand ?? 'Zoë') : null,
    dueBack: n % 8 === 0 ? addDays('2027-01-06', n - 30) : null,
    goneReason: GONE_REASONS[(n + 4) % 23] ?? null,
  }));
  const ids = [];
  // Added over several days, on both sides of midnight.
  for (let start = 0; start < size; start += 40) {
    ids.push(...(await fill(context, seeds.slice(start, start + 40), GENERATED_PROPERTIES)));
    context.clock.advance(11.25 * HOUR);
  }
  return context.db.read(async (sql) => ({
    sql,
    items: await readItems(sql, await seqsOf(sql, ids)),
    scope: await readScope(sql, context.clock.now()),
  }));
}

function anyQuery({ items, scope: { catalog, today } }) {
  const properties = catalog.properties.map(({ id }) => propertySubject(id));
  const day = fc
    .oneof(fc.integer({ min: -6, max: 1 }), fc.integer({ min: -2000, max: 0 }))
    .map((n) => addDays(today, n));
  const amounts = items.map((item) => ((item.purchasePriceMinor ?? 0) / 100).toFixed(2));
  const words = items.flatMap(({ brand }) =>
    brand ? [brand.toUpperCase(), brand.slice(1, 3)] : [],
  );
  const operands = {
    text: fc.constantFrom('1', '-', '%', '_', "'", ...words),
    number: fc.integer({ min: 1945, max: 2030 }).map(String),
    amount: fc.constantFrom(...amounts),
    date: day,
    itemDate: day,
    stamp: day,
    deadline: fc.integer({ min: -400, max: 900 }).map((n) => addDays(today, n)),
  };
  function anyCondition(subject) {
    const type = typeOf(subject, catalog);
    return fc.constantFrom(...OPERATORS[type]).chain((op) => {
      const option = fc.constantFrom(null, 'deleted', ...optionsOf(subject, catalog));
      const rest = {
        ...(op.endsWith('Of') && {
          values: fc.uniqueArray(option, { minLength: 1, maxLength: 4 }),
        }),
        ...(subject === 'location' &&
          op === 'anyOf' && {
            orNamed: fc.option(fc.constantFrom('Drill', 'box', 'black', 'bla'), {
              nil: undefined,
              freq: 2,
            }),
          }),
        ...(op === 'period' && {
          unit: fc.constantFrom('month', 'year'),
          offset: fc.constantFrom(-1, 0, 1),
        }),
        ...(['equals', 'contains'].includes(op) && { value: operands[type] }),
        ...(op === 'range' && { min: fc.option(operands[type]), max: fc.option(operands[type]) }),
        ...(op.endsWith('Days') && { days: fc.oneof(fc.nat(4), fc.nat(900)) }),
      };
      return fc.record(rest).map((test) => ({ subject, op, ...test }));
    });
  }
  const condition = fc
    .constantFrom(...Object.keys(BUILT_IN_SUBJECTS), ...properties)
    .chain(anyCondition);
  const sort = fc.record({
    by: fc.constantFrom(...BUILT_IN_SORTS, ...properties, 'property:deleted'),
    descending: fc.boolean(),
  });
  return fc
    .record({
      conditions: fc.uniqueArray(condition, { maxLength: 3, selector: ({ subject }) => subject }),
      sort: fc.option(sort),
    })
    .map(queryOf);
}

test.each([
  [1, 3],
  [2, 120],
  [3, 400],
])('SQL agrees with plain JavaScript on inventory %i, of %i items', async (seed, size) => {
  const stock = await inventory(seed, size);
  const { sql, items, scope } = stock;
  let nonEmpty = 0;
  await fc.assert(
    fc.asyncProperty(anyQuery(stock), fc.integer({ min: 1, max: 12 }), async (query, pageSize) => {
      const { ids, count, totalMinor } = evaluateQuery(items, query, scope);
      if (count > 0) nonEmpty += 1;
      expect(await findTotals(sql, query, scope)).toEqual({ count, totalMinor });
      expect(await findAllSeqs(sql, query, scope)).toEqual(await seqsOf(sql, ids));
      for (let offset = 0; offset < 4 * pageSize; offset += pageSize) {
        const { rows, hasMore } = await findPage(sql, query, scope, offset, pageSize);
        expect(rows.map(({ id }) => id)).toEqual(ids.slice(offset, offset + pageSize));
        expect(hasMore).toBe(count > offset + pageSize);
      }
      expect(decodeQuery(encodeQuery(query))).toEqual(query);
    }),
    { numRuns: 250 },
  );
  expect(nonEmpty).toBeGreaterThan(50);
});

test('each option is counted as choosing it alone would count', async () => {
  const stock = await inventory(4, 150);
  const { sql, items, scope } = stock;
  const listed = scope.catalog.properties.filter(({ type }) =>
    ['choice', 'boolean'].includes(type),
  );
  const subjects = fc.constantFrom(
    'category',
    'location',
    ...listed.map(({ id }) => propertySubject(id)),
  );
  await fc.assert(
    fc.asyncProperty(anyQuery(stock), subjects, async (query, subject) => {
      const counts = await countOptions(sql, query, subject, scope);
      for (const option of [null, ...optionsOf(subject, scope.catalog)]) {
        const chosen = withCondition(query, subject, { op: 'anyOf', values: [option] });
        expect(counts[option ?? UNSET_OPTION] ?? 0).toBe(evaluateQuery(items, chosen, scope).count);
      }
    }),
    { numRuns: 40 },
  );
});
