import { simulateOwners } from '@/testing/reminders/simulation';

test('over a year of edits, journeys and crashes nothing is doubled or missed unannounced', async () => {
  const first = Number(process.env.SEED ?? 0);
  const seeds = Array.from({ length: 12 }, (_, index) => first + index);
  const { tally, faults } = await simulateOwners(seeds, 365);
  expect(faults).toEqual([]);
  expect(tally.delivered).toBeGreaterThan(100);
});
