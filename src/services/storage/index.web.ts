import { Refusal } from '@/core/refusal';
import { shellCopy } from '@/i18n/shell';

import { OpenElsewhereError } from './errors';

// On a reload, the page before this one may take a moment to let go.
const LOCK_WAIT_MS = 1500;

let holdsLock = false;
let lasting = Promise.resolve(false);

/** Makes this tab the only one with the database, and asks the browser never to evict it. */
export async function claimStorage(): Promise<void> {
  if (holdsLock) return;
  if (!isSecureContext) throw new Refusal(shellCopy.gate.insecure);
  await new Promise<void>((resolve, reject) => {
    navigator.locks
      .request('inventory-database', { signal: AbortSignal.timeout(LOCK_WAIT_MS) }, () => {
        resolve();
        return new Promise<never>(() => undefined);
      })
      .catch(() => reject(new OpenElsewhereError()));
  });
  holdsLock = true;
  // Not awaited: Firefox asks the owner first.
  lasting = navigator.storage.persist().catch(() => false);
}

/** Whether the browser has promised not to evict the data. */
export const isStorageLasting = (): Promise<boolean> => lasting;

/** Once SQLite's worker has failed to get its files, it fails for as long as the page lives. */
export const retryOpening = (): void => location.reload();
