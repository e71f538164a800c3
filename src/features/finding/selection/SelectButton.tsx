import { useCallback, type ReactElement } from 'react';

import { ALL_ITEMS, type ItemQuery } from '@/core/query/query';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { selectionCopy as copy } from '@/i18n/filters';
import { findAllIds } from '@/repositories/query/finding';
import { holdsEveryMatch } from '@/repositories/query/selection';

import { LineButton } from '../LineButton';
import type { Selection } from './useSelection';

/** Starts selecting. After that it adds or takes out the matches, and leaves the rest selected. */
export function SelectButton({
  query,
  selection,
}: {
  query: ItemQuery;
  selection: Selection;
}): ReactElement {
  const { db } = useApp();
  const { scope } = useOwnerSetup();
  const { ids, idList, add, remove } = selection;
  const { data: hasAll } = useLiveRead(holdsEveryMatch, [idList, ids ? query : ALL_ITEMS, scope], {
    enabled: idList.length > 0,
  });
  const { run } = useAction();
  const start = useCallback(() => add([]), [add]);
  if (!ids) return <LineButton label={copy.start} onPress={start} />;
  const apply = async (): Promise<void> =>
    (hasAll ? remove : add)(await db.read((sql) => findAllIds(sql, query, scope)));
  return <LineButton label={hasAll ? copy.none : copy.all} onPress={() => void run(apply)} />;
}
