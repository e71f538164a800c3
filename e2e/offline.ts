import { readdirSync, readFileSync } from 'node:fs';
import { basename } from 'node:path';

import { expect, type Page } from '@playwright/test';

const BUILD = 'build/web-test';

/** The names of the export's code files that neither the page nor its database starts with. */
export function deferredFiles(): string[] {
  const html = readFileSync(`${BUILD}/index.html`, 'utf8');
  return readdirSync(BUILD, { recursive: true, encoding: 'utf8' })
    .map((path) => basename(path))
    .filter((name) => /\.(js|wasm)$/.test(name) && !/^(worker|wa-sqlite)/.test(name))
    .filter((name) => !html.includes(name));
}

async function stillToFetch(page: Page): Promise<string[]> {
  const requests = await page.requests();
  const missing = new Set(deferredFiles());
  for (const request of requests.slice(
    requests.findLastIndex((each) => each.isNavigationRequest()),
  )) {
    if (request.timing().responseEnd >= 0 && !request.failure())
      missing.delete(basename(request.url()));
  }
  return [...missing];
}

/** Drops the connection once the app has fetched all of its code by itself. */
export async function goOffline(page: Page) {
  await expect.poll(() => stillToFetch(page)).toEqual([]);
  await page.context().setOffline(true);
}
