import type { OutgoingFile, Sharing } from './types';

async function download({ uri, name }: OutgoingFile): Promise<void> {
  Object.assign(document.createElement('a'), { href: uri, download: name }).click();
}

export function createSharing(): Sharing {
  // Never a tab: a restored attachment could be a page, and would run with the app's storage.
  return { share: download, open: download };
}
