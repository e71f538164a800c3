import countryToCurrency from 'country-to-currency';

/** Browsers name no currency, and often only a language: "de" is taken as Germany. */
export function currencyOfRegion(languageTag: string): string | null {
  const { region = '' } = new Intl.Locale(languageTag).maximize();
  return (countryToCurrency as Record<string, string>)[region] ?? null;
}
