import type { Counts, RecordKind } from '@/core/backup/format';
import type { Loss } from '@/core/backup/losses';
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
    last: (when: string): string => `Last file made: ${when}`,
    unconfirmed: 'The app can’t tell whether you saved it. Check that it is where you sent it.',
    never: 'No backup yet',
    create: 'Create local backup',
    restore: 'Restore from file',
  },
  made: {
    file: (items: number): string =>
      `Backup of ${commonCopy.items(items)} made. Check that the file was saved.`,
    drive: (items: number): string => `${commonCopy.items(items)} backed up to Google Drive`,
  },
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
    size: (bytes: number): string => `Takes ${fileSize(bytes)} once unpacked`,
    now: 'Now',
    backup: 'Backup',
    row: (label: string, now: number, backup: number): string =>
      `${label}: ${count(now)} now, ${count(backup)} in the backup`,
    warning:
      'Restoring replaces your whole inventory, and can’t be undone. Premium, AI credits and your Google Drive connection stay as they are.',
    confirm: 'Replace my data',
  },
  losses: {
    title: 'Restore the rest?',
    warning: (items: number): string =>
      `Some files in this backup are damaged or missing. Everything else can be restored, but ${commonCopy.items(items)} would come back without them. Nothing has been replaced yet.`,
    of: ({ photos, attachmentNames }: Loss): string =>
      `Loses ${[...(photos > 0 ? [counted(photos, 'photo')] : []), ...attachmentNames.map((name) => `“${name}”`)].join(', ')}`,
    more: (n: number): string => `And ${counted(n, 'more item')}`,
    confirm: 'Restore the rest',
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
    overfull: (record: string): string => `There is more in ${record} than a backup can hold.`,
    tooMuchToSave: 'This is more than a backup could hold. Remove some of it, and save again.',
    files: 'files',
    whole: 'This backup',
    oneFile: 'A photo or document in this backup',
    manifest: 'This backup’s list of contents',
    listOf: (recordKind: RecordKind): string => `This backup’s list of ${recordKind}`,
    partOf: (recordKind: RecordKind): string => `A part of this backup’s list of ${recordKind}`,
  },
  damage: {
    directory: 'its list of contents can’t be read',
    missing: (recordKind: RecordKind): string => `some of its ${recordKind} are missing`,
    unreadable: (recordKind: RecordKind): string => `some of its ${recordKind} can’t be read`,
    repeated: (record: string): string => `${record} is in it twice`,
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
  connect: 'Connect Google Drive',
  disconnect: 'Disconnect',
  disconnectQuestion: {
    title: 'Disconnect Google Drive?',
    message: 'Weekly backups stop. The backups that you made stay in your Drive.',
    confirm: 'Disconnect',
  },
  backUpNow: 'Back up now',
  weekly: 'Automatic weekly backup',
  weeklyHint: 'Waits for Wi-Fi, and is skipped when nothing has changed.',
  last: (when: string): string => `Last Drive backup: ${when}`,
  never: 'No Drive backup from this device yet',
  unchanged: (when: string): string => `Nothing had changed on ${when}.`,
  failed: (when: string, cause: string): string => `The backup on ${when} failed. ${cause}`,
  weeklyFailed: (cause: string): string => `The weekly backup failed. ${cause}`,
  overdue:
    'The weekly backup is overdue. It runs by itself only on Wi-Fi, while “Back up now” also uses mobile data.',
  advisories: {
    running: 'Weekly backup under way',
    overdue: 'Weekly backup is overdue',
    failed: 'Weekly backup failed',
    accessEnded: 'Weekly backup stopped: connect Google Drive again',
    lapsed: 'Weekly backup is paused without Premium',
  },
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
