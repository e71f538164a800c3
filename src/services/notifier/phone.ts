import type * as Expo from 'expo-notifications';

import type { Clock } from '@/core/model';
import { HOUR, toWall } from '@/core/reminders/localTime';
import type { NoticeResponse, Notice } from '@/core/reminders/notice';
import { asDelivered } from '@/core/reminders/repeating';
import { noticeCopy } from '@/i18n/remindersDelivery';

import type { Notifier, Permission } from './types';

/** The part of expo-notifications that is used, so that tests can put a double in its place. */
export type NotificationsApi = Pick<
  typeof Expo,
  | 'AndroidImportance'
  | 'IosAuthorizationStatus'
  | 'SchedulableTriggerInputTypes'
  | 'addNotificationReceivedListener'
  | 'addNotificationResponseReceivedListener'
  | 'cancelScheduledNotificationAsync'
  | 'clearLastNotificationResponse'
  | 'dismissNotificationAsync'
  | 'getAllScheduledNotificationsAsync'
  | 'getLastNotificationResponse'
  | 'getNotificationChannelAsync'
  | 'getPermissionsAsync'
  | 'getPresentedNotificationsAsync'
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationCategoryAsync'
  | 'setNotificationChannelAsync'
  | 'setNotificationHandler'
>;

export type Phone = 'ios' | 'android';

// Android throws beyond 500 alarms; half of that keeps the re-arming at each launch short.
const CAPACITY: Record<Phone, number> = { ios: 64, android: 250 };
// An inexact alarm is up to an hour late. One that Doze holds back goes off before the app can run.
const LATENESS: Record<Phone, number> = { ios: 0, android: 2 * HOUR };
/** A notification's `date` is in seconds on iOS. */
const DATE_UNIT: Record<Phone, number> = { ios: 1000, android: 1 };
const CHANNEL = 'reminders';
const WITH_ACTIONS = 'reminder';
const ACTIONS = ['done', 'snooze'] as const;
/** iOS refuses a past date after rounding it down to seconds, and Android drops it unshown. */
const SOONEST = 2000;

// iOS cannot give a trigger's date back, so the notice travels in the content.
function noticeOf({ identifier, content }: Expo.NotificationRequest): Notice {
  const stored = content.data?.notice;
  if (typeof stored === 'string') return JSON.parse(stored) as Notice;
  return { id: identifier, at: 0, moment: '', title: '', body: '', subject: null };
}

function triggerOf(
  { at, moment, repeats }: Notice,
  types: NotificationsApi['SchedulableTriggerInputTypes'],
  now: number,
): Expo.SchedulableNotificationTriggerInput {
  if (!repeats) return { type: types.DATE, date: Math.max(at, now + SOONEST) };
  const date = new Date(toWall(moment));
  const time = { hour: date.getUTCHours(), minute: date.getUTCMinutes() };
  switch (repeats) {
    case 'daily':
      return { type: types.DAILY, ...time };
    case 'weekly':
      return { type: types.WEEKLY, weekday: date.getUTCDay() + 1, ...time };
    case 'monthly':
      return { type: types.MONTHLY, day: date.getUTCDate(), ...time };
    case 'yearly':
      return { type: types.YEARLY, month: date.getUTCMonth(), day: date.getUTCDate(), ...time };
  }
}

export function createPhoneNotifier(
  api: NotificationsApi,
  phone: Phone,
  clock: Clock,
  systemPages: Notifier['systemPages'],
): Notifier {
  api.setNotificationHandler({
    // Android shows no banner without a sound.
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  let isPrepared = false;
  async function prepare(): Promise<void> {
    if (isPrepared) return;
    if (phone === 'android') {
      await api.setNotificationChannelAsync(CHANNEL, {
        name: noticeCopy.channel,
        importance: api.AndroidImportance.HIGH,
      });
    }
    await api.setNotificationCategoryAsync(
      WITH_ACTIONS,
      ACTIONS.map((identifier) => ({
        identifier,
        buttonTitle: noticeCopy.actions[identifier],
        // Otherwise an answer given while the app is not running is lost.
        options: { opensAppToForeground: true },
      })),
    );
    isPrepared = true;
  }

  async function permissionFrom(status: Expo.NotificationPermissionsStatus): Promise<Permission> {
    const isProvisional = status.ios?.status === api.IosAuthorizationStatus.PROVISIONAL;
    if (!status.granted && !isProvisional) return status.canAskAgain ? 'askable' : 'denied';
    if (phone === 'ios') return 'granted';
    // Android can hold the permission while the app's notifications, or their channel, are off.
    if (status.status !== 'granted') return 'denied';
    const channel = await api.getNotificationChannelAsync(CHANNEL);
    return channel?.importance === api.AndroidImportance.NONE ? 'denied' : 'granted';
  }

  const deliveredNotice = ({ request, date }: Expo.Notification): Notice =>
    asDelivered(noticeOf(request), date * DATE_UNIT[phone]);

  /** Those that this process was told of: the tray no longer has one that was answered. */
  const reported = new Map<string, Notice>();
  function take(notification: Expo.Notification): Notice {
    const notice = deliveredNotice(notification);
    reported.set(notice.id, notice);
    return notice;
  }

  const answered = new Set<string>();
  function responseOf({
    notification,
    actionIdentifier,
  }: Expo.NotificationResponse): NoticeResponse | null {
    const notice = take(notification);
    const action = ACTIONS.find((each) => each === actionIdentifier) ?? 'open';
    // A cold start can report one answer both as the last response and to the listener.
    const key = `${notice.id} ${notice.at} ${action}`;
    api.clearLastNotificationResponse();
    if (answered.has(key)) return null;
    answered.add(key);
    // Android leaves a notification in the tray after one of its buttons is pressed.
    api.dismissNotificationAsync(notice.id).catch(() => undefined);
    return { action, notice };
  }

  return {
    capacity: CAPACITY[phone],
    lateness: LATENESS[phone],
    onlyWhileOpen: false,
    systemPages,
    permission: async () => permissionFrom(await api.getPermissionsAsync()),
    async askPermission() {
      // Android 13 asks its question only for an app that has a channel.
      await prepare();
      return permissionFrom(await api.requestPermissionsAsync());
    },
    async schedule(notice) {
      await prepare();
      await api.scheduleNotificationAsync({
        identifier: notice.id,
        content: {
          title: notice.title,
          body: notice.body,
          sound: true,
          data: { notice: JSON.stringify(notice) },
          ...(notice.subject && { categoryIdentifier: WITH_ACTIONS }),
        },
        trigger: {
          ...triggerOf(notice, api.SchedulableTriggerInputTypes, clock.now()),
          channelId: CHANNEL,
        },
      });
    },
    cancel: (id) => api.cancelScheduledNotificationAsync(id),
    pending: async () => (await api.getAllScheduledNotificationsAsync()).map(noticeOf),
    async shown() {
      const inTray = await api.getPresentedNotificationsAsync();
      return [...inTray.map(deliveredNotice), ...reported.values()];
    },
    listen({ onResponse, onSeen, onChange }) {
      function report(given: Expo.NotificationResponse | null): void {
        const response = given && responseOf(given);
        if (!response) return;
        onResponse(response);
        onChange();
      }
      const subscriptions = [
        api.addNotificationResponseReceivedListener(report),
        api.addNotificationReceivedListener((notification) => {
          onSeen(take(notification));
          onChange();
        }),
      ];
      report(api.getLastNotificationResponse());
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
