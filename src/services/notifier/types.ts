import type { NoticeResponse, Notice } from '@/core/reminders/notice';

/** `askable`: not granted, but the system would show its question. */
export type Permission = 'granted' | 'askable' | 'denied' | 'unsupported';

export type SystemPage = 'notifications' | 'exactAlarms' | 'unusedApps';

export interface NotifierListener {
  onResponse: (response: NoticeResponse) => void;
  /** A notification was shown while the owner had the app in front of them. */
  onSeen: (notice: Notice) => void;
  /** What is waiting has changed, or the permission has. */
  onChange: () => void;
}

export interface Notifier {
  /** The most notifications that may be waiting at once. */
  capacity: number;
  /** For how long after its time a repeating notification may still be on its way. */
  lateness: number;
  onlyWhileOpen: boolean;
  permission: () => Promise<Permission>;
  askPermission: () => Promise<Permission>;
  /** A one-off notice whose time has come is delivered at once. */
  schedule: (notice: Notice) => Promise<void>;
  cancel: (id: string) => Promise<void>;
  /** What is yet to come, or repeats. Android also lists alarms that it has forgotten. */
  pending: () => Promise<Notice[]>;
  /** Those known to have been delivered, each as its occurrence. One swiped away may be missing. */
  shown: () => Promise<Notice[]>;
  /** Also reports the response that started the app. Returns the way to stop. */
  listen: (listener: NotifierListener) => () => void;
  /** The system settings that bear on delivery, and the way to open each. */
  systemPages: Partial<Record<SystemPage, () => Promise<void>>>;
}
