import type { Draft } from '@/core/drafts';
import { observable } from '@/ui/observable';

/** The drafts that this launch found, each until a form has opened with it. */
export const onOffer = observable<readonly Draft[]>([]);
