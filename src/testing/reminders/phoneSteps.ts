import { applyResponse, type Change } from '@/actions/reminders/progress';
import { syncNotifications } from '@/actions/reminders/syncing';
import { localTimeAt } from '@/core/reminders/localTime';
import type { Notice, NoticeResponse } from '@/core/reminders/notice';

import type { Delivery } from './alarms';
import type { TestPhone } from './testPhone';

/** Taps a notification, or one of its buttons, and applies each response that the driver reports. */
export async function press(
  { app, system }: TestPhone,
  delivery: Delivery,
  button?: 'done' | 'snooze',
): Promise<{ notice: Notice; change: Change | null }[]> {
  const responses: NoticeResponse[] = [];
  system.respond(delivery, button);
  app.notifier.listen({
    onResponse: (response) => responses.push(response),
    onSeen() {},
    onChange() {},
  })();
  const outcomes = [];
  for (const response of responses) {
    outcomes.push({ ...(await applyResponse(app, response)), notice: response.notice });
  }
  return outcomes;
}

/** Runs a pass and leaves the app closed until a time. Takes what has arrived, as "title time". */
export async function arrivalsUntil(phone: TestPhone, time: string): Promise<string[]> {
  await syncNotifications(phone.app);
  await phone.waitUntil(time);
  return phone.system.delivered
    .splice(0)
    .map(({ notice, at }) => `${notice.title} ${localTimeAt(at)}`);
}
