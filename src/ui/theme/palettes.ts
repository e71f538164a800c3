export type Scheme = 'light' | 'dark';

export interface Grounds {
  page: string;
  card: string;
  quiet: string;
  border: string;
  text: string;
  muted: string;
}

interface Design extends Record<Scheme, Grounds> {
  radius: { control: number; card: number };
}

export const DESIGNS = {
  friendly: {
    radius: { control: 12, card: 16 },
    light: {
      page: '#F6F7F9',
      card: '#FFFFFF',
      quiet: '#EEF1F5',
      border: '#DDE2E9',
      text: '#12161C',
      muted: '#5A6675',
    },
    dark: {
      page: '#0F1115',
      card: '#181C23',
      quiet: '#222831',
      border: '#2C333D',
      text: '#F2F4F7',
      muted: '#9AA6B5',
    },
  },
  crisp: {
    radius: { control: 4, card: 4 },
    light: {
      page: '#FFFFFF',
      card: '#FFFFFF',
      quiet: '#F1F1F1',
      border: '#8A8A8A',
      text: '#000000',
      muted: '#4A4A4A',
    },
    dark: {
      page: '#000000',
      card: '#000000',
      quiet: '#1E1E1E',
      border: '#6E6E6E',
      text: '#FFFFFF',
      muted: '#BDBDBD',
    },
  },
  warm: {
    radius: { control: 20, card: 24 },
    light: {
      page: '#FAF5EC',
      card: '#FFFDF8',
      quiet: '#F5EEE1',
      border: '#E5D9C5',
      text: '#2A2118',
      muted: '#6A5C4A',
    },
    dark: {
      page: '#17130F',
      card: '#211C16',
      quiet: '#2C251D',
      border: '#3C3328',
      text: '#F6EFE4',
      muted: '#B5A793',
    },
  },
} satisfies Record<string, Design>;

export const ACCENTS = {
  blue: { light: '#245FD6', dark: '#7AA7FF' },
  teal: { light: '#0A6F7B', dark: '#4CC6D4' },
  green: { light: '#1B713B', dark: '#62CC88' },
  orange: { light: '#A24A06', dark: '#F5A25C' },
  pink: { light: '#B42567', dark: '#F58DBB' },
  purple: { light: '#7443CC', dark: '#B79BF7' },
} satisfies Record<string, Record<Scheme, string>>;

export const SIGNALS = {
  danger: { light: '#B92F17', dark: '#FF8A78' },
  warning: { light: '#835500', dark: '#E8B44A' },
} satisfies Record<string, Record<Scheme, string>>;

/** Fills for categories and locations. White text passes AA on each. */
export const TILE_COLORS = {
  Blue: '#3468D4',
  Green: '#23803F',
  Red: '#C4441F',
  Purple: '#8A48CF',
  Ochre: '#946A00',
  Teal: '#0B7C8D',
  Pink: '#BF3A78',
  Slate: '#5A6B80',
};

export function tileColorAt(index: number): string {
  const colors = Object.values(TILE_COLORS);
  return colors[index % colors.length] ?? TILE_COLORS.Slate;
}
