import { counted } from './common';

export const lendingCopy = {
  lend: 'Lend to…',
  change: 'Change the loan',
  lentTo: 'Lent to',
  inWeeks: (n: number): string => `In ${counted(n, 'week')}`,
  dueHint: (premium: boolean): string =>
    `Optional. The day shows in Reminders${premium ? '' : ', and alerts need Premium'}.`,
  returned: 'Returned',
  isBack: (name: string): string => `“${name}” is back`,
  willEnd: (borrower: string): string => `This ends the loan to ${borrower}.`,
  operators: { set: 'Anyone', unset: 'No one' },
  conditions: { set: 'Lent out', unset: 'Not lent' },
};
