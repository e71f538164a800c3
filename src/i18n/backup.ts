import type { Counts } from '@/core/backup/format';
import type { Step } from '@/core/backup/progress';

import { commonCopy, count, counted } from './common';

const UNITS = ['kB', 'MB', 'GB'];

export function fileSize(bytes: number): string {
  const power = Math.min(UNITS.length, Math.max(1, Math.floor(Math.log10(bytes) / 3)));
  // Rounded up, so that a size just past a limit never reads as equal to it.
  return `${count(Math.ceil(bytes / (1000 ** power / 10)) / 10)} ${UNITS[power - 1]}`;
}

export const backupCopy = {
  title: 'Backup & Restore',
  fileName: (localTime: string): string =>
    `Inventory backup ${localTime.replace('T', ' ').replace(':', '')}.zip`,
  local: {
    title: 'Backup file',
    about:
      'One file with your items, photos, documents, views and reminders. It is not encrypted, so keep it somewhere private, away from this device.',
    last: (when: string): string => `Last backup: ${when}`,
    never: 'No backup yet',
    create: 'Create local backup',
    restore: 'Restore from file',
  },
  made: (items: number): string => `Backup of ${commonCopy.items(items)} made`,
  missingFiles: (n: number): string =>
    `The backup lacks ${counted(n, 'file')} that the device had already lost.`,
  restored: (items: number): string => `${commonCopy.items(items)} restored`,
  steps: {
    reading: 'Reading your inventory…',
    packing: 'Adding photos and documents…',
    uploading: 'Uploading to Google Drive…',
    downloading: 'Downloading from Google Drive…',
    checking: 'Checking the backup…',
    unpacking: 'Unpacking photos and documents…',
    switching: 'Restoring your inventory…',
  } satisfies Record<Step, string>,
  stop: 'Stop',
  stopped: 'Stopped. Nothing was changed.',
  leave: {
    title: 'Stop and leave?',
    message: 'This hasn’t finished yet. Stopping leaves your inventory as it is.',
    confirm: 'Stop',
    cancel: 'Keep going',
  },
  review: {
    title: 'Restore this backup?',
    madeAt: (when: string): string => `Made ${when}`,
    now: 'Now',
    backup: 'Backup',
    row: (label: string, now: number, backup: number): string =>
      `${label}: ${count(now)} now, ${count(backup)} in the backup`,
    warning:
      'Restoring replaces your whole inventory, and can’t be undone. Premium, AI credits and your Google Drive connection stay as they are.',
    confirm: 'Replace my data',
  },
  counted: {
    items: 'Items',
    photos: 'Photos',
    attachments: 'Attachments',
    categories: 'Categories',
    locations: 'Locations',
    properties: 'Properties',
    views: 'Views',
    reminders: 'Reminders',
  } satisfies Record<keyof Counts, string>,
  refusals: {
    notABackup: `This file is not a ${commonCopy.appName} backup.`,
    truncated: 'This file is cut short. Copy or download it again.',
    newer: 'This backup was made by a newer version. Update the app to restore it.',
    outside: 'This file was refused: one of its entries points outside its folder.',
    unreadableZip: 'This ZIP file has a password, or a compression that the app can’t read.',
    damaged: (cause: string): string => `This backup is damaged: ${cause}.`,
    tooMany: (what: string, n: number, limit: number): string =>
      `Too many ${what.toLowerCase()} for one backup: there are ${count(n)}, and the limit is ${count(limit)}.`,
    tooLarge: (what: string, bytes: number, limit: number): string =>
      `${what} is too large: it has ${fileSize(bytes)}, and the limit is ${fileSize(limit)}.`,
    files: 'files',
    whole: 'This backup',
  },
  damage: {
    directory: 'its list of contents can’t be read',
    missing: (path: string): string => `${path} is missing`,
    unreadable: (path: string): string => `${path} can’t be read`,
    invalid: (path: string, record: number, field: string): string =>
      `record ${count(record)} of ${path} has an invalid ${field || 'form'}`,
    miscounted: (what: string): string => `the number of ${what} is not the one that it states`,
    nesting: (name: string): string => `the location “${name}” is not inside a top-level one`,
  },
};

export const driveCopy = {
  title: 'Google Drive',
  folderName: `${commonCopy.appName} backups`,
  about:
    'Keep backups in your own Google Drive. The app sees only the files that it puts there, and never deletes one.',
  unavailable: {
    noClientId: 'Google Drive isn’t set up: this build of the app has no Google client id.',
    browser:
      'Google Drive isn’t set up in the browser, which has no Google client id. Use the phone app, or a backup file.',
  },
  locked: 'Google Drive backup is part of Premium.',
  lapsed:
    'Drive backups are paused without Premium. Those that you made stay in your Drive: download one there and restore it from the file.',
  seePremium: 'See Premium',
  connect: 'Connect Google Drive',
  disconnect: 'Disconnect',
  disconnectQuestion: {
    title: 'Disconnect Google Drive?',
    message: 'Weekly backups stop. The backups that you made stay in your Drive.',
    confirm: 'Disconnect',
  },
  backUpNow: 'Back up now',
  weekly: 'Automatic weekly backup',
  weeklyHint: 'Skipped when nothing has changed. It may use mobile data.',
  last: (when: string): string => `Last Drive backup: ${when}`,
  never: 'No Drive backup from this device yet',
  unchanged: (when: string): string => `Nothing had changed on ${when}.`,
  failed: (when: string, cause: string): string => `The backup on ${when} failed. ${cause}`,
  weeklyFailed: (cause: string): string => `The weekly backup failed. ${cause}`,
  list: 'Restore from Drive',
  empty: 'No backups in your Drive yet.',
  showOlder: 'Show older backups',
  refusals: {
    full: 'Your Google Drive is full. Free some space there and try again.',
    reconnect: 'Access to Google Drive has ended. Connect it again.',
    notAllowed: 'Google Drive was not connected, because access to it was not allowed.',
    busy: 'Google Drive isn’t answering. Try again later.',
    gone: 'This backup is no longer in your Google Drive.',
    refused: (cause: string): string => `Google refused the request (${cause}).`,
  },
};
