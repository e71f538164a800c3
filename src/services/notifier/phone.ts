import type * as Expo from 'expo-notifications';

import type { Clock } from '@/core/model';
import type { NoticeResponse, Notice } from '@/core/reminders/notice';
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
  | 'requestPermissionsAsync'
  | 'scheduleNotificationAsync'
  | 'setNotificationCategoryAsync'
  | 'setNotificationChannelAsync'
  | 'setNotificationHandler'
>;

export type Phone = 'ios' | 'android';

// Android throws beyond 500 alarms; half of that keeps the re-arming at each launch short.
const CAPACITY: Record<Phone, number> = { ios: 64, android: 250 };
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

  const answered = new Set<string>();
  function answerOf({
    notification,
    actionIdentifier,
  }: Expo.NotificationResponse): NoticeResponse | null {
    const notice = noticeOf(notification.request);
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
          type: api.SchedulableTriggerInputTypes.DATE,
          date: Math.max(notice.at, clock.now() + SOONEST),
          channelId: CHANNEL,
        },
      });
    },
    cancel: (id) => api.cancelScheduledNotificationAsync(id),
    pending: async () => (await api.getAllScheduledNotificationsAsync()).map(noticeOf),
    listen({ onAnswer, onSeen, onChange }) {
      function report(response: Expo.NotificationResponse | null): void {
        const answer = response && answerOf(response);
        if (answer) onAnswer(answer);
      }
      const subscriptions = [
        api.addNotificationResponseReceivedListener(report),
        api.addNotificationReceivedListener(({ request }) => {
          onSeen(noticeOf(request));
          onChange();
        }),
      ];
      report(api.getLastNotificationResponse());
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
