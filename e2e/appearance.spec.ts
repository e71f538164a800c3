import { button, expect, openApp, test, visit } from './fixtures';

test('appearance applies at once and persists', async ({ page }) => {
  await openApp(page, '/settings');
  const choices = ['Dark', 'Warm', 'Pink', 'Grid'].map((name) =>
    page.getByRole('radio', { name, exact: true }),
  );
  for (const choice of choices) await choice.click();
  const heading = page.getByRole('heading', { name: 'Settings' });
  await expect(heading).toHaveCSS('color', 'rgb(246, 239, 228)');
  await expect(choices[3]!).toBeChecked();

  await visit(page, '/settings');
  for (const choice of choices) await expect(choice).toBeChecked();
  await visit(page, '/export');
  await expect(button(page, 'Create PDF')).toHaveCSS('background-color', 'rgb(245, 141, 187)');
});
