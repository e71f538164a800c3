import { parseDay } from '@/core/days';
import { ITEM_FIELDS } from '@/core/itemFields';
import { loanOf, NO_LOAN, type Loan } from '@/core/loan';
import { optional } from '@/core/parsed';
import { parseLine } from '@/core/text';

import type { AppContext } from './context';
import { amendItem } from './items';
import { requireValid } from './validation';

export type TypedLoan = Record<keyof Loan, string>;

/** Starts a loan, or changes the one that is running. */
export async function lendItem(context: AppContext, id: string, typed: TypedLoan): Promise<void> {
  await amendItem(context, id, {
    lentTo: requireValid(parseLine(typed.lentTo, ITEM_FIELDS.lentTo.limit), 'lentTo'),
    dueBack: requireValid(optional(typed.dueBack, parseDay), 'dueBack'),
  });
}

export async function endLoan(
  context: AppContext,
  id: string,
): Promise<{ name: string; undo: () => Promise<unknown> }> {
  const before = await amendItem(context, id, NO_LOAN);
  return { name: before.name, undo: () => amendItem(context, id, loanOf(before)) };
}
