import type { Writer } from '@/db/types';

/** Makes the index agree with these items as they now are. */
export async function indexItems(_sql: Writer, _seqs: readonly number[]): Promise<void> {}

/** Takes items out of the index, before their rows are deleted. */
export async function unindexItems(_sql: Writer, _seqs: readonly number[]): Promise<void> {}
