import { useMemo } from 'react';

import { inGroup } from '@/core/query/query';

import type { ScanTargets } from '../../capture/ScanToFind';
import { useListState } from '../listState';
import type { Selection } from './useSelection';

/** While things are being selected a scan stays on the list, since leaving it would drop them. */
export function useGatheringScans({ ids, add }: Selection): ScanTargets | undefined {
  const { show } = useListState();
  const targets = useMemo<ScanTargets>(
    () => ({ onItem: (id) => add([id]), onPlace: (id) => show(inGroup('location', id)) }),
    [add, show],
  );
  return ids ? targets : undefined;
}
