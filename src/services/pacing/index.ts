import { nextTurn } from '@/core/foreground';

const LONGEST_STRETCH_MS = 24;

/** Synchronous calls gain nothing from overlapping, and would hold the screen for longer. */
export const FILES_AT_ONCE = 1;

let restedAt = 0;

/** A phone's file calls are synchronous, so a long job must make room for touches and frames. */
export async function yieldToScreen(): Promise<void> {
  if (performance.now() - restedAt < LONGEST_STRETCH_MS) return;
  await nextTurn();
  restedAt = performance.now();
}
