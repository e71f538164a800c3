import { allowNotifications } from '@/actions/reminders/delivery';
import type { NotificationStatus } from '@/actions/reminders/pass';
import { syncNotifications } from '@/actions/reminders/syncing';
import { DAY, HOUR, localTimeAt, MINUTE } from '@/core/reminders/localTime';
import type { Reminder } from '@/core/reminders/model';
import { ALL_REMINDERS, listDueGroups } from '@/repositories/reminders/listing';
import { selectReminders } from '@/repositories/reminders/rows';
import type { Phone } from '@/services/notifier/phone';

import { seededRandom, type Random } from '../random';
import type { Delivery } from './alarms';
import { createAuditor, EMPTY_TALLY, type Tally } from './audit';
import { createHabits, type Habits } from './ownerHabits';
import { press } from './phoneSteps';
import { createTestPhone, type TestPhone } from './testPhone';
import { readWishes } from './wishes';
import { setZone } from './zone';

const ZONES = [
  'Europe/Berlin',
  'America/New_York',
  'America/Los_Angeles',
  'Asia/Tokyo',
  'Asia/Kolkata',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
  'Pacific/Kiritimati',
];

export interface Outcome {
  tally: Tally;
  faults: string[];
}

export interface Play {
  days: number;
  habits?: Habits;
  /** Breaks the app or its phone before the owner moves in, to show that the auditor notices. */
  sabotage?: (phone: TestPhone) => unknown;
}

const PLACES = { ios: 62, android: 248 };

export const phoneOf = (seed: number): Phone => (seed % 2 === 0 ? 'ios' : 'android');

function timeAway(random: Random): number {
  if (random.chance(0.12)) return 60 * DAY + random.below(150 * DAY);
  return MINUTE + random.below(random.pick([3 * HOUR, 2 * DAY, 30 * DAY]));
}

/** A pass that may be refused or cut short at any of its first calls. Null after a crash. */
function troubledPass(phone: TestPhone, random: Random): Promise<NotificationStatus | null> {
  const trouble = random.chance(0.15)
    ? random.pick(['crash', 'refuse', 'refuseRest'] as const)
    : null;
  let callsLeft = random.below(random.pick([4, 40]));
  return new Promise<NotificationStatus | null>((resolve) => {
    phone.system.fault = () => {
      callsLeft -= 1;
      if (!trouble || callsLeft >= 0) return null;
      if (trouble !== 'crash')
        return trouble === 'refuseRest' || callsLeft === -1 ? 'refuse' : null;
      resolve(null);
      return 'crash';
    };
    void syncNotifications(phone.app).then(resolve);
  }).then((status) => {
    phone.system.fault = () => null;
    if (!status) phone.relaunch();
    return status;
  });
}

async function readOverdue({ app }: TestPhone): Promise<string[]> {
  const limits = { overdue: 10_000, today: 0, week: 0, later: 0, done: 0 };
  const groups = await app.db.read((sql) =>
    listDueGroups(sql, ALL_REMINDERS, localTimeAt(app.clock.now()), limits),
  );
  return groups.flatMap(({ rows }) => rows.map(({ id }) => id));
}

/** Those set before a contract's end that have moved on with it, and so are no longer due. */
async function readRolledOn({ app }: TestPhone, before: readonly Reminder[]): Promise<string[]> {
  const rows = await app.db.read((sql) => selectReminders(sql, 'WHERE r.lead IS NOT NULL'));
  return rows
    .filter((row) => before.some(({ id, dueAt }) => id === row.id && dueAt < row.dueAt))
    .map(({ id }) => id);
}

/** Lets time pass with the app closed. Tells whether the system has stopped the app for good. */
async function stayAway(
  phone: TestPhone,
  until: number,
  random: Random,
  travel: () => void,
): Promise<boolean> {
  const { clock, system } = phone;
  const span = until - clock.now();
  const isHibernating = span > 100 * DAY && random.chance(0.5);
  const isStopped = isHibernating || random.chance(0.03);
  await phone.waitUntil(clock.now() + (isHibernating ? 90 * DAY : random.below(span)));
  if (isHibernating) system.hibernate();
  else if (isStopped) system.forceStop();
  else if (random.chance(0.15))
    system.reboot(Math.min(until, clock.now() + random.below(9 * HOUR)));
  if (random.chance(0.15)) travel();
  await phone.waitUntil(until);
  return isStopped;
}

