import { buildTheme } from '../build';
import { contrast, inkOn } from '../color';
import { ACCENTS, DESIGNS, TILE_COLORS } from '../palettes';

const AA = 4.5;
const INKS = ['text', 'muted', 'accent', 'danger', 'warning'] as const;
const GROUNDS = ['page', 'card', 'quiet', 'accentSoft', 'dangerSoft', 'warningSoft'] as const;
const PAIRS = [
  ...INKS.flatMap((ink) => GROUNDS.map((ground) => [ink, ground] as const)),
  ['onAccent', 'accent'],
] as const;
const LOOKS = (['light', 'dark'] as const).flatMap((scheme) =>
  Object.keys(DESIGNS).flatMap((design) =>
    Object.keys(ACCENTS).map((accent) => [scheme, design, accent] as const),
  ),
);

test('the ratio is the one that WCAG defines', () => {
  expect(contrast('#000000', '#FFFFFF')).toBeCloseTo(21);
  expect(contrast('#FFFFFF', '#767676')).toBeCloseTo(4.54, 2);
});

test.each(LOOKS)('%s, %s, %s: all text passes AA on every ground', (scheme, design, accent) => {
  const { colors } = buildTheme(scheme, design, accent);
  expect(PAIRS.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < AA)).toEqual([]);
});

test.each(Object.entries(TILE_COLORS))('text passes AA on a %s tile', (_, fill) => {
  expect(inkOn(fill)).toBe('#FFFFFF');
  expect(contrast(fill, '#FFFFFF')).toBeGreaterThanOrEqual(AA);
});
