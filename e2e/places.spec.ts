import { button, cards, expect, field, openApp, test, text, visit } from './fixtures';
import { choose, shows } from './listSteps';

const boxes = (page) => page.getByTestId('box-card').filter({ visible: true });
const totals = (page) => page.getByTestId('place-totals').filter({ visible: true });

async function openGarage(page) {
  await openApp(page, '/organize');
  await page.evaluate(() =>
    testTools.fill([
      { name: 'Sofa', location: 'Lounge', currentValueMinor: 90_000 },
      { name: 'Bike', location: 'Garage', currentValueMinor: 20_000 },
      { name: 'Drill', location: 'Garage › Box 10', purchasePriceMinor: 5000 },
      { name: 'Clamp', location: 'Garage › Box 2', currentValueMinor: 300, quantity: 4 },
    ]),
  );
  await choose(page, 'Locations');
  await expect(field(page, 'Find a location')).toHaveCount(0);
  await expect(button(page, 'Edit Garage › Box 2')).toBeVisible();
  await button(page, 'Garage 3 items').click();
}

test('a room opens into its boxes and things, and so does a box', async ({ page }) => {
  await openGarage(page);
  await expect(totals(page)).toHaveText('3 items · $262.00');
  await expect(boxes(page)).toHaveText([/Box 2.*1 item/, /Box 10.*1 item/]);
  await shows(page, 'Clamp', 'Drill', 'Bike');
  await boxes(page).first().click();
  await expect(totals(page)).toHaveText('1 item · $12.00');
  await shows(page, 'Clamp');

  await button(page, 'In Garage').click();
  await button(page, 'New location inside').click();
  await field(page, 'Name').fill('Box 3');
  await button(page, 'Save').click();
  await button(page, 'Box 3 0 items').click();
  await expect(text(page, 'Nothing here yet')).toBeVisible();
});

test('"Add here" starts the item in that place, by whichever way it is added', async ({ page }) => {
  await openGarage(page);
  await boxes(page).first().click();
  const ways = {
    Manual: async () => undefined,
    Photo: () => button(page, 'Enter details manually').click(),
    async Barcode() {
      await field(page, 'Or type the number').fill('SN 7');
      await button(page, 'Look up').click();
    },
  };
  for (const [way, reachEditor] of Object.entries(ways)) {
    await button(page, 'Add here').click();
    await button(page, way).click();
    await reachEditor();
    await expect(button(page, 'Location: Garage › Box 2')).toBeVisible();
    await field(page, 'Name').fill(`By ${way}`);
    await button(page, 'Save').click();
    await expect(button(page, 'Move')).toBeVisible();
    await button(page, 'Back').click();
  }
  await shows(page, 'By Barcode', 'By Photo', 'By Manual', 'Clamp');

  await page.evaluate(() => testTools.fillGenerated(93));
  await visit(page, page.url());
  await expect(totals(page)).toHaveText(/items/);
  await button(page, 'Add here').click();
  await expect(button(page, 'Buy Premium')).toBeVisible();
});

test('Item Detail moves an item, and opens its place', async ({ page }) => {
  await openGarage(page);
  await cards(page).filter({ hasText: 'Bike' }).click();
  await button(page, 'Move').click();
  await choose(page, 'None');
  await button(page, 'No location').click();
  await choose(page, 'Lounge');
  await button(page, 'Show items in Lounge').click();
  await shows(page, 'Bike', 'Sofa');
  await expect(totals(page)).toHaveText('2 items · $1,100.00');
});

for (const width of [320, 390]) {
  test.describe(`at ${width} px`, () => {
    test.use({ viewport: { width, height: 844 } });

    test('among 12 rooms and 60 boxes, Organize finds a box by name', async ({ page }, info) => {
      const shoot = (name) => page.screenshot({ path: info.outputPath(`${name}.png`) });
      await openApp(page, '/organize');
      await page.evaluate(() =>
        testTools.fill(
          Array.from({ length: 240 }, (_, n) => ({
            name: `Thing ${n}`,
            currentValueMinor: 1000,
            location: `Room ${(n % 12) + 1} › Box ${(n % 60) + 1}`,
          })),
        ),
      );
      await choose(page, 'Locations');
      await expect(button(page, 'Room 1 20 items 5 locations inside')).toBeVisible();
      await expect(button(page, /^Box/)).toHaveCount(0);
      await shoot('rooms');
      await field(page, 'Find a location').fill('attic');
      await expect(text(page, 'Nothing matches')).toBeVisible();
      await field(page, 'Find a location').fill('BOX 47');
      await button(page, 'Box 47 4 items · in Room 11').click();
      await expect(totals(page)).toHaveText('4 items · $40.00');
      await expect(cards(page)).toHaveCount(4);
      await shoot('box');
      await button(page, 'In Room 11').click();
      await expect(totals(page)).toHaveText('20 items · $200.00');
      await expect(boxes(page)).toHaveText([/11/, /23/, /35/, /47/, /59.*4 items/]);
      await shoot('room');
    });
  });
}
