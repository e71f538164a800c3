import type { ItemQuery } from '@/core/query/query';

/** Opens Export on the list's current filter, or on items picked by id. */
export function openExport(_selection: { query: ItemQuery } | { ids: readonly string[] }): void {}
