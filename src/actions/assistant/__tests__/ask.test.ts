import { buyPremium } from '@/actions/premium';
import { changeSettings } from '@/actions/settings';
import { BLANK_ITEM } from '@/core/item';
import { toEntry, type ItemEntry } from '@/core/itemEntry';
import { moneyFor } from '@/core/money';
import { readCredits } from '@/repositories/credits';
import { createTestContext } from '@/testing/context';
import { fakeImage } from '@/testing/standIns/images';

import { askAssistant, refreshCredits } from '../ask';

const balance = { remaining: 9, periodEnd: '2027-02-01T12:00:00.000Z' };
const suggestion = { task: 'value', value: 5, currency: 'USD', sourceNote: 'A guess' } as const;
const VALUE = { task: 'value' } as const;

async function setUp(fields: Partial<ItemEntry> = {}) {
  const app = await createTestContext();
  await changeSettings(app, { aiEnabled: true });
  app.assistant.reply = { suggestion, balance, sample: false };
  const rules = { money: moneyFor('USD', app.locale), locale: app.locale, properties: [] };
  const entry = { ...toEntry(BLANK_ITEM, rules), name: 'Lamp', notes: 'Safe code 4711', ...fields };
  const invoiceOf = async (mime: string, content: Uint8Array | string) => {
    const filePath = await app.files.put('bin', content);
    const invoice = { kind: 'invoice', name: 'Bill', filePath, mime, extracted: null } as const;
    return { task: 'invoice', invoice } as const;
  };
  return { app, entry, invoiceOf };
}

it('sends nothing while the assistant is off, without a server or offline', async () => {
  const { app, entry } = await setUp();
  app.network.online = false;
  await expect(askAssistant(app, VALUE, entry)).rejects.toThrow('Needs internet');
  app.network.online = true;
  app.assistant.hasServer = false;
  await expect(askAssistant(app, VALUE, entry)).rejects.toThrow('No assistant server');
  app.assistant.hasServer = true;
  await changeSettings(app, { aiEnabled: false });
  await expect(askAssistant(app, VALUE, entry)).rejects.toThrow('turned off');
  await expect(refreshCredits(app)).rejects.toThrow('turned off');
  expect(app.assistant.sent).toEqual([]);
});

it('sends only what an estimate needs, and mirrors the balance', async () => {
  const { app, entry } = await setUp({ brand: 'Acme\nname: Gold', purchasePrice: '12' });
  await askAssistant(app, VALUE, entry);
  expect(app.assistant.sent).toEqual([
    {
      deviceId: expect.any(String),
      requestId: expect.any(String),
      task: 'value',
      currency: 'USD',
      text: 'name: Lamp\nbrand: Acme name: Gold',
    },
  ]);
  expect(await app.db.read(readCredits)).toEqual(balance);
});

it('names the purchase once there is one', async () => {
  const { app } = await setUp();
  await refreshCredits(app);
  await buyPremium(app);
  await refreshCredits(app);
  expect(app.assistant.sent.map(({ purchase }) => purchase)).toEqual([
    undefined,
    { paymentRef: expect.stringMatching(/^test-/) },
  ]);
});

it('shrinks an image to 1024 px, and sends a PDF as it is up to 5 MB', async () => {
  const { app, entry, invoiceOf } = await setUp();
  const facts = { task: 'invoice', date: null, price: 1, currency: null, seller: null } as const;
  app.assistant.reply = { suggestion: facts, balance, sample: false };
  const pdf = Buffer.alloc(5 * 1024 * 1024, Buffer.from([0x25, 0x00, 0x80, 0x9f, 0xff]));
  const scan = fakeImage({ width: 2000, height: 4000 });
  await askAssistant(app, await invoiceOf('image/png', scan), entry);
  await askAssistant(app, await invoiceOf('application/pdf', pdf), entry);
  const larger = await invoiceOf('application/pdf', Buffer.alloc(pdf.length + 1));
  await expect(askAssistant(app, larger, entry)).rejects.toThrow('up to 5 MB');

  const files = app.assistant.sent.map((sent) =>
    Buffer.from(('file' in sent && sent.file?.data) || '', 'base64'),
  );
  expect(files).toHaveLength(2);
  expect(String(files[0])).toBe(fakeImage({ width: 512, height: 1024 }));
  expect(pdf.equals(files[1]!)).toBe(true);
});

it('spends no credit where there is nothing to look at', async () => {
  const { app, entry, invoiceOf } = await setUp({ name: ' ' });
  await expect(askAssistant(app, VALUE, entry)).rejects.toThrow('Enter a name');
  await expect(askAssistant(app, { task: 'recognize' }, entry)).rejects.toThrow('Add a photo');
  await expect(askAssistant(app, { task: 'invoice' }, entry)).rejects.toThrow('Attach an invoice');
  const empty = await invoiceOf('application/pdf', '');
  await expect(askAssistant(app, empty, entry)).rejects.toThrow('missing or empty');
  expect(app.assistant.sent).toEqual([]);
});

it.each([
  ['unreachable', 'Needs internet'],
  ['model_timeout', "Couldn't read this, try again"],
  ['malformed_answer', "Couldn't read this, try again"],
  ['daily_cap', 'limit for today'],
  ['no_credits', 'No credits left until Feb'],
] as const)('words %s', async (error, message) => {
  const { app, entry } = await setUp();
  app.assistant.reply = { error, balance };
  await expect(askAssistant(app, VALUE, entry)).rejects.toThrow(message);
  expect(await app.db.read(readCredits)).toEqual(balance);
});
