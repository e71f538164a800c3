import fc from 'fast-check';

import { createLocalBackup } from '@/actions/backup/local';
import { syncNotifications } from '@/actions/reminders/syncing';
import { dayAt, startOfDay } from '@/core/days';
import { offsetAt } from '@/core/zone';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { addReminder } from '@/testing/reminders/fill';
import { createTestPhone } from '@/testing/reminders/testPhone';
import { setZone } from '@/testing/reminders/zone';

import { followDevice } from '..';
import { yieldToScreen } from '../../pacing';

const mockDevice = { timeZone: 'Europe/Berlin', enter: (_state) => undefined };
jest.mock('expo-localization', () => ({ getCalendars: () => [mockDevice] }));
jest.mock('react-native', () => ({
  AppState: {
    currentState: 'active',
    addEventListener: (_, listener) => (mockDevice.enter = listener),
  },
}));

const trueOffset = Date.prototype.getTimezoneOffset;
let engineTime = Date.now();

/** The system and `Intl` move. `Date` stays in Berlin's winter, as it does on Hermes. */
function flyTo(zone) {
  setZone((mockDevice.timeZone = zone));
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-60);
  jest.spyOn(Date, 'now').mockReturnValue((engineTime += 3_600_000));
}

beforeAll(followDevice);
afterEach(() => {
  jest.restoreAllMocks();
  setZone();
  mockDevice.enter('active');
});

describe('a change of zone while the app runs', () => {
  test.each(['ios', 'android'])('arms reminders by the new zone on %s', async (platform) => {
    flyTo('Europe/Berlin');
    const phone = await createTestPhone(platform, { now: '2027-01-06T11:00Z' });
    await addReminder(phone.app, { title: 'Bins', day: '2027-01-07', clock: '09:00' });
    await syncNotifications(phone.app);
    flyTo('Asia/Tokyo');
    await syncNotifications(phone.app);
    await phone.waitUntil('2027-01-07T12:00Z');
    expect(phone.system.delivered.map(({ at }) => at)).toEqual([
      Date.parse('2027-01-07T09:00+09:00'),
    ]);
  });

  test('moves the day too', () => {
    flyTo('Pacific/Auckland');
    expect(dayAt('2027-01-06T12:00:00Z')).toBe('2027-01-07');
    expect(startOfDay('2027-01-07').toISOString()).toBe('2027-01-06T11:00:00.000Z');
  });

  test('finds a change of daylight saving to the minute', () => {
    flyTo('America/Denver');
    const change = Date.parse('2027-03-14T09:00Z');
    expect([change - 1, change].map((at) => offsetAt(at) / 3_600_000)).toEqual([-7, -6]);
    flyTo('America/Phoenix');
    expect(offsetAt(change) / 3_600_000).toBe(-7);
  });

  test('gives the true offset in any zone, at any time', () => {
    const zones = fc.constantFrom(...Intl.supportedValuesOf('timeZone'));
    const instants = fc.integer({ min: Date.UTC(1990), max: Date.UTC(2100) });
    fc.assert(
      fc.property(zones, instants, (zone, instant) => {
        flyTo(zone);
        expect(offsetAt(instant) / 60_000 + trueOffset.call(new Date(instant))).toBe(0);
      }),
    );
  });
});

describe('in the background, where Android fires no timer', () => {
  let uptime = 1e9;
  function stopTimers() {
    jest.spyOn(globalThis, 'setTimeout').mockImplementation(() => 0);
    jest.spyOn(performance, 'now').mockImplementation(() => (uptime += 100));
  }

  test('a job that was resting when the app was left goes on', async () => {
    stopTimers();
    const goOn = jest.fn();
    const resting = yieldToScreen().then(goOn);
    await new Promise(setImmediate);
    expect(goOn).not.toHaveBeenCalled();
    mockDevice.enter('background');
    await resting;
    expect(goOn).toHaveBeenCalled();
  });

  test('a backup runs to its end', async () => {
    const context = await createTestContext();
    await fill(context, [{ name: 'Lamp' }]);
    stopTimers();
    mockDevice.enter('background');
    await createLocalBackup(context);
    expect(context.sharing.shared).toHaveLength(1);
  });
});
