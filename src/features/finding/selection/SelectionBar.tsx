import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { selectionCopy as copy } from '@/i18n/filters';
import { readSelectionTotals } from '@/repositories/query/selection';
import { Inline, layout } from '@/ui/layout';
import { LiveText } from '@/ui/LiveText';
import { space } from '@/ui/theme';

import { LineButton } from '../LineButton';
import type { Found } from '../useFoundItems';
import { SelectionActions } from './SelectionActions';
import type { Selection } from './useSelection';

interface SelectionBarProps {
  selection: Selection;
  found: Found;
  withActions: boolean;
}

/** Says how much of the selection is out of sight, before anything is done with it. */
export function SelectionBar({ selection, found, withActions }: SelectionBarProps): ReactElement {
  const { db } = useApp();
  const { money, scope } = useOwnerSetup();
  const { idList, reviewed, review, stop } = selection;
  const shownIds = useMemo(
    () => reviewed ?? [...(found.guess ? found.rows : []), ...found.related].map(({ id }) => id),
    [reviewed, found],
  );
  const asked = [idList, shownIds, found.query, scope] as const;
  const { data: totals } = useLiveRead(readSelectionTotals, [...asked], { keepPrevious: true });
  const countUnlisted = async (): Promise<number> =>
    (await db.read((sql) => readSelectionTotals(sql, ...asked))).unlisted;
  return (
    <>
      {(idList.length > 0 || reviewed) && (
        <Inline style={styles.status}>
          <LiveText
            variant="smallStrong"
            tone={totals?.unlisted ? 'warning' : 'muted'}
            quiet={!totals?.unlisted}
            style={layout.grow}
          >
            {totals &&
              (totals.unlisted > 0
                ? copy.unlisted(totals.unlisted)
                : copy.worth(money.format(totals.totalMinor)))}
          </LiveText>
          <LineButton
            label={reviewed ? copy.showResults : copy.showSelected}
            onPress={() => review(!reviewed)}
          />
        </Inline>
      )}
      {withActions && <SelectionActions ids={idList} countUnlisted={countUnlisted} onDone={stop} />}
    </>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: -space.sm, marginBottom: -space.xs, marginRight: -space.sm },
});
