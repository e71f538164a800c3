/** The same from a phone and a browser, so that a label works wherever it was printed. */
export const labelLink = (placeId: string): string => `personal-inventory:///place/${placeId}`;

/** The id that a label names, whether or not that place exists. Null for any other text. */
export function placeIdIn(scanned: string): string | null {
  const link = scanned.trim().toLowerCase();
  const id = link.slice(labelLink('').length);
  return link === labelLink(id) && /^[\w-]{1,64}$/.test(id) ? id : null;
}

export const MOST_LABELS = 1000;
