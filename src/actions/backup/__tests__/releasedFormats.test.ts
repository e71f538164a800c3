import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { strFromU8, unzipSync } from 'fflate';

import { updateSearchIndex } from '@/actions/search';
import { OWNER_TABLES, readCounts } from '@/repositories/backup/inventory';
import { DRILL } from '@/testing/backup/household';
import { contentsOf, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { namesFor } from '@/testing/inventory';
import { openNodeDriver } from '@/testing/nodeDriver';
import { scratchFile } from '@/testing/standIns/files';

// Each fixture was written by the release that brought its format, and is never written again.
const FORMATS = [
  { format: 1, counts: { items: 3, views: 1, reminders: 2 }, added: {} },
  {
    format: 2,
    counts: { items: 6, views: 2, reminders: 3 },
    added: {
      items: expect.arrayContaining([
        expect.objectContaining({
          lentTo: 'Next door',
          dueBack: '2027-02-01',
          returnBy: '2027-01-20',
        }),
        expect.objectContaining({ renewalMonths: 12, noticeAmount: 6, noticeUnit: 'weeks' }),
        expect.objectContaining({ goneReason: 'lost', goneOn: '2026-11-02' }),
      ]),
      reminders: expect.arrayContaining([
        expect.objectContaining({
          notes: 'Blue lid',
          weekdays: '["tue","fri"]',
          times: 9,
          untilDone: 1,
        }),
      ]),
      settings: { alertDays: { warranty: [60, 7] } },
    },
  },
];

describe.each(FORMATS)(
  'format $format, which every later release must open',
  ({ format, counts, added }) => {
    const fixture = (kind) => readFileSync(join(__dirname, `fixtures/format-${format}.${kind}`));

    async function expectHousehold(context) {
      expect(await context.db.read(readCounts)).toEqual({
        photos: 2,
        attachments: 2,
        categories: 1,
        locations: 2,
        properties: 5,
        ...counts,
      });
      const contents = await contentsOf(context);
      expect(contents.items[0]).toMatchObject({
        name: DRILL,
        quantity: 2,
        purchasePriceMinor: 12_990,
      });
      expect(contents.settings.currency).toBe('EUR');
      expect(contents).toMatchObject(added);
      await updateSearchIndex(context, () => undefined);
      expect(await namesFor(context, { ...contents.views[0].query, text: 'müller' })).toEqual([
        DRILL,
        DRILL,
      ]);
      return contents.items;
    }

    test('the backup', async () => {
      const backup = fixture('zip');
      expect(JSON.parse(strFromU8(unzipSync(backup)['manifest.json'])).version).toBe(format);
      const context = await createTestContext();
      await restore(context, backup);
      const [drill] = await expectHousehold(context);
      expect(atob(drill.photos[0].filePath)).toBe('photo of the drill');
    });

    test('the database, with every stored value as it was', async () => {
      const driver = openNodeDriver(scratchFile('inventory.db', fixture('db')));
      const tables = [...OWNER_TABLES, 'settings', 'entitlement'];
      const stored = () =>
        Promise.all(tables.map((table) => driver.all(`SELECT * FROM ${table} ORDER BY 1, 2`)));
      const before = await stored();
      const context = await createTestContext({ driver });
      expect(await stored()).toMatchObject(before);
      await expectHousehold(context);
    });
  },
);
