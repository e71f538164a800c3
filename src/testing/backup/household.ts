import { saveGroup } from '@/actions/groups';
import { duplicateItem } from '@/actions/items';
import { changeCurrency, changeSettings } from '@/actions/settings';
import { addView } from '@/actions/views';
import { propertySubject, queryOf } from '@/core/query/query';
import { listProperties } from '@/repositories/properties';

import type { TestContext } from '../context';
import { fill } from '../fill';
import { GENERATED_PROPERTIES } from '../generate';
import { addReminder } from '../reminders/fill';

export const DRILL = 'Drill <img src=x> & "5\'"';

/** One of everything that a backup holds. The context needs Premium. */
export async function furnish(context: TestContext): Promise<void> {
  const { files, db } = context;
  await changeCurrency(context, 'EUR');
  await changeSettings(context, { theme: 'dark', layout: 'grid', alertTime: '08:30' });
  await saveGroup(context, 'category', { name: 'Tools', color: '#245FD6', icon: '🔧' });
  const photo = {
    filePath: await files.put('jpg', 'photo of the drill'),
    thumbPath: await files.put('jpg', 'its thumbnail'),
    width: 1400,
    height: 1050,
  };
  const invoice = {
    kind: 'invoice',
    name: 'Invoice.pdf',
    filePath: await files.put('pdf', '%PDF-1.4 invoice'),
    mime: 'application/pdf',
    extracted: { date: '2026-03-01', price: 129.9, currency: 'EUR', seller: 'Bäumler' },
  } as const;
  const drill = {
    name: DRILL,
    brand: 'Müller',
    category: 'Tools',
    location: 'House › Garage',
    quantity: 2,
    purchaseDate: '2026-03-01',
    purchasePriceMinor: 12_990,
    currentValueMinor: 9_000,
    barcode: '4006381333931',
    notes: 'Two lines\nof notes 🔋',
    warrantyEnd: '2028-03-01',
    values: {
      'Serial number': 'SN-1',
      Year: '2026',
      Condition: 'Good',
      Insured: 'yes',
      'Last serviced': '2026-12-24',
    },
    photos: [photo],
    attachments: [invoice],
  };
  const [drillId = ''] = await fill(context, [drill, { name: '茶碗' }], GENERATED_PROPERTIES);
  await duplicateItem(context, drillId);
  const year = (await db.read(listProperties)).find(({ name }) => name === 'Year')?.id ?? '';
  const recent = { subject: propertySubject(year), op: 'range', min: '2020', max: null } as const;
  await addView(context, 'Recent', queryOf({ conditions: [recent] }));
  await addReminder(context, { title: 'Oil it', itemId: drillId, leadKind: 'warranty' });
  await addReminder(context, { title: 'Test the alarm', day: '2027-02-01', repeat: 'monthly' });
}
