import type { PropertyDef } from '@/core/model';
import { isChanged, isNarrowed, queryOf } from '@/core/query/query';
import type { ReportRequest } from '@/core/reports/model';
import { sameNameKey } from '@/core/text';
import { useOwnerSetup } from '@/hooks/useApp';
import { IDENTIFYING_PROPERTY } from '@/i18n/reports';

import { useListState, type ListState } from '../finding/listState';
import type { ExportForm, ItemChoice } from './useExportForm';

const EVERYTHING = queryOf({ sort: { by: 'name', descending: false } });

function selectionOf(
  { scope, ids }: ItemChoice,
  { query, view, views }: ListState,
): Pick<ReportRequest, 'selection' | 'viewName'> {
  if (scope === 'all') return { selection: { query: EVERYTHING } };
  if (scope === 'picked') return { selection: { ids } };
  // A filter that was cleared meanwhile selects nothing, never everything.
  if (!isNarrowed(query)) return { selection: { ids: [] } };
  const saved = [view, ...views].find((each) => each && !isChanged(each, query));
  return { selection: { query }, viewName: saved?.name };
}

/** What the form asks for, given the list's filter and the properties as they are now. */
export function useReportRequest({ kind, items, ticks, claim }: ExportForm): ReportRequest {
  const { catalog } = useOwnerSetup().scope;
  const { properties: changed, ...parts } = ticks;
  const isTicked = ({ id, name }: PropertyDef): boolean =>
    changed[id] ?? IDENTIFYING_PROPERTY.test(sameNameKey(name));
  const propertyIds = catalog.properties.filter(isTicked).map(({ id }) => id);
  return { kind, claim, propertyIds, ...parts, ...selectionOf(items, useListState()) };
}
