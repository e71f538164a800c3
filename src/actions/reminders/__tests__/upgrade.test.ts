import { migrate, MIGRATIONS } from '@/db/migrations';
import { insertRows } from '@/db/statements';
import { countDue } from '@/repositories/reminders/listing';
import { readReminder } from '@/repositories/reminders/rows';
import { openNodeDriver } from '@/testing/nodeDriver';
import { arrivalsUntil, press } from '@/testing/reminders/phoneSteps';
import { createTestPhone } from '@/testing/reminders/testPhone';
import { setZone } from '@/testing/reminders/zone';

import { syncNotifications } from '../syncing';
// What release 1.0.0 stored and handed to the system, in Berlin at noon on 6 January 2027.
import { requests, tables } from './fixtures/format-1-armed.json';

const FIRST_WEEK = [
  'Pills 2027-01-07T08:00',
  'Pills 2027-01-08T08:00',
  'Pills 2027-01-09T08:00',
  'Drill 2027-01-09T09:00',
  'Pills 2027-01-10T08:00',
  'Pills 2027-01-11T08:00',
  'Fern 2027-01-11T18:00',
  'Pills 2027-01-12T08:00',
  'Pills 2027-01-13T08:00',
  'Fern 2027-01-13T10:00',
  'Bins 2027-01-13T19:00',
];

describe.each(['ios', 'android'])('what format 1 armed on %s', (platform) => {
  let phone;
  afterEach(() => setZone());
  beforeEach(async () => {
    setZone('Europe/Berlin');
    const driver = openNodeDriver();
    await migrate(driver, MIGRATIONS.slice(0, 1));
    for (const [table, rows] of Object.entries(tables)) {
      await insertRows(driver, table, Object.keys(rows[0]), rows);
    }
    phone = await createTestPhone(platform, { now: '2027-01-06T12:00', driver });
    await phone.app.notifier.askPermission();
    for (const request of requests) await phone.api.scheduleNotificationAsync(request);
    await phone.waitUntil('2027-01-08T08:30');
  });

  test('is neither lost nor doubled, and the history is kept', async () => {
    expect(await arrivalsUntil(phone, '2027-01-14T00:00')).toEqual(FIRST_WEEK);
    const repeating = (await phone.app.notifier.pending()).filter(({ repeats }) => repeats);
    expect(repeating.map(({ title }) => title)).toEqual(['Pills', 'Bins']);
    const bins = await phone.app.db.read((sql) =>
      readReminder(sql, repeating[1].subject.reminderId),
    );
    expect(bins.history).toEqual(['2027-01-06T12:00']);
  });

  test('is not doubled where the system refuses to cancel it', async () => {
    phone.app.notifier.cancel = () => Promise.reject(new Error('refused'));
    const isPills = (arrival) => arrival.startsWith('Pills');
    const arrivals = await arrivalsUntil(phone, '2027-01-14T00:00');
    expect(arrivals.filter(isPills)).toEqual(FIRST_WEEK.filter(isPills));
  });

  test('can be answered after the upgrade, once', async () => {
    await syncNotifications(phone.app);
    const [thursday, friday] = phone.system.delivered;
    expect((await press(phone, thursday, 'done'))[0].change.after.dueAt).toBe('2027-01-08T08:00');
    expect(await press(phone, thursday, 'done')).toEqual([]);
    await press(phone, friday, 'snooze');
    expect((await arrivalsUntil(phone, '2027-01-09T08:30')).slice(2)).toEqual([
      'Pills 2027-01-08T09:30',
      'Pills 2027-01-09T08:00',
    ]);
  });

  test('leaves a snoozed chore out of what is due until its snooze ends', async () => {
    const dueBy = (day) => phone.app.db.read((sql) => countDue(sql, day));
    expect([await dueBy('2027-01-10'), await dueBy('2027-01-11')]).toEqual([1, 2]);
  });
});
