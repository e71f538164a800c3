import { counted } from './common';

export const settingsCopy = {
  title: 'Settings',
  active: 'Active',
  backup: 'Backup & Restore',
  export: 'Export PDF',
  exportHint: 'A report or claim, or a spreadsheet',
  currency: {
    label: 'Currency',
    question: (to: string): string => `Change the currency to ${to}?`,
    notConverted: (from: string, to: string): string =>
      `Amounts are not converted: 40 ${from} becomes 40 ${to}.`,
    rounded: (n: number, to: string): string =>
      `${counted(n, 'amount')} will be rounded, because ${to} has fewer decimal places.`,
    confirm: 'Change currency',
    tooLarge: (to: string): string => `One of your amounts is too large to hold in ${to}.`,
  },
  allowAi: 'Allow AI assistant',
};
