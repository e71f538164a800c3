export const appearanceCopy = {
  title: 'Appearance',
  theme: 'Theme',
  themes: { system: 'System', light: 'Light', dark: 'Dark' },
  design: 'Design',
  designs: { friendly: 'Friendly', crisp: 'Crisp', warm: 'Warm' },
  accent: 'Accent colour',
  accents: {
    blue: 'Blue',
    teal: 'Teal',
    green: 'Green',
    orange: 'Orange',
    pink: 'Pink',
    purple: 'Purple',
  },
  layout: 'Item layout',
  layouts: { list: 'List', grid: 'Grid' },
};
