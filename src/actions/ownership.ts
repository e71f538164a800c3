import { dayAt, parseDay } from '@/core/days';
import { NO_LOAN, type Loan } from '@/core/loan';
import type { Item } from '@/core/model';
import type { GoneReason } from '@/core/ownership';
import { Refusal } from '@/core/refusal';
import { ownershipCopy } from '@/i18n/ownership';

import type { AppContext } from './context';
import { amendItem } from './items';
import { syncNotifications } from './reminders/syncing';
import { requireValid } from './validation';

async function changeOwnership(
  context: AppContext,
  { id }: Item,
  mark: Pick<Item, 'goneReason' | 'goneOn'> & Partial<Loan>,
): Promise<void> {
  await amendItem(context, id, mark);
  // Its reminders' rows stay as they are, so no change of theirs starts a pass.
  void syncNotifications(context);
}

export async function markAsGone(
  context: AppContext,
  item: Item,
  goneReason: GoneReason,
  typedDay: string,
): Promise<void> {
  const goneOn = requireValid(parseDay(typedDay), 'goneOn');
  if (goneOn > dayAt(context.clock.now())) throw new Refusal(ownershipCopy.future, 'goneOn');
  await changeOwnership(context, item, { goneReason, goneOn, ...NO_LOAN });
}

export function markAsOwned(context: AppContext, item: Item): Promise<void> {
  return changeOwnership(context, item, { goneReason: null, goneOn: null });
}
