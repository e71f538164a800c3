import type { AppContext } from '@/actions/context';

import { fill } from '../fill';
import { seedsWithLongNotes } from '../longNotes';
import { LONG_WRITES, outdateIndex } from '../longWrites';

export function searchTools(context: AppContext) {
  return {
    outdateIndex: () => outdateIndex(context),
    fillWithLongNotes: async (count: number, seed: number) =>
      (await fill(context, seedsWithLongNotes(count, seed))).length,
    longWrite: (name: keyof typeof LONG_WRITES) => LONG_WRITES[name](context),
  };
}
