import type { AppContext } from '@/actions/context';
import type { Driver } from '@/db/types';
import { createPhoneNotifier, type NotificationsApi, type Phone } from '@/services/notifier/phone';

import { createTestContext, type TestContext } from '../context';
import { createExpoDouble, type PhoneSystem } from './expoDouble';

export interface TestPhone {
  /** The running app. It is another object after each `relaunch`. */
  app: AppContext;
  clock: TestContext['clock'];
  billing: TestContext['billing'];
  api: NotificationsApi;
  system: PhoneSystem;
  /** Starts a new process, which keeps nothing but the database and the system's alarms. */
  relaunch: () => void;
  waitUntil: (time: string | number) => Promise<void>;
}

/** A Premium owner's app, with the real phone driver over a double of expo-notifications. */
export async function createTestPhone(
  phone: Phone,
  { now, lateness, driver }: { now?: string; lateness?: () => number; driver?: Driver } = {},
): Promise<TestPhone> {
  const context = await createTestContext({ now, driver, premium: true });
  const { clock, billing } = context;
  const { api, system } = createExpoDouble(phone, clock, lateness);
  const launch = (): AppContext => ({
    ...context,
    db: { ...context.db },
    notifier: createPhoneNotifier(api, phone, clock, {}),
  });
  const testPhone: TestPhone = {
    app: launch(),
    clock,
    billing,
    api,
    system,
    relaunch() {
      system.endProcess();
      testPhone.app = launch();
    },
    async waitUntil(time) {
      system.followZone();
      clock.set(time);
      await system.runUntil(clock.now());
    },
  };
  return testPhone;
}
