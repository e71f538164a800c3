import type { ItemFields } from './itemFields';

export type Loan = Pick<ItemFields, 'lentTo' | 'dueBack'>;

export const NO_LOAN: Loan = { lentTo: null, dueBack: null };

export const loanOf = ({ lentTo, dueBack }: Loan): Loan => ({ lentTo, dueBack });
