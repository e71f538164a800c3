/** Phones name their region's currency themselves. */
export function currencyOfRegion(_languageTag: string): string | null {
  return null;
}
