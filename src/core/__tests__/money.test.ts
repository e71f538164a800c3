import fc from 'fast-check';

import { LOCALES } from '@/testing/locales';

import { LIMITS } from '../limits';
import { moneyFor } from '../money';
import { parseNumber, parseWholeNumber } from '../numbers';

const read = (device, currency, text) => {
  const parsed = moneyFor(currency, LOCALES[device]).parse(text);
  return parsed.ok ? parsed.value : parsed.problem.kind;
};

test.each([
  ['de', 'EUR', '27,83', 2783],
  ['de', 'EUR', '27.83', 2783],
  ['de', 'EUR', '27,83 €', 2783],
  ['de', 'EUR', ' eur 1.299,- ', 129900],
  ['us', 'USD', '8,975.00', 897500],
  ['us', 'USD', '$ 8975', 897500],
  ['us', 'USD', '8,975', 897500],
  ['us', 'USD', '27,83', 2783],
  ['us', 'USD', '.5', 50],
  ['us', 'USD', '$.50', 50],
  ['us', 'USD', '40.', 4000],
  ['us', 'USD', '１２．５０', 1250],
  ['us', 'USD', '١٢٫٥', 1250],
  ['us', 'INR', '₹1,23,456.70', 12345670],
  ['fr', 'EUR', '8\u00a0975,00', 897500],
  ['ch', 'CHF', "CHF 1'234.50", 123450],
  ['us', 'JPY', '1000', 1000],
  ['us', 'BHD', '1.234', 1234],
  ['us', 'USD', '12.345', 'tooManyDecimals'],
  ['us', 'USD', '40.000', 'tooManyDecimals'],
  ['us', 'JPY', '10.5', 'tooManyDecimals'],
  ['us', 'USD', '-5', 'negative'],
  ['us', 'USD', '$ −5', 'negative'],
  ['us', 'USD', 'abc', 'notANumber'],
  ['us', 'USD', '1e9', 'notANumber'],
  ['us', 'USD', '5k', 'notANumber'],
  ['us', 'USD', '1,2,3', 'notANumber'],
  ['us', 'USD', '12 50', 'notANumber'],
  ['us', 'USD', '20 €', 'otherCurrency'],
  ['de', 'BHD', '1.234', 'ambiguousMark'],
  ['us', 'USD', '9'.repeat(400), 'tooLarge'],
])('%s device, %s: %s', (device, currency, text, expected) => {
  expect(read(device, currency, text)).toBe(expected);
});

test('yen are shown without decimals', () => {
  expect(moneyFor('JPY', LOCALES.us).format(1000)).toBe('¥1,000');
});

test('an amount that is reopened and saved stays the same', () => {
  const currencies = fc.constantFrom('USD', 'EUR', 'JPY', 'BHD', 'CLF');
  const amounts = fc.oneof(fc.nat(2_000_000), fc.integer({ min: 0, max: LIMITS.amountMinor }));
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(LOCALES)),
      currencies,
      amounts,
      (locale, currency, minor) => {
        const money = moneyFor(currency, locale);
        expect(money.parse(money.toInput(minor))).toEqual({ ok: true, value: minor });
      },
    ),
    { numRuns: 500 },
  );
});

test('an amount pasted as the app shows it is read back the same', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.values(LOCALES)),
      fc.nat(2_000_000_000),
      (locale, minor) => {
        const money = moneyFor(locale.currency, locale);
        expect(money.parse(money.format(minor))).toEqual({ ok: true, value: minor });
      },
    ),
  );
});

test('numbers and quantities', () => {
  expect(parseNumber(' −1.234,50 ', LOCALES.de)).toEqual({ ok: true, value: '-1234.5' });
  expect(parseNumber('007', LOCALES.us)).toEqual({ ok: true, value: '7' });
  const quantity = (text) => parseWholeNumber(text, LOCALES.us, { min: 1, max: 99 });
  expect(['0', '1.5', '1.000', '100'].map((text) => quantity(text).problem.kind)).toEqual([
    'tooSmall',
    'notWhole',
    'notWhole',
    'tooLarge',
  ]);
});
