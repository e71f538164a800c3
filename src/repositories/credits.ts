import type { CreditBalance } from '@/core/assist/wire';
import { upsertRows } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';

/** What the server last said, or null if it has never been reached. */
export function readCredits(sql: Reader): Promise<CreditBalance | null> {
  return sql.first('SELECT remaining, periodEnd FROM credit_balance');
}

export function writeCredits(sql: Writer, balance: CreditBalance): Promise<void> {
  return upsertRows(
    sql,
    'credit_balance',
    ['id', 'remaining', 'periodEnd'],
    [{ ...balance, id: 1 }],
  );
}
