import fc from 'fast-check';

import { parseBarcode } from '../barcode';
import { LIMITS } from '../limits';
import { identifyCode, OTHER_SYMBOLS, watchSightings } from '../scanning';
import { cleanLine } from '../text';

const EAN = '4006381333931';

test.each([
  [`010${EAN}`, EAN],
  [`]C1010${EAN}17270131`, EAN],
  [`\x1d010${EAN}10LOT-7\x1d21S/N9`, EAN],
  [`21S9\x1d11260101010${EAN}`, EAN],
  [`(01) 0${EAN} (21) 77`, EAN],
  [`(10)A1(01)0${EAN}`, EAN],
  [`https://id.example/01/0${EAN}/21/77?17=270131`, EAN],
  ['0100036000291452', '0036000291452'],
  ['0100000096385074', '96385074'],
  ['0114006381333938', '14006381333938'],
])('the GS1 code %j gives the product %s', (scanned, text) => {
  expect(identifyCode(scanned, 'datamatrix')).toEqual({ kind: 'product', text });
  expect(identifyCode(scanned)).toEqual({ kind: 'product', text });
});

test.each([
  ['SN-42/A', 'code39'],
  ['https://tags.example/a?b=100%25', 'qr'],
  ['036000291452', 'code128'],
  ['0306406152', 'code128'],
  ['0104006381333932', 'code128'],
  [`010${EAN}55`, 'code128'],
  [`00${EAN}12345`, 'code128'],
])('%s in a %s symbol is kept as it is', (text, symbol) => {
  expect(identifyCode(text, symbol)).toEqual({ kind: 'other', text });
});

test.each([
  ['0-306-40615-2', { kind: 'product', text: '9780306406157' }],
  [' sn  42 ', { kind: 'other', text: 'sn 42' }],
  ['4711', { kind: 'other', text: '4711' }],
  ['3600029145', { kind: 'other', text: '3600029145', doubt: 'length' }],
  ['4006381333932', { kind: 'other', text: '4006381333932', doubt: 'checkDigit' }],
  [' ', { kind: 'unusable', problem: 'empty' }],
  ['x'.repeat(65), { kind: 'unusable', problem: 'tooLong' }],
])('typed, %j is %j', (typed, code) => {
  expect(identifyCode(typed)).toEqual(code);
});

test('whatever a symbol holds gives a checked product, a line that can be saved, or a reason', () => {
  const scanned = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 90, size: 'max' }),
    fc.stringMatching(/^01\d{14}(17\d{6})?(21\w{1,9})?$/),
  );
  const property = fc.property(scanned, fc.constantFrom(...OTHER_SYMBOLS), (text, symbol) => {
    const code = identifyCode(text, symbol);
    const { length } = [...cleanLine(text)];
    if (code.kind === 'product') return parseBarcode(code.text).ok && text.includes(code.text);
    if (code.kind === 'other')
      return code.text === cleanLine(text) && length <= LIMITS.barcodeLength;
    return length === 0 || length > LIMITS.barcodeLength;
  });
  fc.assert(property);
});

test('a code counts once while it stays in view, even beside another', () => {
  const { see, inView } = watchSightings();
  const [a, b] = ['a', 'b'].map((text) => ({ kind: 'other', text }));
  const frames = [0, 1500, 3000, 9000].map((now) => [see(a, now), see(b, now)]);
  expect(frames.map(String)).toEqual(['true,true', 'false,false', 'false,false', 'true,true']);
  expect(inView()).toEqual([a, b]);
  see(b, 12_000);
  expect(inView()).toEqual([b]);
});

test('a label names its place, and no other link does', () => {
  const placeId = '0b9f3c1e-7a52-4d18-9c3e-5f2a6d8b4e70';
  const link = `personal-inventory:///place/${placeId}`;
  expect(identifyCode(link, 'qr')).toMatchObject({ kind: 'place', placeId });
  expect(identifyCode(` ${link.toUpperCase()}\n`)).toMatchObject({ kind: 'place', placeId });
  for (const other of ['place/', 'place/../backup', 'place/1?x=1', 'item/1']) {
    expect(identifyCode(`personal-inventory:///${other}`, 'qr').kind).toBe('other');
  }
  expect(identifyCode('https://tags.example/place/1', 'qr').kind).toBe('other');
});
