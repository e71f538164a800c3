import { router, useLocalSearchParams } from 'expo-router';

// A selection can be too long for a link. After a reload nothing is picked, never everything.
let handedOver: readonly string[] = [];

export function openExport(ids: readonly string[]): void {
  handedOver = ids;
  router.push({ pathname: '/export', params: { selected: 'yes' } });
}

export function useHandedIds(): readonly string[] | null {
  return useLocalSearchParams<{ selected?: string }>().selected ? handedOver : null;
}
