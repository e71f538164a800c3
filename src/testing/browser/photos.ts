import type { Page } from '@playwright/test';

export interface Upload {
  name: string;
  mimeType: string;
  buffer: Buffer;
}

export async function jpeg(page: Page, width: number, height: number, hue = 200): Promise<Upload> {
  const base64 = await page.evaluate((args) => testTools.capture.photoBase64(...args), [
    width,
    height,
    hue,
  ] as const);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(base64, 'base64') };
}

/** Taps a button and answers the file dialog that it opens, with files or their paths. */
export async function upload(page: Page, label: string, files: Upload[] | string[]): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name: label, exact: true }).last().click();
  await (await chooser).setFiles(files);
}
