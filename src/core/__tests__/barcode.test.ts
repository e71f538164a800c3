import fc from 'fast-check';

import { barcodeSpellings, lookupForms, parseBarcode } from '../barcode';

test.each([
  ['4006381333931', '4006381333931'],
  [' 4 006381 333931 ', '4006381333931'],
  ['978-3-16-148410-0', '9783161484100'],
  ['٤٠٠٦٣٨١٣٣٣٩٣١', '4006381333931'],
  ['９６３８５０７４', '96385074'],
  ['036000291452', '0036000291452'],
  ['04252614', '04252614'],
  ['3-16-148410-x', '9783161484100'],
  ['ISBN-10: 0-306-40615-2', '9780306406157'],
  ['04006381333931', '4006381333931'],
  ['00000096385074', '96385074'],
  ['14006381333938', '14006381333938'],
])('%s reads as %s', (typed, code) => {
  expect(parseBarcode(typed)).toEqual({ ok: true, code });
});

test.each([
  ['', 'length'],
  ['400638133393100', 'length'],
  ['4006381333932', 'checkDigit'],
  ['../4006381333931', 'notDigits'],
])('%j is refused for its %s', (typed, problem) => {
  expect(parseBarcode(typed)).toEqual({ ok: false, problem });
});

test.each([
  ['04252614', '0042100005264'],
  ['01234531', '0012300000451'],
  ['01234543', '0012340000053'],
  ['01234565', '0012345000065'],
])('UPC-E %s is %s, in both directions', (short, full) => {
  expect(lookupForms(short)).toEqual([short, full]);
  expect(lookupForms(full)).toEqual([full, short]);
  expect(barcodeSpellings(short)).toEqual(expect.arrayContaining([full, full.slice(1)]));
});

const completions = (body: string) =>
  [...'0123456789'].map((digit) => body + digit).filter((code) => parseBarcode(code).ok);

test('exactly one check digit completes an EAN-13', () => {
  fc.assert(fc.property(fc.stringMatching(/^\d{12}$/), (body) => completions(body).length === 1));
});

test('each spelling of a code leads back to it', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[01]\d{6}$/), (body) => {
      for (const code of completions(body)) {
        for (const spelling of barcodeSpellings(code)) {
          const parsed = parseBarcode(spelling);
          expect(parsed.ok && barcodeSpellings(parsed.code)).toContain(code);
        }
      }
    }),
  );
});

test('every ISBN-13 of the 978 range has one ISBN-10, which leads back to it', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^978\d{9}$/), (body) => {
      const [code = ''] = completions(body);
      const short = barcodeSpellings(code).filter(({ length }) => length === 10);
      expect(short.map(parseBarcode)).toEqual([{ ok: true, code }]);
    }),
  );
});
