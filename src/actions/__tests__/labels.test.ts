import { labelLink, MOST_LABELS } from '@/core/labels';
import { MOST_REPORT_BYTES } from '@/core/reports/model';
import { identifyCode } from '@/core/scanning';
import { listGroups } from '@/repositories/groups';
import { backUp, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';

import { createGroupAtPath, saveGroup } from '../groups';
import { printLabels } from '../labels';

const placesOf = ({ db }) => db.read((sql) => listGroups(sql, 'location'));

let app, id;
beforeEach(async () => {
  app = await createTestContext({ now: '2027-01-06T12:00' });
  id = await createGroupAtPath(app, 'location', ['Attic & loft', '<img src=x>']);
});

test('a sheet is shared as a PDF in which names stay text', async () => {
  await printLabels(app, await placesOf(app));
  const [{ html }] = app.printer.printed;
  expect(html.match(/<svg/g)).toHaveLength(2);
  expect(html).toContain('&#60;img src=x&#62;');
  expect((html.length / 2) * MOST_LABELS).toBeLessThan(MOST_REPORT_BYTES);
  expect(app.sharing.shared).toMatchObject([{ name: 'Labels 2027-01-06.pdf' }]);
});

test('nothing is printed for no places, for too many, or once stopped', async () => {
  const [place] = await placesOf(app);
  await expect(printLabels(app, [])).rejects.toThrow('Choose');
  await expect(printLabels(app, Array(MOST_LABELS + 1).fill(place))).rejects.toThrow('at most');
  await printLabels(app, [place], { signal: AbortSignal.abort() });
  expect(app.printer.printed).toEqual([]);
});

test('a label outlasts a new name, another room and a restore', async () => {
  const { placeId } = identifyCode(labelLink(id), 'qr');
  const parentId = await saveGroup(app, 'location', { name: 'Cellar' });
  await saveGroup(app, 'location', { id, name: 'Crate', parentId });
  const other = await createTestContext();
  await restore(other, await backUp(app));
  expect((await placesOf(other)).find((place) => place.id === placeId).path).toBe('Cellar › Crate');
});
