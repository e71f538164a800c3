import type { Locator, Page } from '@playwright/test';

import { expect, test } from './fixtures';

const GAPS_MS = [60, 200, 400];

interface Spot {
  x: number;
  y: number;
}

/**
 * Gives a way to tap at so many milliseconds from the first tap. The times are written into the
 * events, so they hold however long a busy machine takes between them.
 */
export async function quickTaps(page: Page) {
  const input = await page.context().newCDPSession(page);
  const start = Date.now();
  let clickCount = 0;
  return async (spot: Spot, afterMs: number) => {
    clickCount += 1;
    const click = {
      ...spot,
      button: 'left',
      clickCount,
      timestamp: (start + afterMs) / 1000,
    } as const;
    await Promise.all([
      input.send('Input.dispatchMouseEvent', { ...click, type: 'mousePressed' }),
      input.send('Input.dispatchMouseEvent', { ...click, type: 'mouseReleased' }),
    ]);
  };
}

/** Once the control is in view, enabled and at rest. */
export async function boxOf(control: Locator) {
  await expect(control).toBeEnabled();
  await control.scrollIntoViewIfNeeded();
  await control
    .page()
    .waitForFunction(() =>
      document.getAnimations().every(({ effect }) => effect?.getTiming().iterations === Infinity),
    );
  return (await control.boundingBox())!;
}

/** Lets a write that a tap may have begun go through, and then the reads that show it. */
const settle = (page: Page) =>
  page.evaluate(async () => {
    for (let turn = 0; turn < 3; turn += 1) {
      await testTools.context.db.read(async () => undefined, { background: true });
      await new Promise(requestAnimationFrame);
    }
  });

interface Mishap {
  first: Locator;
  /** What the first tap brings under the finger. */
  second: Locator;
  /** Readies `first`, anew for each round. */
  before?: (round: number) => Promise<unknown>;
  /** Holds once the first tap has taken effect, and only while the second has not. */
  expectOneTap: (round: number) => Promise<unknown>;
  after?: () => Promise<unknown>;
  /** The first tap starts a job that keeps the database to itself until `after`. */
  startsJob?: boolean;
}

/** Learns with one tap where the two controls overlap, then taps there twice at each gap. */
export async function tapTwice({ first, second, before, expectOneTap, after, startsJob }: Mishap) {
  const page = first.page();
  await before?.(0);
  const from = await boxOf(first);
  await first.click();
  await expectOneTap(0);
  const to = await boxOf(second);
  function middleOfOverlap(axis: keyof Spot, side: 'width' | 'height') {
    const start = Math.max(from[axis], to[axis]);
    const end = Math.min(from[axis] + from[side], to[axis] + to[side]);
    expect(end, `the controls overlap along ${axis}`).toBeGreaterThan(start);
    return (start + end) / 2 - from[axis];
  }
  const offset = { x: middleOfOverlap('x', 'width'), y: middleOfOverlap('y', 'height') };
  await after?.();

  for (const [index, gap] of GAPS_MS.entries()) {
    await test.step(`${gap} ms apart`, async () => {
      const round = index + 1;
      await before?.(round);
      await first.click({ trial: true });
      const { x, y } = await boxOf(first);
      const spot = { x: x + offset.x, y: y + offset.y };
      const tap = await quickTaps(page);
      await tap(spot, 0);
      await expectOneTap(round);
      await boxOf(second);
      const isUnder = (control, at) => control.contains(document.elementFromPoint(at.x, at.y));
      await expect.poll(() => second.evaluate(isUnder, spot)).toBe(true);
      await tap(spot, gap);
      if (!startsJob) await settle(page);
      await expectOneTap(round);
      await after?.();
    });
  }
}
