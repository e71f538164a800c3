import { code as currencyRecord } from 'currency-codes';

import { LIMITS } from './limits';
import type { DeviceLocale } from './model';
import { readDecimal, showNumber, toAsciiDigits } from './numbers';
import { accept, reject, type Parsed } from './parsed';

export function minorDigits(currency: string): number {
  return currencyRecord(currency)?.digits ?? 2;
}

export function isKnownCurrency(currency: string): boolean {
  return currencyRecord(currency)?.code === currency;
}

/** From a plain number such as "39.5". Shifting the exponent is exact, where multiplying is not. */
export function toMinor(major: string, currency: string): number {
  return Math.round(Number(`${major}e${minorDigits(currency)}`));
}

export function toMajor(minor: number, currency: string): string {
  const digits = minorDigits(currency);
  return (minor / 10 ** digits).toFixed(digits);
}

/** Reads and writes amounts of one currency the way one device expects them. */
export interface Money {
  currency: string;
  parse: (input: string) => Parsed<number>;
  format: (minor: number) => string;
  /** The text for an input field, which `parse` reads back unchanged. */
  toInput: (minor: number) => string;
}

const squeeze = (text: string): string => text.replace(/[\s.\p{Cf}]/gu, '').toUpperCase();

export function moneyFor(currency: string, locale: DeviceLocale): Money {
  const digits = minorDigits(currency);
  const scale = 10 ** digits;
  const formatter = (tag: string, currencyDisplay: 'symbol' | 'narrowSymbol'): Intl.NumberFormat =>
    new Intl.NumberFormat(tag, {
      style: 'currency',
      currency,
      currencyDisplay,
      minimumFractionDigits: digits,
      maximumFractionDigits: digits,
    });
  const display = formatter(locale.tag, 'symbol');

  let signs: string[] | undefined;
  function isOwnSign(sign: string): boolean {
    signs ??= [display, formatter('en', 'symbol'), formatter('en', 'narrowSymbol')].map((each) =>
      squeeze(toAsciiDigits(each.format(0)).replace(/[\d,٫]/g, '')),
    );
    return [currency, ...signs].includes(sign);
  }

  function parse(input: string): Parsed<number> {
    const [, before = '', number = '', after = ''] =
      /^(\D*?(?:\p{L}\.)?)([.,]?\d(?:.*\d)?)(\D*)$/u.exec(toAsciiDigits(input).trim()) ?? [];
    if (/[-−–(]/.test(before)) return reject({ kind: 'negative' });
    // A closing ",-" is how much of Europe writes a round price.
    const sign = squeeze(before + after.replace(/^[.,][-–]*/, ''));
    if (sign !== '' && !isOwnSign(sign)) {
      const isForeign = /\p{Sc}/u.test(sign) || isKnownCurrency(sign);
      return reject(isForeign ? { kind: 'otherCurrency', currency } : { kind: 'notANumber' });
    }

    const read = readDecimal(number, locale);
    if (!read.ok) return read;
    const { whole, fraction, guessedMark } = read.value;
    if (guessedMark && digits === 3) return reject({ kind: 'ambiguousMark', mark: guessedMark });
    // Three zeros too many may be a thousand in another convention, so they are not dropped.
    if (
      fraction.length > digits &&
      (fraction.length === 3 || /[1-9]/.test(fraction.slice(digits)))
    ) {
      return reject({ kind: 'tooManyDecimals', limit: digits });
    }
    const minor = Number(whole + fraction.slice(0, digits).padEnd(digits, '0'));
    return minor > LIMITS.amountMinor
      ? reject({ kind: 'tooLarge', limit: Math.floor(LIMITS.amountMinor / scale) })
      : accept(minor);
  }

  return {
    currency,
    parse,
    format: (minor) => display.format(minor / scale),
    toInput: (minor) => showNumber(toMajor(minor, currency), locale),
  };
}
