import type { Page } from '@playwright/test';
import { extractText } from 'unpdf';

import { button } from './fixtures';

// Chromium leaves the entries of its image objects uncompressed.
const IMAGE_SIZE = /\/Subtype \/Image\s+\/Width (\d+)\s+\/Height (\d+)/g;

/** Presses Create PDF, and gives a page that holds what the app sent to the print dialog. */
export async function openPrinted(page: Page) {
  const printing = await page.evaluateHandle(() => ({ html: testTools.reports.nextPrint() }));
  await button(page, 'Create PDF').click();
  const paper = await page.context().newPage();
  await paper.setContent(await printing.evaluate(({ html }) => html));
  return paper;
}

export async function readAsPdf(paper: Page, path?: string) {
  const bytes = await paper.pdf({ path, preferCSSPageSize: true });
  const { text: pages } = await extractText(new Uint8Array(bytes));
  const sizes = [...bytes.toString('latin1').matchAll(IMAGE_SIZE)];
  const images = sizes.map(([, width, height]) => `${width}x${height}`);
  return { pages, all: pages.join('\n'), images };
}

export async function printPdf(page: Page, path?: string) {
  const paper = await openPrinted(page);
  return readAsPdf(paper, path).finally(() => paper.close());
}