/** Plays one owner's years with the real actions, pass and phone driver, and audits the result. */
async function simulateOwner(
  seed: number,
  { days, habits: kind = 'plain', sabotage }: Play,
): Promise<Outcome> {
  const random = seededRandom(seed);
  setZone(random.pick(ZONES));
  const lateness = seed % 4 === 1 ? HOUR : 0;
  // Its own numbers, so that the owner lives the same life however many alarms are set.
  const ownDice = seededRandom(-seed);
  const phone = await createTestPhone(phoneOf(seed), { lateness: () => ownDice.below(lateness) });
  await sabotage?.(phone);
  const { clock, system } = phone;
  const habits = createHabits(phone, random, kind);
  const auditor = createAuditor({ places: PLACES[phoneOf(seed)], lateness });

  async function pass(mustSucceed: boolean): Promise<void> {
    let status = await troubledPass(phone, random);
    // An owner who sees the app die while saving starts it again, and an open app retries.
    if (mustSucceed && (!status || status.failed)) status = await syncNotifications(phone.app);
    if (!status || status.failed) return;
    auditor.passEnded(status, system.alarmCount(), clock.now());
  }

  /** The latest notification with buttons since the app was put away. */
  let latest: Delivery | undefined;
  function observe(): void {
    latest = system.delivered.findLast(({ notice }) => notice.subject) ?? latest;
    auditor.observe(system.delivered.splice(0), system.lost.splice(0));
  }
  function travel(): void {
    observe();
    setZone(random.pick(ZONES));
    auditor.journey(clock.now());
  }
  async function answerLatest(): Promise<void> {
    if (!latest || !random.chance(0.4)) return;
    const answers = await press(phone, latest, random.pick(['done', 'snooze'] as const));
    for (const { notice } of answers) auditor.checkReading(latest, notice);
  }

  await habits.moveIn();
  await pass(true);
  for (const end = clock.now() + days * DAY; clock.now() < end;) {
    const until = clock.now() + timeAway(random);
    const wishes = await readWishes(phone);
    auditor.expect(wishes, clock.now(), until);
    latest = undefined;
    const wasStopped = await stayAway(phone, until, random, travel);
    observe();
    if (ownDice.chance(0.5)) system.tray.clear();

    if (wasStopped || random.chance(0.4)) phone.relaunch();
    await pass(false);
    const rolledOn = await readRolledOn(phone, wishes.beforeContracts);
    auditor.lookAt(new Set([...(await readOverdue(phone)), ...rolledOn]), until);
    auditor.settle(until);
    if (!wasStopped && random.chance(0.35)) continue; // A glance, or the background task.
    if (system.grant === 'unasked') await allowNotifications(phone.app);
    await answerLatest();
    for (let steps = random.below(3); steps > 0; steps -= 1) {
      await habits.act(wishes.listed, wishes.isPremium);
    }
    await pass(true);
  }
  system.misuses.forEach((misuse) => auditor.fault('misuses', misuse));
  await phone.app.db.close();
  setZone();
  return { tally: auditor.tally, faults: auditor.faults.map((fault) => `owner ${seed}, ${fault}`) };
}

export function addOutcomes(outcomes: readonly Outcome[]): Outcome {
  const tally = { ...EMPTY_TALLY };
  for (const key of Object.keys(tally) as (keyof Tally)[]) {
    tally[key] = outcomes.reduce((sum, outcome) => sum + outcome.tally[key], 0);
  }
  return { tally, faults: outcomes.flatMap(({ faults }) => faults) };
}

export async function simulateOwners(seeds: readonly number[], play: Play): Promise<Outcome> {
  const outcomes: Outcome[] = [];
  for (const seed of seeds) outcomes.push(await simulateOwner(seed, play));
  return addOutcomes(outcomes);
}
