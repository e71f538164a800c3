import { wasDelivered, type Armed } from './armed';
import { DAY, HOUR, instantOf } from './localTime';
import type { LocalTime } from './model';
import { REFILL_ID } from './notice';

/** The second leaves room for the notice itself to be an hour late. */
const REFILL_LEADS = [DAY, 1.5 * HOUR];

/** The first of the usual times before a moment that is still ahead. */
export function refillLead(firstUnarmed: LocalTime, now: number): number | null {
  return REFILL_LEADS.map((lead) => instantOf(firstUnarmed) - lead).find((at) => at > now) ?? null;
}

/** When to ask the owner to open the app; null if it is too late to do so again. */
export function refillTime(firstUnarmed: LocalTime, armed: Armed): number | null {
  const usual = refillLead(firstUnarmed, armed.now);
  if (usual !== null) return usual;
  const waiting = armed.held.get(REFILL_ID);
  if (waiting?.moment === firstUnarmed) return Math.min(waiting.at, armed.now);
  const wasTold = armed.records.get(REFILL_ID)?.moment === firstUnarmed;
  return wasTold && wasDelivered(armed, REFILL_ID) ? null : armed.now;
}
