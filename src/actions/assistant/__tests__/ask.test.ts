import { buyPremium } from '@/actions/premium';
import { changeSettings } from '@/actions/settings';
import { BLANK_ITEM } from '@/core/item';
import { toEntry, type ItemEntry } from '@/core/itemEntry';
import { moneyFor } from '@/core/money';
import { readCredits } from '@/repositories/credits';
import { createTestContext } from '@/testing/context';
import { setZone } from '@/testing/reminders/zone';
import { fakeImage } from '@/testing/standIns/images';

import { AnswerLost, askAssistant, InquiryClosed, refreshCredits, sendInquiry } from '../ask';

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

it('gives the local time at which credits return', async () => {
  const { app, entry } = await setUp();
  const periodEnd = '2027-02-01T00:00:00.000Z';
  app.assistant.reply = { error: 'no_credits', balance: { remaining: 0, periodEnd } };
  setZone('America/Los_Angeles');
  await expect(askAssistant(app, VALUE, entry).finally(setZone)).rejects.toThrow(
    /^No credits left until Jan 31, 2027, 4:00\sPM$/,
  );
});

it('cuts a long receipt into parts, and sends no barcode but a product’s', async () => {
  const { app, entry, invoiceOf } = await setUp({ barcode: 'SN-4711' });
  await askAssistant(app, VALUE, entry);
  await askAssistant(app, VALUE, { ...entry, barcode: '4006381333931' });
  const receipt = await invoiceOf('image/jpeg', fakeImage({ width: 1000, height: 6000 }));
  await askAssistant(app, receipt, entry).catch(() => undefined);
  expect(app.assistant.sent).toMatchObject([
    { text: 'name: Lamp' },
    { text: 'name: Lamp\nbarcode: 4006381333931' },
    { file: { data: btoa(fakeImage({ width: 670, height: 1024 })) } },
  ]);
});

describe('after a lost answer', () => {
  async function lose() {
    const { app, entry } = await setUp();
    const { reply } = app.assistant;
    app.assistant.reply = { error: 'unreachable', isLost: true };
    const failure = await askAssistant(app, VALUE, entry).catch((error) => error);
    expect(failure).toBeInstanceOf(AnswerLost);
    app.assistant.reply = reply;
    const requestIds = () =>
      new Set(app.assistant.sent.flatMap(({ requestId }) => requestId ?? []));
    return { app, entry, lost: failure.inquiry, requestIds };
  }

  it('repeats the requestId for the same question within 10 minutes, and only then', async () => {
    const { app, entry, lost, requestIds } = await lose();
    await sendInquiry(app, lost);
    await askAssistant(app, VALUE, entry, { lost });
    expect(requestIds().size).toBe(1);
    await askAssistant(app, VALUE, { ...entry, name: 'Chair' }, { lost });
    app.clock.advance(10 * 60_000);
    await askAssistant(app, VALUE, entry, { lost });
    expect(requestIds().size).toBe(3);
  });

  it('tells a call that is still under way from one that is over, and needs consent', async () => {
    const { app, lost } = await lose();
    app.assistant.reply = { error: 'already_charged', underWay: true };
    await expect(sendInquiry(app, lost)).rejects.toThrow('still working');
    app.assistant.reply = { error: 'already_charged' };
    await expect(sendInquiry(app, lost)).rejects.toBeInstanceOf(InquiryClosed);
    await changeSettings(app, { aiEnabled: false });
    await expect(sendInquiry(app, lost)).rejects.toThrow('turned off');
  });
});
