import { nextTurn } from '@/core/foreground';

import { afterEachStretch } from './stretches';

/** Synchronous calls gain nothing from overlapping, and would hold the screen for longer. */
export const FILES_AT_ONCE = 1;

/** A phone's file calls are synchronous, so a long job must make room for touches and frames. */
export const yieldToScreen = afterEachStretch(nextTurn);
