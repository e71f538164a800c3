import { button, cards, expect, field } from './fixtures';

export const tick = (page, name) =>
  page.getByRole('dialog').getByRole('checkbox', { name }).click();
export const choose = (page, name) => page.getByRole('radio', { name, exact: true }).last().click();
export const unfold = (page, name) =>
  page
    .getByRole('dialog')
    .getByRole('button', { name: new RegExp(`^${name}: `) })
    .click();
export const shows = (page, ...names) =>
  expect(cards(page)).toHaveText(names.map((name) => new RegExp(name)));

export async function saveView(page, name) {
  await button(page, 'Save view').click();
  await field(page, 'View name').fill(name);
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
}
