import { router, useLocalSearchParams } from 'expo-router';

import type { ReportSelection } from '@/core/reports/model';

// A selection can be too long for a link. After a reload nothing is picked, never everything.
let handedOver: ReportSelection = { ids: [] };

/** Opens Export on the list's current filter, or on items picked by id. */
export function openExport(selection: ReportSelection): void {
  handedOver = selection;
  router.push({ pathname: '/export', params: { selected: 'yes' } });
}

export function useHandedSelection(): ReportSelection | null {
  return useLocalSearchParams<{ selected?: string }>().selected ? handedOver : null;
}
