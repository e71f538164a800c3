import { allowNotifications, sendTestNotification } from '@/actions/reminders/delivery';
import { deleteReminder } from '@/actions/reminders/editing';
import { syncNotifications } from '@/actions/reminders/syncing';
import { addDays } from '@/core/days';
import { HOUR, localTimeAt } from '@/core/reminders/localTime';
import { fill } from '@/testing/fill';
import { addReminder } from '@/testing/reminders/fill';
import { createTestPhone } from '@/testing/reminders/testPhone';
import { setZone } from '@/testing/reminders/zone';

let phone;
let system;

async function start(platform, options) {
  setZone('Europe/Berlin');
  phone = await createTestPhone(platform, { now: '2027-01-06T12:00', ...options });
  ({ system } = phone);
}
const sync = () => syncNotifications(phone.app);
const arrivals = () =>
  system.delivered.map(({ notice, at }) => `${notice.title} ${localTimeAt(at)}`);
async function remind(fields) {
  const id = await addReminder(phone.app, { title: 'Bins', ...fields });
  await sync();
  return id;
}

afterEach(() => {
  setZone();
  expect(system.misuses).toEqual([]);
});

describe.each(['ios', 'android'])('on %s', (platform) => {
  beforeEach(() => start(platform));

  test('600 alerts stay under the cap, and the notice to refill comes before any gap', async () => {
    const days = Array.from({ length: 300 }, (_, index) => addDays('2027-03-01', index * 2));
    await fill(
      phone.app,
      days.map((warrantyEnd) => ({ name: 'Thing', warrantyEnd })),
    );
    for (let status = await sync(); status.firstUnarmed; status = await sync()) {
      expect(system.alarmCount()).toBeLessThan(platform === 'ios' ? 64 : 500);
      await phone.waitUntil(new Date(status.firstUnarmed).getTime() - HOUR);
      expect(
        system.delivered.filter(({ notice }) => notice.id === 'refill').at(-1).notice.moment,
      ).toBe(status.firstUnarmed);
    }
    await phone.waitUntil('2029-01-01');
    const ids = system.delivered.map(({ notice }) => notice.id).filter((id) => id !== 'refill');
    expect([ids.length, new Set(ids).size]).toEqual([600, 600]);
  });

  test('a pass with nothing changed makes no call, and passes never overlap', async () => {
    await remind({ repeat: 'daily' });
    system.fault = jest.fn(() => null);
    phone.clock.advance(HOUR);
    await sync();
    expect(system.fault).not.toHaveBeenCalled();

    const { pending } = phone.app.notifier;
    let release;
    phone.app.notifier.pending = jest
      .fn(pending)
      .mockImplementationOnce(() => new Promise((resolve) => (release = () => resolve(pending()))));
    const first = sync();
    await new Promise((resolve) => setImmediate(resolve));
    const later = [sync(), sync()];
    await new Promise((resolve) => setImmediate(resolve));
    expect(phone.app.notifier.pending).toHaveBeenCalledTimes(1);
    release();
    await Promise.all([first, ...later]);
    expect(phone.app.notifier.pending).toHaveBeenCalledTimes(2);
  });

  test('a launch arms again what the system has forgotten but still lists', async () => {
    await remind();
    system.forceStop();
    phone.relaunch();
    await sync();
    await phone.waitUntil('2027-01-08');
    expect(arrivals()).toEqual(['Bins 2027-01-07T09:00']);
  });

  test('09:00 set in Berlin is 09:00 in Tokyo', async () => {
    await remind();
    setZone('Asia/Tokyo');
    await sync();
    await phone.waitUntil('2027-01-08');
    expect(arrivals()).toEqual(['Bins 2027-01-07T09:00']);
  });

  test('what a journey east jumps over is sent at once, and once', async () => {
    await remind({ day: '2027-01-06', clock: '15:00' });
    setZone('Asia/Tokyo');
    await sync();
    await sync();
    await phone.waitUntil('2027-01-06T20:01');
    await sync();
    await phone.waitUntil('2027-01-09');
    expect(arrivals()).toEqual(['Bins 2027-01-06T20:00']);
  });

  test('what has come is not armed again after a journey west', async () => {
    await remind({ day: '2027-01-06', clock: '13:00' });
    await phone.waitUntil('2027-01-06T14:00');
    setZone('America/Denver');
    phone.relaunch();
    await sync();
    await phone.waitUntil('2027-01-09');
    expect(system.delivered).toHaveLength(1);
  });

  test('a refused call is admitted, and made good by the next pass', async () => {
    system.fault = () => 'refuse';
    await addReminder(phone.app, { title: 'Bins' });
    expect(await sync()).toMatchObject({ failed: true, firstUnarmed: '2027-01-07T09:00' });
    system.fault = () => null;
    expect(await sync()).toMatchObject({ failed: false, firstUnarmed: null });
    await phone.waitUntil('2027-01-08');
    expect(arrivals()).toEqual(['Bins 2027-01-07T09:00']);
  });

  test('after a crash in mid-pass the owner is asked in time to open the app', async () => {
    await addReminder(phone.app, {});
    await new Promise((crashed) => {
      system.fault = jest.fn(() => (crashed(), 'crash')).mockReturnValueOnce(null);
      void sync();
    });
    await phone.waitUntil('2027-01-07T08:00');
    expect(arrivals()).toEqual(['Open the app to keep your reminders coming 2027-01-07T07:30']);
  });

  test('permission is asked for only on request, and a test shows in the foreground', async () => {
    system.grant = 'unasked';
    await remind();
    expect([(await sync()).access, system.alarmCount()]).toEqual(['askable', 0]);
    await allowNotifications(phone.app);
    system.isInForeground = true;
    await sendTestNotification(phone.app);
    await sync();
    await phone.waitUntil('2027-01-06T12:01');
    expect(arrivals()).toEqual(['Test notification 2027-01-06T12:00']);
    system.grant = 'denied';
    expect([(await sync()).access, system.alarmCount()]).toEqual(['denied', 0]);
  });

  test('a button pressed while the app is not running is reported once', async () => {
    await remind();
    await phone.waitUntil('2027-01-08');
    phone.relaunch();
    system.respond(system.delivered[0], 'done');
    const listener = { onResponse: jest.fn(), onChange() {} };
    phone.app.notifier.listen(listener);
    system.respond(system.delivered[0], 'done');
    phone.relaunch();
    phone.app.notifier.listen(listener);
    const { notice } = system.delivered[0];
    expect(listener.onResponse.mock.calls).toEqual([[{ action: 'done', notice }]]);
    expect(system.dismissed).toEqual([notice.id]);
  });
});

test('an alarm that Android delivers late is left alone, unless its reminder is deleted', async () => {
  await start('android', { lateness: () => HOUR });
  await remind();
  const deleted = await remind({ title: 'Deleted' });
  await phone.waitUntil('2027-01-07T09:30');
  phone.relaunch();
  await deleteReminder(phone.app, deleted);
  await sync();
  await phone.waitUntil('2027-01-08');
  expect(arrivals()).toEqual(['Bins 2027-01-07T10:00']);
});

test('Android counts as denied with its notifications or their channel switched off', async () => {
  await start('android');
  system.grant = 'switchedOff';
  expect(await phone.app.notifier.permission()).toBe('denied');
  system.grant = 'granted';
  system.channels.set('reminders', 2);
  expect(await phone.app.notifier.permission()).toBe('denied');
});

test('provisional permission on iOS counts as granted', async () => {
  await start('ios');
  system.grant = 'provisional';
  expect(await phone.app.notifier.permission()).toBe('granted');
});
