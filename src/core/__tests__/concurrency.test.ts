import fc from 'fast-check';

import { aFewAtOnce } from '../concurrency';

test('jobs overlap, a few at most, and none is under way when a failure is reported', async () => {
  const property = fc.asyncProperty(
    fc.scheduler(),
    fc.nat(40),
    fc.nat(60),
    async (order, count, failing) => {
      const values = Array.from({ length: count }, (_, at) => at);
      const started = [];
      let [running, most] = [0, 0];
      const all = aFewAtOnce(values, 4, async (value) => {
        started.push(value);
        most = Math.max(most, (running += 1));
        await order.schedule(Promise.resolve());
        running -= 1;
        if (value === failing) throw new Error('failed');
      }).catch(({ message }) => `${message} with ${running} running`);
      const outcome = await order.waitFor(all);
      expect(outcome).toBe(failing < count ? 'failed with 0 running' : undefined);
      expect(started).toEqual(failing < count ? values.slice(0, started.length) : values);
      expect(most).toBe(Math.min(count, 4));
    },
  );
  await fc.assert(property, { numRuns: 30 });
});
