import { HOUR, MINUTE } from '@/core/reminders/localTime';
import { FIRST_SEED } from '@/testing/jest/seed';
import { unarmedShare } from '@/testing/reminders/audit';
import { simulateOwners } from '@/testing/reminders/simulation';

/** Among so few, one owner who stays away weighs much. The benchmark holds the targets. */
const MOST_UNARMED = 0.5;

const owners = (count) => Array.from({ length: count }, (_, index) => FIRST_SEED + index);

test.each(['plain', 'everyRule'])(
  'over a year of edits, journeys and crashes nothing is doubled or missed unannounced (%s)',
  async (habits) => {
    const { tally, faults } = await simulateOwners(owners(12), { days: 365, habits });
    expect(faults).toEqual([]);
    expect(tally.delivered).toBeGreaterThan(100);
    expect(unarmedShare(tally)).toBeLessThan(MOST_UNARMED);
  },
);

describe('the auditor notices', () => {
  const tallyWith = async (sabotage) =>
    (await simulateOwners(owners(8), { days: 180, sabotage })).tally;

  test.each([
    ['3 hours late', 3 * HOUR],
    ['a minute early', -MINUTE],
  ])('alerts that come %s', async (_, delay) => {
    const tally = await tallyWith(({ system }) => (system.lateness = () => delay));
    expect(tally.mistimed).toBeGreaterThan(tally.delivered / 2);
  });

  test('a phone that is given only 3 alarms', async () => {
    const tally = await tallyWith((phone) => {
      const { relaunch } = phone;
      phone.relaunch = () => {
        relaunch();
        phone.app.notifier.capacity = 3;
      };
      phone.relaunch();
    });
    expect(tally.placesUnused).toBeGreaterThan(0);
    expect(unarmedShare(tally)).toBeGreaterThan(unarmedShare(await tallyWith()));
  });

  test('items whose dates never become reminders', async () => {
    const tally = await tallyWith(({ app }) =>
      app.db.write((sql) =>
        sql.run(`CREATE TRIGGER no_deadlines BEFORE INSERT ON reminders
          WHEN new.source <> 'custom' BEGIN SELECT raise(IGNORE); END`),
      ),
    );
    expect(tally.missedSilently).toBeGreaterThan(0);
  });
});
