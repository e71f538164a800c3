import type { Entitlement, Instant } from '@/core/model';
import { FREE_TIER, isPremiumAt } from '@/core/premium';
import { upsertRows } from '@/db/statements';
import type { Reader, Writer } from '@/db/types';

export async function readEntitlement(sql: Reader): Promise<Entitlement> {
  const row = await sql.first<Omit<Entitlement, 'premium'> & { premium: number }>(
    'SELECT premium, paymentRef, validUntil FROM entitlement',
  );
  return row ? { ...row, premium: row.premium === 1 } : FREE_TIER;
}

export async function hasPremium(sql: Reader, now: number): Promise<boolean> {
  return isPremiumAt(await readEntitlement(sql), now);
}

export function writeEntitlement(
  sql: Writer,
  entitlement: Entitlement,
  checkedAt: Instant,
): Promise<void> {
  return upsertRows(
    sql,
    'entitlement',
    ['id', 'premium', 'paymentRef', 'validUntil', 'checkedAt'],
    [{ ...entitlement, id: 1, premium: Number(entitlement.premium), checkedAt }],
  );
}
