import { data } from 'currency-codes';

// ISO 4217 also lists metals, funds, units of account and codes for testing.
const NO_MONEY = /^(X(?!AF|CD|CG|OF|PF)..|BOV|CHE|CHW|CLF|COU|MXV|USN|UYI|UYW)$/;

/** What people call a country where the standard says otherwise. */
const OTHER_NAMES: Partial<Record<string, string>> = {
  AED: 'UAE',
  CZK: 'Czech Republic',
  EUR: 'Holland',
  GBP: 'UK British England Scotland Wales',
  KRW: 'South Korea',
  TRY: 'Turkey',
  USD: 'USA',
  VND: 'Vietnam',
};

export interface Currency {
  code: string;
  name: string;
  countries: string;
}

export const CURRENCIES: readonly Currency[] = data
  .filter(({ code }) => !NO_MONEY.test(code))
  .map(({ code, currency, countries }) => ({
    code,
    name: currency,
    countries: [...countries, OTHER_NAMES[code]].join(' '),
  }));

const symbols = new Map<string, string>();

/** Worked out once and only when asked for, since a formatter is slow to make on a phone. */
export function symbolOf(currency: string): string {
  const symbol =
    symbols.get(currency) ??
    new Intl.NumberFormat('en', { style: 'currency', currency, currencyDisplay: 'narrowSymbol' })
      .format(0)
      .replace(/[\d.\s]/g, '');
  symbols.set(currency, symbol);
  return symbol;
}
