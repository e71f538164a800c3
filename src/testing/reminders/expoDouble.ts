import type * as Expo from 'expo-notifications';

import type { Clock } from '@/core/model';
import type { NotificationsApi, Phone } from '@/services/notifier/phone';

import { createAlarms, deliveryOf, repeatOf, type Delivery, type Request } from './alarms';
import { isAlwaysADay, NEXT_REPEAT } from './systemRepeats';

type Grant = 'unasked' | 'granted' | 'denied' | 'provisional' | 'switchedOff';
/** What happens to a call that changes the schedule. After `crash` it never returns. */
type Fault = 'refuse' | 'crash' | null;

const CAP = { ios: 64, android: 500 };
const TRIGGER_TYPES = {
  DATE: 'date',
  DAILY: 'daily',
  WEEKLY: 'weekly',
  MONTHLY: 'monthly',
  YEARLY: 'yearly',
};
const IOS_STATUS = { unasked: 0, denied: 1, switchedOff: 1, granted: 2, provisional: 3 };

/**
 * expo-notifications and the system beneath it. Where a phone would silently do the wrong thing,
 * this does so too and notes a misuse.
 */
export function createExpoDouble(phone: Phone, clock: Clock, lateness = (): number => 0) {
  const alarms = createAlarms(
    phone,
    (): number => system.lateness(),
    (lost): void => void system.lost.push(lost),
  );
  const channels = new Map<string, number>();
  const categories = new Map<string, Expo.NotificationAction[]>();
  const responders = new Set<(response: Expo.NotificationResponse) => void>();
  const receivers = new Set<(notification: Expo.Notification) => void>();
  let handler: Expo.NotificationHandler | null = null;
  let lastResponse: Expo.NotificationResponse | null = null;

  const system = {
    grant: 'granted' as Grant,
    isInForeground: false,
    fault: (): Fault => null,
    lateness,
    misuses: [] as string[],
    delivered: [] as Delivery[],
    /** Notifications that came due and that the system did not show. */
    lost: [] as Delivery[],
    dismissed: [] as string[],
    channels,
    alarmCount: (): number => alarms.byId.size,
    /** What is still in the notification shade, by id. */
    tray: new Map<string, Delivery>(),

    /** Lets the alarms up to an instant go off. */
    async runUntil(instant: number): Promise<void> {
      for (const alarm of alarms.takeDue(instant)) {
        const delivery = deliveryOf(alarm, alarm.firesAt);
        const isShown = alarm.state === 'set' && (await wouldShow(alarm.request));
        (isShown ? system.delivered : system.lost).push(delivery);
        if (!isShown) continue;
        system.tray.set(alarm.request.identifier, delivery);
        if (system.isInForeground)
          receivers.forEach((receiver) => receiver(notificationOf(delivery)));
      }
    },
    followZone: (): void => alarms.followZone(clock.now()),
    reboot: (onAt: number): void => alarms.restartAt(onAt),
    forceStop(): void {
      system.endProcess();
      if (phone === 'ios') return;
      for (const alarm of alarms.byId.values()) {
        if (alarm.state === 'set')
          Object.assign(alarm, { state: 'forgotten', firesAt: alarm.date });
      }
    },
    hibernate(): void {
      system.forceStop();
      if (phone === 'android') system.grant = 'unasked';
    },
    endProcess(): void {
      [handler, system.isInForeground] = [null, false];
      responders.clear();
      receivers.clear();
    },
    /** Taps a notification or one of its buttons. */
    respond(delivery: Delivery, action = 'expo.modules.notifications.actions.DEFAULT'): void {
      const buttons = categories.get(delivery.request.content.categoryIdentifier ?? '') ?? [];
      const button = buttons.find(({ identifier }) => identifier === action);
      if (!button && !action.endsWith('DEFAULT')) throw new Error(`There is no button ${action}.`);
      if (button && !button.options?.opensAppToForeground && responders.size === 0) return;
      const response = { actionIdentifier: action, notification: notificationOf(delivery) };
      lastResponse = response;
      responders.forEach((responder) => responder(response));
    },
  };

  async function wouldShow(request: Request): Promise<boolean> {
    if (system.grant !== 'granted' && system.grant !== 'provisional') return false;
    if (!system.isInForeground) return true;
    const behavior = await handler?.handleNotification({ request } as Expo.Notification);
    return Boolean(behavior?.shouldShowBanner && (phone === 'ios' || behavior.shouldPlaySound));
  }

  async function suffer(): Promise<void> {
    const fault = system.fault();
    if (fault === 'refuse') throw new Error('The system refused the call.');
    if (fault === 'crash') await new Promise(() => undefined);
  }

  function dateOf(request: Request): number {
    const { type, date, channelId = '' } = request.trigger as Expo.DateTriggerInput;
    const repeat = repeatOf(request);
    if (!Object.values(TRIGGER_TYPES).includes(type)) system.misuses.push(`trigger type ${type}`);
    if (repeat && !isAlwaysADay(repeat)) system.misuses.push(`${type} on day ${repeat.day}`);
    if (phone === 'android' && !channels.has(channelId)) system.misuses.push('unknown channel');
    const category = request.content.categoryIdentifier;
    if (category && !categories.has(category)) system.misuses.push('unknown category');
    if (repeat) return NEXT_REPEAT[phone](repeat, clock.now());
    return phone === 'ios' ? Math.floor(Number(date) / 1000) * 1000 : Number(date);
  }

  const notificationOf = ({ request, at }: Delivery): Expo.Notification =>
    ({ request, date: phone === 'ios' ? at / 1000 : at }) as Expo.Notification;

  function permissions(): object {
    const { grant } = system;
    const isOn = grant === 'granted';
    if (phone === 'android') {
      const granted = isOn || grant === 'switchedOff';
      return { status: isOn ? 'granted' : 'denied', granted, canAskAgain: grant !== 'denied' };
    }
    const isRefused = IOS_STATUS[grant] === IOS_STATUS.denied;
    const status = isOn ? 'granted' : isRefused ? 'denied' : 'undetermined';
    return { status, granted: isOn, canAskAgain: !isRefused, ios: { status: IOS_STATUS[grant] } };
  }

  function subscribe<T>(listeners: Set<T>, listener: T): { remove: () => void } {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  }

  const api = {
    AndroidImportance: { NONE: 2, HIGH: 6 },
    IosAuthorizationStatus: { PROVISIONAL: IOS_STATUS.provisional },
    SchedulableTriggerInputTypes: TRIGGER_TYPES,
    async scheduleNotificationAsync(request: Request) {
      await suffer();
      const id = request.identifier;
      const date = dateOf(request);
      if (date <= clock.now() && phone === 'ios') {
        throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
      }
      const isReplacing = alarms.byId.delete(id);
      if (date <= clock.now()) return id;
      if (!isReplacing && alarms.byId.size >= CAP[phone]) {
        system.misuses.push('over the cap');
        if (phone === 'android') throw new Error('Maximum limit of concurrent alarms 500 reached');
        alarms.byId.delete([...alarms.byId.keys()][0] ?? '');
      }
      alarms.set(request, date);
      return id;
    },
    async cancelScheduledNotificationAsync(id: string) {
      await suffer();
      const alarm = alarms.byId.get(id);
      alarms.byId.delete(id);
      if (alarm?.state !== 'forgotten' || system.grant !== 'unasked') return;
      // Hibernation took the permission too, so one that a journey jumped over cannot be sent.
      const dropped = deliveryOf(alarm, clock.now());
      if (new Date(alarm.meantFor).getTime() <= clock.now()) system.lost.push(dropped);
    },
    getAllScheduledNotificationsAsync: async () =>
      [...alarms.byId.values()].map(({ request }) => ({ ...request, trigger: null })),
    getPresentedNotificationsAsync: async () => [...system.tray.values()].map(notificationOf),
    async dismissNotificationAsync(id: string) {
      system.tray.delete(id);
      system.dismissed.push(id);
    },
    getPermissionsAsync: async () => permissions(),
    async requestPermissionsAsync() {
      const isPrompted = phone === 'ios' || channels.size > 0;
      if (system.grant === 'unasked' && isPrompted) system.grant = 'granted';
      return permissions();
    },
    async setNotificationChannelAsync(id: string, { importance }: { importance: number }) {
      if (!channels.has(id)) channels.set(id, importance);
    },
    getNotificationChannelAsync: async (id: string) =>
      channels.has(id) ? { id, importance: channels.get(id) } : null,
    async setNotificationCategoryAsync(id: string, actions: Expo.NotificationAction[]) {
      if (/[:-]/.test(id)) system.misuses.push(`category id ${id}`);
      categories.set(id, actions);
    },
    setNotificationHandler: (next: Expo.NotificationHandler) => void (handler = next),
    getLastNotificationResponse: () => lastResponse,
    clearLastNotificationResponse: () => void (lastResponse = null),
    addNotificationResponseReceivedListener: (listener: () => void) =>
      subscribe(responders, listener),
    addNotificationReceivedListener: (listener: () => void) => subscribe(receivers, listener),
  } satisfies Record<keyof NotificationsApi, unknown>;

  return { api: api as unknown as NotificationsApi, system };
}

export type PhoneSystem = ReturnType<typeof createExpoDouble>['system'];
