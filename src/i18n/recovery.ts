import { counted } from './common';

export const recoveryCopy = {
  damaged: {
    refusal: 'Your inventory’s file is damaged.',
    title: 'Your inventory is damaged',
    body: 'Its database file can’t be read. Restore a backup, or start empty. Either way the damaged file, your photos and your documents are kept for you.',
  },
  repairing: {
    title: 'Checking your inventory',
    body: 'Part of its file is damaged. What you entered is being copied to a new one.',
  },
  repaired: 'Your inventory was repaired. Check your last change.',
  notKept: 'The damaged file couldn’t be put aside, so nothing was changed.',
  takeoverDue: 'Your inventory has already been recovered. Free some space, then tap Retry.',
  startEmpty: {
    title: 'Start with an empty inventory?',
    message:
      'Your items and reminders will be gone from the app. You can still save the damaged file and your photos, or restore a backup later.',
    confirm: 'Start empty',
  },
  setAside: {
    title: 'Files set aside',
    advisory: (n: number): string => `${counted(n, 'file was', 'files were')} set aside`,
    save: 'Save as ZIP',
    files: {
      title: 'Photos and documents',
      about: (n: number): string =>
        `${counted(n, 'file')} from an inventory whose database was lost or damaged, thumbnails included. They stay on this device until you delete them.`,
      zipName: 'Inventory files set aside.zip',
      save: 'Save as ZIP: photos and documents',
      delete: 'Delete photos and documents',
      question: 'Delete these photos and documents?',
    },
    database: {
      title: 'Damaged database',
      about: (n: number): string =>
        `${counted(n, 'file')} that the app no longer uses. If anything is missing from your inventory, an SQLite recovery tool may still find it there.`,
      zipName: 'Damaged inventory database.zip',
      save: 'Save as ZIP: damaged database',
      delete: 'Delete damaged database',
      question: 'Delete the damaged database?',
    },
    warning: 'This can’t be undone. Your current inventory stays as it is.',
  },
  eviction: {
    title: 'This browser may clear your data',
    message:
      'It hasn’t promised to keep your inventory, and may clear it when space runs low or after a time without a visit. A backup file is safe from that.',
    confirm: 'Make a backup',
    cancel: 'Not now',
  },
};
