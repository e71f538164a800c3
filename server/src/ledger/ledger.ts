import { sql } from 'kysely';

import { ASSIST_LIMITS, type CreditBalance } from '@/core/assist/wire';
import type { Clock } from '@/core/model';

import type { LedgerDatabase } from './database';
import { allowRepeats, returnRepeat, takeRepeat, type Ticket } from './repeats';

/** A hold that nobody settles lapses after this, which gives the credit back after a crash. */
const HOLD_MS = ASSIST_LIMITS.waitMs + 5000;
const DAY_MS = 24 * 60 * 60 * 1000;

export interface Account {
  deviceId: string;
  allowance: number;
}

/** One credit or one uncharged repeat, set aside while the model works. */
interface Hold {
  balance: CreditBalance;
  /** Makes the charge final. False if the hold has lapsed, since the credit may be spent again. */
  settle: () => Promise<boolean>;
  refund: () => Promise<void>;
}

type Denial = 'already_charged' | 'under_way' | 'no_credits' | 'daily_cap';

export interface Ledger {
  balance: (account: Account) => Promise<CreditBalance>;
  hold: (account: Account, ticket: Ticket) => Promise<Hold | Denial>;
}

/** Thrown to roll a charge back. */
class Denied extends Error {
  constructor(readonly denial: Denial) {
    super(denial);
  }
}

const utcDay = (at: number): string => new Date(at).toISOString().slice(0, 10);
const utcMonth = (at: number): string => utcDay(at).slice(0, 7);

async function countCharges(db: LedgerDatabase, deviceId: string, at: number): Promise<number> {
  const { rows } = await sql<{ used: number | string }>`
    SELECT count(*) AS used FROM charges
    WHERE device_id = ${deviceId} AND month = ${utcMonth(at)}
      AND (held_until IS NULL OR held_until > ${at})`.execute(db);
  return Number(rows[0]?.used);
}

function balanceAt(at: number, remaining: number): CreditBalance {
  const date = new Date(at);
  const periodEnd = new Date(Date.UTC(date.getUTCFullYear(), date.getUTCMonth() + 1));
  return { remaining: Math.max(0, remaining), periodEnd: periodEnd.toISOString() };
}

/** Gives the day's model calls. Updating this one row makes charges take turns, across instances too. */
async function countCall(transaction: LedgerDatabase, at: number): Promise<number> {
  const day = utcDay(at);
  // Tomorrow stands, or an instance with a slow clock would reset the count. A later day came from
  // a clock that was wrong.
  const isOver = sql`day < ${day} OR day > ${utcDay(at + DAY_MS)}`;
  const { rows } = await sql<{ calls: number }>`
    UPDATE model_calls SET
      calls = CASE WHEN ${isOver} THEN 1 ELSE calls + 1 END,
      day = CASE WHEN ${isOver} THEN ${day} ELSE day END
    RETURNING calls`.execute(transaction);
  return Number(rows[0]?.calls);
}

/** The same statements run on SQLite and on PostgreSQL. */
export function createLedger(db: LedgerDatabase, clock: Clock, callsPerDay: number): Ledger {
  /** Null if the request has been charged, or is under way. */
  async function charge(
    transaction: LedgerDatabase,
    { deviceId, allowance }: Account,
    ticket: Ticket,
    at: number,
  ): Promise<Hold | null> {
    const heldUntil = at + HOLD_MS;
    const inserted = await sql`
      INSERT INTO charges (request_id, device_id, month, held_until)
      VALUES (${ticket.requestId}, ${deviceId}, ${utcMonth(at)}, ${heldUntil})
      ON CONFLICT (request_id) DO UPDATE
        SET device_id = excluded.device_id, month = excluded.month, held_until = excluded.held_until
        WHERE charges.held_until <= ${at}`.execute(transaction);
    if (!inserted.numAffectedRows) return null;
    const used = await countCharges(transaction, deviceId, at);
    if (used > allowance) throw new Denied('no_credits');
    await allowRepeats(transaction, ticket, at);

    const thisHold = sql`request_id = ${ticket.requestId} AND held_until = ${heldUntil}`;
    return {
      balance: balanceAt(at, allowance - used),
      async settle() {
        if (clock.now() >= heldUntil) return false;
        const settled = await sql`UPDATE charges SET held_until = NULL WHERE ${thisHold}`.execute(
          db,
        );
        return Boolean(settled.numAffectedRows);
      },
      async refund() {
        await sql`DELETE FROM charges WHERE ${thisHold}`.execute(db);
      },
    };
  }

  async function repeat(
    transaction: LedgerDatabase,
    { deviceId, allowance }: Account,
    ticket: Ticket,
    at: number,
  ): Promise<Hold> {
    if (!(await takeRepeat(transaction, ticket, at))) throw new Denied('already_charged');
    // The first call may yet be refunded, which would make this answer free.
    const { rows: unsettled } = await sql`
      SELECT 1 FROM charges
      WHERE request_id = ${ticket.requestId} AND held_until IS NOT NULL`.execute(transaction);
    if (unsettled.length > 0) throw new Denied('under_way');
    return {
      balance: balanceAt(at, allowance - (await countCharges(transaction, deviceId, at))),
      settle: async () => true,
      refund: () => returnRepeat(db, ticket),
    };
  }

  async function admit(
    transaction: LedgerDatabase,
    account: Account,
    ticket: Ticket,
  ): Promise<Hold> {
    const at = clock.now();
    const calls = await countCall(transaction, at);
    const hold =
      (await charge(transaction, account, ticket, at)) ??
      (await repeat(transaction, account, ticket, at));
    if (calls > callsPerDay) throw new Denied('daily_cap');
    return hold;
  }

  return {
    async balance({ deviceId, allowance }) {
      const at = clock.now();
      return balanceAt(at, allowance - (await countCharges(db, deviceId, at)));
    },
    async hold(account, ticket) {
      try {
        return await db.transaction().execute((within) => admit(within, account, ticket));
      } catch (error) {
        if (error instanceof Denied) return error.denial;
        throw error;
      }
    },
  };
}
