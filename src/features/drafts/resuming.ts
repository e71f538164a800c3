import type { Draft } from '@/core/drafts';
import { observable } from '@/ui/observable';

/** The draft that the owner chose, until its form has opened with it. */
export const resuming = observable<Draft | null>(null);
