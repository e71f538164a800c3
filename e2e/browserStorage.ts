import type { Page } from '@playwright/test';

import type { Damage } from '@/testing/damage';

/** Waits for the worker of a page that is gone to let go of the database's files. */
export const filesAreFree = (page: Page) =>
  page.evaluate(async () => {
    const root = await navigator.storage.getDirectory();
    const folder = await root.getDirectoryHandle('expo-sqlite', { create: true });
    for (const name of await Array.fromAsync(folder.keys())) {
      const handle = await folder.getFileHandle(name);
      let writable;
      while (!writable)
        writable = await handle.createWritable({ keepExistingData: true }).catch(() => null);
      await writable.close();
    }
  });

/** Leaves the app for a blank page that sees the same storage. */
export async function closeApp(page: Page) {
  await page.route('**/closed', (route) => route.fulfill({ contentType: 'text/html', body: '' }));
  await page.goto('/closed');
  await filesAreFree(page);
}

/** expo-sqlite keeps each database under a random name, after a header with its path. */
const storedDatabase = (page: Page) =>
  page.evaluateHandle(async () => {
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle('expo-sqlite');
    for await (const name of folder.keys()) {
      const handle = await folder.getFileHandle(name);
      const file = await handle.getFile();
      if ((await file.slice(0, 14).text()) !== '/inventory.db\0') continue;
      return {
        folder,
        handle,
        header: await file.slice(0, 4096).arrayBuffer(),
        data: file.slice(4096),
      };
    }
    throw new Error('The browser has no database file.');
  });

/** Closes the app and damages its database. Gives the bytes that it then has. */
export async function damageDatabase(page: Page, damage: Damage) {
  await closeApp(page);
  const stored = await storedDatabase(page);
  const sound = await stored.evaluate(async ({ data }) =>
    btoa(
      Array.from(new Uint8Array(await data.arrayBuffer()), (byte) =>
        String.fromCharCode(byte),
      ).join(''),
    ),
  );
  const damaged = damage(Buffer.from(sound, 'base64'));
  await stored.evaluate(async ({ handle, header }, base64) => {
    const writable = await handle.createWritable();
    await writable.write(
      new Blob([header, Uint8Array.from(atob(base64), (char) => char.charCodeAt(0))]),
    );
    await writable.close();
  }, damaged.toString('base64'));
  return damaged;
}

export async function removeDatabase(page: Page) {
  await closeApp(page);
  await (
    await storedDatabase(page)
  ).evaluate(({ folder, handle }) => folder.removeEntry(handle.name));
}
