import type { NamedReminder } from '@/core/reminders/model';

import { count } from './common';

interface Wording {
  title: string;
  body: string;
}

/** About what an unfolded notification has room for. */
const NOTES_SHOWN = 160;

function startOf(notes: string): string {
  const characters = [...notes.slice(0, 2 * NOTES_SHOWN + 1)];
  return characters.length > NOTES_SHOWN ? `${characters.slice(0, NOTES_SHOWN).join('')}…` : notes;
}

export const noticeCopy = {
  channel: 'Reminders and deadlines',
  actions: { done: 'Done', snooze: 'Snooze 1 hour' },
  custom: ({ itemName, notes }: NamedReminder, when: string): string =>
    (itemName ? `${itemName} · ${when}` : when) + (notes ? `\n${startOf(notes)}` : ''),
  stillOpen: (when: string): string => `Still to do since ${when}`,
  group: (total: number, named: readonly Wording[]): Wording => ({
    title: `${count(total)} deadlines are coming up`,
    body: [
      ...named.map(({ title, body }) => `${title}: ${body}`),
      ...(total > named.length ? [`and ${count(total - named.length)} more`] : []),
    ].join('\n'),
  }),
  refill: (when: string): Wording => ({
    title: 'Open the app to keep your reminders coming',
    body: `Notifications from ${when} on are set when you next open it.`,
  }),
  test: { title: 'Test notification', body: 'This is how your reminders will arrive.' },
};

export const deliveryCopy = {
  off: {
    needsPremium:
      'Deadlines are listed here for free. Notifications and your own reminders are part of Premium.',
    askable:
      'Allow notifications, so that a deadline or reminder reaches you without your looking here.',
    denied: 'Notifications are turned off, so reminders appear only in the app’s lists.',
    unsupported:
      'This browser can’t show notifications, so reminders appear only in the app’s lists.',
    unknown: 'Notifications could not be set. The app keeps trying while it is open.',
  },
  lapsed:
    'Notifications have stopped because Premium is not active. Your reminders stay, and notify you again once it is.',
  allow: 'Allow notifications',
  askTitle: 'Get this as a notification?',
  notNow: 'Not now',
  openSettings: 'Open settings',
  browserSettings: 'Allow notifications in the site settings, beside your browser’s address bar.',
  nothingToSend: 'Notifications are on. None is waiting.',
  setThrough: (day: string): string => `Notifications are set through ${day}.`,
  setForGood: 'Notifications are set, with no end date.',
  onlyFirstAlerts: (day: string): string => `From ${day}, only first alerts are set.`,
  noRoomAgain: 'Only so many can wait at once, and reminding you again gets the room that is left.',
  setUntil: (when: string): string => `Notifications are set only until ${when}.`,
  laterOnes: 'Opening the app sets more.',
  notAllSet: 'Notifications are not up to date.',
  someFailed: 'The system refused a change to them. The app keeps trying while it is open.',
  onlyWhileOpen: 'In a browser they arrive only while the app is open.',
  sendTest: 'Send a test notification',
  testSent: 'Sent. It should arrive in a moment.',
  androidLimits: 'Android may delay or stop them.',
  pages: {
    exactAlarms: {
      title: 'Allow alarms and reminders',
      subtitle: 'Without this, Android may deliver a notification an hour or more late.',
    },
    unusedApps: {
      title: 'Keep the app active when unused',
      subtitle:
        'Android cancels the notifications of an app that goes unopened for a few months. Turn off “Pause app activity if unused”.',
    },
  },
  alertTime: 'Time of deadline alerts',
};
