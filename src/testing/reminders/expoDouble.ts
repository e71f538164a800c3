import type * as Expo from 'expo-notifications';

import type { Clock } from '@/core/model';
import type { Notice } from '@/core/reminders/notice';
import type { NotificationsApi, Phone } from '@/services/notifier/phone';

type Request = Expo.NotificationRequestInput & { identifier: string };
type Grant = 'unasked' | 'granted' | 'denied' | 'provisional' | 'switchedOff';
/** What happens to a call that changes the schedule. After `crash` it never returns. */
type Fault = 'refuse' | 'crash' | null;

interface Alarm {
  request: Request;
  date: number;
  firesAt: number;
  /** Android's alarm can be gone while the library's own store still lists it. */
  state: 'set' | 'forgotten' | 'missed';
}

export interface Delivery {
  request: Request;
  notice: Notice;
  at: number;
}

const CAP = { ios: 64, android: 500 };
const IOS_STATUS = { unasked: 0, denied: 1, switchedOff: 1, granted: 2, provisional: 3 };

const deliveryOf = (request: Request, at: number): Delivery => ({
  request,
  notice: JSON.parse(request.content.data?.notice as string) as Notice,
  at,
});

/**
 * expo-notifications and the system beneath it. Where a phone would silently do the wrong thing,
 * this does so too and notes a misuse.
 */
export function createExpoDouble(phone: Phone, clock: Clock, lateness = (): number => 0) {
  const alarms = new Map<string, Alarm>();
  const channels = new Map<string, number>();
  const categories = new Map<string, Expo.NotificationAction[]>();
  const responders = new Set<(response: Expo.NotificationResponse) => void>();
  const receivers = new Set<(notification: { request: Request }) => void>();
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
    alarmCount: (): number => alarms.size,

    /** Lets the alarms up to an instant go off. */
    async runUntil(instant: number): Promise<void> {
      const due = [...alarms.values()].filter((a) => a.firesAt <= instant && a.state !== 'missed');
      for (const alarm of due.sort((a, b) => a.firesAt - b.firesAt)) {
        const { request, firesAt, state } = alarm;
        if (state === 'set') alarms.delete(request.identifier);
        else alarm.state = 'missed';
        const isShown = state === 'set' && (await wouldShow(request));
        (isShown ? system.delivered : system.lost).push(deliveryOf(request, firesAt));
        if (isShown && system.isInForeground)
          receivers.forEach((receiver) => receiver({ request }));
      }
    },
    /** The phone is off until an instant. Android drops what came due; iOS is taken to as well. */
    reboot(onAt: number): void {
      for (const [id, alarm] of alarms) {
        if (alarm.date > onAt) continue;
        alarms.delete(id);
        if (alarm.state !== 'missed') system.lost.push(deliveryOf(alarm.request, alarm.date));
      }
    },
    forceStop(): void {
      system.endProcess();
      if (phone === 'ios') return;
      for (const alarm of alarms.values()) {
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
    respond({ request }: Delivery, action = 'expo.modules.notifications.actions.DEFAULT'): void {
      const buttons = categories.get(request.content.categoryIdentifier ?? '') ?? [];
      const button = buttons.find(({ identifier }) => identifier === action);
      if (!button && !action.endsWith('DEFAULT')) throw new Error(`There is no button ${action}.`);
      if (button && !button.options?.opensAppToForeground && responders.size === 0) return;
      const response = { actionIdentifier: action, notification: { date: 0, request } };
      lastResponse = response as Expo.NotificationResponse;
      responders.forEach((responder) => responder(response as Expo.NotificationResponse));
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

  function dateOf({ trigger, content }: Request): number {
    const { type, date, channelId = '' } = trigger as Expo.DateTriggerInput;
    if (type !== 'date') system.misuses.push(`trigger type ${type}`);
    if (phone === 'android' && !channels.has(channelId)) system.misuses.push('unknown channel');
    const category = content.categoryIdentifier;
    if (category && !categories.has(category)) system.misuses.push('unknown category');
    return phone === 'ios' ? Math.floor(Number(date) / 1000) * 1000 : Number(date);
  }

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
    SchedulableTriggerInputTypes: { DATE: 'date' },
    async scheduleNotificationAsync(request: Request) {
      await suffer();
      const id = request.identifier;
      const date = dateOf(request);
      if (date <= clock.now() && phone === 'ios') {
        throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
      }
      const isReplacing = alarms.delete(id);
      if (date <= clock.now()) return id;
      if (!isReplacing && alarms.size >= CAP[phone]) {
        system.misuses.push('over the cap');
        if (phone === 'android') throw new Error('Maximum limit of concurrent alarms 500 reached');
        alarms.delete([...alarms.keys()][0] ?? '');
      }
      const firesAt = date + system.lateness();
      alarms.set(id, { request, date, firesAt, state: 'set' });
      return id;
    },
    async cancelScheduledNotificationAsync(id: string) {
      await suffer();
      const alarm = alarms.get(id);
      alarms.delete(id);
      if (alarm?.state !== 'forgotten' || system.grant !== 'unasked') return;
      // Hibernation took the permission too, so one that a journey jumped over cannot be sent.
      const dropped = deliveryOf(alarm.request, clock.now());
      if (new Date(dropped.notice.moment).getTime() <= clock.now()) system.lost.push(dropped);
    },
    getAllScheduledNotificationsAsync: async () =>
      [...alarms.values()].map(({ request }) => ({ ...request, trigger: null })),
    dismissNotificationAsync: async (id: string) => void system.dismissed.push(id),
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
