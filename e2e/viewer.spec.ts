import { jpeg, upload } from '@/testing/browser/photos';

import { quickTaps } from './doubleTap';
import { button, expect, openApp, test } from './fixtures';

test.use({ hasTouch: true });

const viewer = (page) => page.getByRole('dialog');

async function expectPicture(page, { left, width }) {
  await expect
    .poll(() => viewer(page).locator('img').last().boundingBox())
    .toMatchObject({ x: expect.closeTo(left, 0), width: expect.closeTo(width, 0) });
}

/** Slides fingers along the middle of the screen, each from one x to another. */
async function slide(page, ...fingers: [from: number, to: number][]) {
  const input = await page.context().newCDPSession(page);
  for (const share of [0, 0.5, 1]) {
    await input.send('Input.dispatchTouchEvent', {
      type: share === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([from, to], id) => ({ id, x: from + (to - from) * share, y: 420 })),
    });
  }
  await input.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

test.beforeEach(async ({ page }) => {
  await openApp(page, '/item/new');
  const photo = await jpeg(page, 400, 300);
  await upload(page, 'Add photos from the gallery', [photo, photo, photo]);
  await button(page, 'Photo 1 of 3').click();
  await expect(viewer(page).locator('img').last()).toHaveJSProperty('naturalWidth', 400);
});

test('a pinch zooms about the fingers, and a drag then stops at the edge', async ({ page }) => {
  await slide(page, [70, 40], [130, 160]);
  await expectPicture(page, { left: -100, width: 780 });
  await slide(page, [300, 200]);
  await expectPicture(page, { left: -200, width: 780 });
  await slide(page, [40, 380]);
  await expectPicture(page, { left: 0, width: 780 });
  await slide(page, [20, 180], [380, 220]);
  await expectPicture(page, { left: 0, width: 390 });
  await expect(viewer(page)).toHaveAccessibleName('Photo 1 of 3');
});

test('a double tap zooms in on its spot, and another zooms out', async ({ page }) => {
  const tap = await quickTaps(page);
  for (const ms of [0, 200]) await tap({ x: 100, y: 420 }, ms);
  await expectPicture(page, { left: -200, width: 1170 });
  await page.mouse.wheel(50, 0);
  await expectPicture(page, { left: -250, width: 1170 });
  await button(page, 'Close').press('Tab');
  await page.keyboard.press('ArrowLeft');
  await expectPicture(page, { left: -190, width: 1170 });
  for (const ms of [2000, 2200]) await tap({ x: 100, y: 420 }, ms);
  await expectPicture(page, { left: 0, width: 390 });
});

test('a swipe turns the page, a short one does not, and Next can be tapped quickly', async ({
  page,
}) => {
  await slide(page, [300, 100]);
  await expect(viewer(page)).toHaveAccessibleName('Photo 2 of 3');
  await slide(page, [300, 260]);
  await slide(page, [100, 300]);
  await expect(viewer(page)).toHaveAccessibleName('Photo 1 of 3');

  await button(page, 'Zoom in').click();
  await button(page, 'Next photo').dblclick();
  await expect(viewer(page)).toHaveAccessibleName('Photo 3 of 3');
  await expectPicture(page, { left: 0, width: 390 });
});
