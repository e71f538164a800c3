import { blend, inkOn } from './color';
import { ACCENTS, DESIGNS, SIGNALS, type Grounds, type Scheme } from './palettes';

export type Signal = 'accent' | 'danger' | 'warning';

export interface Theme {
  scheme: Scheme;
  radius: { control: number; card: number };
  colors: Grounds &
    Record<Signal | `${Signal}Soft`, string> & {
      onAccent: string;
      /** Behind the text that a search matched. */
      match: string;
      scrim: string;
    };
}

const named = <T>(options: Record<string, T>, name: string, fallback: T): T =>
  Object.hasOwn(options, name) ? (options[name] ?? fallback) : fallback;

export function buildTheme(scheme: Scheme, designName = '', accentName = ''): Theme {
  const design = named(DESIGNS, designName, DESIGNS.friendly);
  const grounds = design[scheme];
  const accent = named(ACCENTS, accentName, ACCENTS.blue)[scheme];
  const [danger, warning] = [SIGNALS.danger[scheme], SIGNALS.warning[scheme]];
  const soft = (color: string): string =>
    blend(grounds.card, color, scheme === 'dark' ? 0.16 : 0.09);
  return {
    scheme,
    radius: design.radius,
    colors: {
      ...grounds,
      accent,
      danger,
      warning,
      accentSoft: soft(accent),
      dangerSoft: soft(danger),
      warningSoft: soft(warning),
      onAccent: inkOn(accent),
      match: scheme === 'dark' ? '#F2CF5B' : '#FFE27A',
      scrim: 'rgba(0, 0, 0, 0.55)',
    },
  };
}
