const channels = (hex: string): number[] =>
  [1, 3, 5].map((at) => Number.parseInt(hex.slice(at, at + 2), 16));

function brightness(hex: string): number {
  const [red = 0, green = 0, blue = 0] = channels(hex)
    .map((value) => value / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The WCAG contrast ratio of two `#RRGGBB` colours. */
export function contrast(a: string, b: string): number {
  const ratio = (brightness(a) + 0.05) / (brightness(b) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

/** Text for a solid fill: white where that passes AA, and otherwise black, which then must. */
export function inkOn(fill: string): string {
  return contrast(fill, '#FFFFFF') >= 4.5 ? '#FFFFFF' : '#000000';
}

/** `share` of `tint` over `ground`, as an opaque colour. */
export function blend(ground: string, tint: string, share: number): string {
  const over = channels(tint);
  const mixed = channels(ground).map((value, at) => value + ((over[at] ?? 0) - value) * share);
  return `#${mixed.map((value) => Math.round(value).toString(16).padStart(2, '0')).join('')}`;
}
