import { viewRecord } from '@/core/backup/records';
import { LIMITS } from '@/core/limits';
import type { ItemQuery, SavedView, Sort } from '@/core/query/query';
import { withoutSortBy } from '@/core/query/rewrite';
import { Refusal } from '@/core/refusal';
import { viewCopy } from '@/i18n/views';
import { listViews, writeViews } from '@/repositories/views';

import type { AppContext } from './context';
import { nameNotAmong, requireFreeName, requireStorable } from './validation';

function changeViews(
  { db }: AppContext,
  change: (views: SavedView[]) => SavedView[],
): Promise<void> {
  return db.write(async (sql) => {
    const views = change(await listViews(sql));
    if (views.length > LIMITS.views) throw new Refusal(viewCopy.tooMany(LIMITS.views));
    for (const view of views) requireStorable(viewRecord, view);
    await writeViews(sql, views);
  });
}

function changeView(
  context: AppContext,
  id: string,
  change: (view: SavedView, others: SavedView[]) => SavedView[],
): Promise<void> {
  return changeViews(context, (views) =>
    views.flatMap((view) =>
      view.id === id
        ? change(
            view,
            views.filter((other) => other !== view),
          )
        : view,
    ),
  );
}

/** Gives the new view's id. */
export async function addView(
  context: AppContext,
  name: string,
  query: ItemQuery,
): Promise<string> {
  const id = context.newId();
  await changeViews(context, (views) => [
    ...views,
    { id, name: requireFreeName(name, views), query },
  ]);
  return id;
}

export function updateView(context: AppContext, id: string, query: ItemQuery): Promise<void> {
  return changeView(context, id, (view) => [{ ...view, query }]);
}

/** For a sort by a property that is gone. */
export function unsortView(context: AppContext, id: string, by: Sort['by']): Promise<void> {
  return changeView(context, id, (view) => [{ ...view, query: withoutSortBy(view.query, by) }]);
}

export function renameView(context: AppContext, id: string, name: string): Promise<void> {
  return changeView(context, id, (view, others) => [
    { ...view, name: requireFreeName(name, others) },
  ]);
}

export function duplicateView(context: AppContext, id: string): Promise<void> {
  return changeView(context, id, (view, others) => {
    const name = nameNotAmong(view.name, [view, ...others], viewCopy.copySuffix);
    return [view, { ...view, id: context.newId(), name }];
  });
}

export function deleteView(context: AppContext, id: string): Promise<void> {
  return changeView(context, id, () => []);
}

/** One place up (−1) or down (1). */
export function moveView(context: AppContext, id: string, step: -1 | 1): Promise<void> {
  return changeViews(context, (views) => {
    const from = views.findIndex((view) => view.id === id);
    if (from >= 0) views.splice(Math.max(0, from + step), 0, ...views.splice(from, 1));
    return views;
  });
}
