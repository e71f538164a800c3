import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';

import { unsortView } from '@/actions/views';
import { propertyIdOf, type Sort } from '@/core/query/query';
import { withoutSortBy } from '@/core/query/rewrite';
import { isSortLost } from '@/core/query/subjects';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { filterCopy } from '@/i18n/filters';
import { showError, showToast } from '@/ui/toast';

import { useListState } from '../listState';

const { missing } = filterCopy;

/** Takes a sort by a deleted property out of the list and its view, and says so this once. */
export function useLostSort(): void {
  const app = useApp();
  const { query, view, change } = useListState();
  const { catalog } = useOwnerSetup().scope;
  const lost = useIsFocused() && isSortLost(query.sort, catalog) ? query.sort?.by : undefined;
  const drop = useEffectEvent(async (by: Sort['by']) => {
    const name = query.formerNames?.[propertyIdOf(by) ?? ''];
    showToast(`${missing.thing('property', name)} ${missing.unsorted}`);
    change((current) => withoutSortBy(current, by));
    if (view) await unsortView(app, view.id, by);
  });
  useEffect(() => {
    if (lost) drop(lost).catch(showError);
  }, [lost]);
}
