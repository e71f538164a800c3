import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import fc from 'fast-check';

import { setZone } from '@/testing/reminders/zone';

import { draftOf, followTitle, inputToSave, undoReading } from '../draft';
import { blankReminderInput, readReminderInput } from '../input';
import { instantOf } from '../localTime';
import { nextTimes } from '../progress';
import { readSentence } from '../sentence';

const US = { tag: 'en-US', region: 'US', decimalMark: '.', groupMark: ',' };
const NOON = '2027-01-06T12:00';
const lines = readFileSync(join(__dirname, 'sentences.txt'), 'utf8')
  .split('\n')
  .filter((line) => line && !line.startsWith('#'));

afterEach(() => setZone());

function summary(text, { at = NOON, locale = US } = {}) {
  const now = instantOf(at);
  const reading = readSentence(text, now, locale);
  if (!reading) return text;
  const input = { ...blankReminderInput(now), ...reading.fields };
  const { timing } = readReminderInput(input, { now, marks: locale, item: null, before: null });
  const days = (timing ? nextTimes(timing, now, 3) : []).map((time) => {
    const [year, month, day] = time.slice(2, 10).split('-').map(Number);
    return [month, day, ...(year === 27 ? [] : [year])].join('/');
  });
  return `${reading.title} = ${input.clock} ${days.join(' ')}`;
}

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'sentences are read as meant in %s',
  (zone) => {
    setZone(zone);
    const misread = lines.flatMap((line) => {
      const got = summary(line.split(' = ')[0].replace(/[[\]]/g, ''));
      return got === line.replace(/\[.*?\] /g, '') ? [] : `${line} -> ${got}`;
    });
    expect(misread).toEqual([]);
  },
);

test('figures and seasons are read as in the owner’s region', () => {
  const locale = { ...US, tag: 'en-AU', region: 'AU' };
  expect(summary('Rego on 3/4')).toBe('Rego = 09:00 3/4');
  expect(summary('Rego on 3/4', { locale })).toBe('Rego = 09:00 4/3');
  expect(summary('Mulch every spring', { locale })).toBe('Mulch = 09:00 9/1 9/1/28 9/1/29');
});

test('a month from the 31st is the last of February', () => {
  for (const words of ['in a month', 'next month']) {
    expect(summary(`Pay ${words}`, { at: '2027-01-31T23:30' })).toBe('Pay = 09:00 2/28');
  }
});

test('counting from completion, and reminding until done, can be said', () => {
  const text = 'Descale every 2 months after it’s done, until done';
  expect(readSentence(text, instantOf(NOON), US)).toMatchObject({
    title: 'Descale',
    fields: { every: '2', fromCompletion: true, untilDone: true },
  });
});

test('any jumble of these words gives a title, and never an error', () => {
  const words = fc.constantFrom(...new Set(lines.flatMap((line) => line.split(/[ [\]]+/))));
  fc.assert(
    fc.property(fc.array(words, { maxLength: 9 }), (jumble) => {
      expect(summary(`Do ${jumble.join(' ')}`)).toMatch(/^Do[^\uFFFC]*$/);
    }),
    { numRuns: 1000 },
  );
});

test('a list of days as long as a title can be is read to its end', () => {
  expect(summary(`Buy ${'tues/'.repeat(44)}tues socks`)).toMatch(/tues socks$/);
});

describe('the form', () => {
  const blank = blankReminderInput(instantOf(NOON));
  const type = (draft, title) =>
    followTitle({ ...draft, title }, (text) => readSentence(text, instantOf(NOON), US));
  const bins = () => type(draftOf(blank), 'Bins every Friday');

  test('keeps a field changed by hand until the time words change', () => {
    const draft = bins();
    const renamed = type({ ...draft, clock: '06:00' }, 'Glass every Friday');
    expect(inputToSave(renamed)).toMatchObject({
      title: 'Glass',
      clock: '06:00',
      repeat: 'weekly',
    });
    expect(inputToSave(type(renamed, 'Glass'))).toEqual({ ...blank, title: 'Glass' });
  });

  test('takes the words as plain after an undo, also as the title grows', () => {
    const title = 'Bins every Friday poster';
    expect(inputToSave(type(undoReading(bins()), title))).toEqual({ ...blank, title });
  });
});
