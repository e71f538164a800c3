import fc from 'fast-check';

import { changedFields, withFields } from '@/core/drafts';
import { backUp, restore } from '@/testing/backup/roundTrip';
import { createTestContext } from '@/testing/context';
import { fill } from '@/testing/fill';
import { addReminder } from '@/testing/reminders/fill';

import { collectDrafts, dropDraft, keepDraft } from '../drafts';
import { sweepFiles } from '../files/release';

const LAMP = {
  id: 'a',
  form: 'item',
  recordId: null,
  name: 'Lamp',
  paths: [],
  fields: changedFields({}, { name: 'Lamp' }),
};

test('a draft keeps its files through a sweep and a restore, until it is dropped', async () => {
  const context = await createTestContext();
  const draft = { ...LAMP, paths: [await context.files.put('jpg', 'photo')] };
  await keepDraft(context, LAMP);
  await keepDraft(context, draft);
  await sweepFiles(context);
  await restore(context, await backUp(context));
  expect(await collectDrafts(context)).toEqual([draft]);
  expect(await context.files.list('stored')).toEqual(draft.paths);

  await dropDraft(context, draft.id);
  expect(await collectDrafts(context)).toEqual([]);
  expect(await context.files.list('stored')).toEqual([]);
});

test('the draft of something that is gone is dropped with its files', async () => {
  const context = await createTestContext({ premium: true });
  const [itemId] = await fill(context, [{ name: 'Lamp' }]);
  await keepDraft(context, { ...LAMP, id: 'item', recordId: itemId });
  await keepDraft(context, {
    ...LAMP,
    id: 'reminder',
    form: 'reminder',
    recordId: await addReminder(context, {}),
  });
  await keepDraft(context, {
    ...LAMP,
    recordId: 'gone',
    paths: [await context.files.put('jpg', 'photo')],
  });
  expect((await collectDrafts(context)).map(({ id }) => id)).toEqual(['reminder', 'item']);
  expect(await context.files.list('stored')).toEqual([]);
});

test('a draft fits a form that has gained a field', () => {
  const form = { name: '', tags: [], serial: 'blank', categoryId: 'tools', locationId: null };
  const fields = changedFields({}, { name: 'Lamp', categoryId: null, locationId: 'attic' });
  expect(withFields(form, fields)).toEqual({
    name: 'Lamp',
    tags: [],
    serial: 'blank',
    categoryId: null,
    locationId: 'attic',
  });
});

test('a resumed edit keeps the photos and property values that were saved since', () => {
  const [kept, mine, theirs, dropped, gone] = [...'abcde'].map((filePath) => ({ filePath }));
  const before = { photos: [kept, dropped, gone], properties: { colour: 'Red', size: 'S' } };
  const edited = { photos: [mine, kept, gone], properties: { colour: '', size: 'S' } };
  const saved = {
    photos: [kept, dropped, theirs],
    properties: { colour: 'Red', size: 'M', serial: '4711' },
  };
  expect(withFields(saved, changedFields(before, edited))).toEqual({
    photos: [mine, kept, theirs],
    properties: { colour: '', size: 'M', serial: '4711' },
  });
});

test('stored changes give the form back as it was', () => {
  const form = fc.record(
    {
      name: fc.string({ unit: 'binary' }),
      id: fc.option(fc.string()),
      on: fc.boolean(),
      monthDay: fc.constantFrom('last', { nth: 2 }),
      days: fc.array(fc.nat()),
    },
    { noNullPrototype: true },
  );
  fc.assert(
    fc.property(form, form, (start, state) => {
      const stored = JSON.parse(JSON.stringify(changedFields(start, state)));
      expect(withFields(start, stored)).toEqual(state);
      expect(withFields(state, stored)).toEqual(state);
    }),
  );
});
