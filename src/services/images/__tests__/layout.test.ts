import fc from 'fast-check';

import { layOut } from '../layout';

const BOUND = { longEdge: 1024, quality: 1, cutsStrips: true };

test('a till roll is cut into parts about 340 px wide, and a page or a screenshot stays whole', () => {
  const { parts } = layOut({ width: 1000, height: 6000 }, BOUND);
  expect(parts.map(({ to }) => to.width)).toEqual([335, 335]);
  expect(layOut({ width: 2100, height: 2970 }, BOUND).parts).toHaveLength(1);
  expect(layOut({ width: 1080, height: 2400 }, BOUND).parts).toHaveLength(1);
});

test('the parts of any strip show all of it in order, within the bound and never enlarged', () => {
  const edge = fc.integer({ min: 1, max: 30_000 });
  fc.assert(
    fc.property(edge, edge, (width, height) => {
      const { parts, ...sheet } = layOut({ width, height }, BOUND);
      const [origin, length] = height >= width ? ['originY', 'height'] : ['originX', 'width'];
      expect(Math.max(sheet.width, sheet.height)).toBeLessThanOrEqual(1024);
      let covered = 0;
      for (const { from, to } of parts) {
        expect(from[origin]).toBeLessThanOrEqual(covered);
        expect(to.width).toBeLessThanOrEqual(Math.min(from.width, sheet.width - to.originX));
        expect(to.height).toBeLessThanOrEqual(Math.min(from.height, sheet.height - to.originY));
        covered = from[origin] + from[length];
      }
      expect(covered).toBe(Math.max(width, height));
    }),
  );
});
