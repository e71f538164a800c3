import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isNarrowed } from '@/core/query/query';
import { useOwnerSetup } from '@/hooks/useApp';
import { filterCopy } from '@/i18n/filters';
import { describeError } from '@/i18n/problems';
import { findTotals } from '@/repositories/query/finding';
import { Inline } from '@/ui/layout';
import { LiveText } from '@/ui/LiveText';
import { space } from '@/ui/theme';

import { LineButton } from '../LineButton';
import { useListState } from '../listState';
import { SelectButton } from '../selection/SelectButton';
import type { Selection } from '../selection/useSelection';
import type { Found } from '../useFoundItems';
import { useQueryRead } from '../useQueryRead';
import { ViewControls } from '../views/ViewControls';

/** The count and value of every match. They are asked for once the first rows are drawn. */
function Totals({ found: { query, reading } }: { found: Found }): ReactElement {
  const { money } = useOwnerSetup();
  const { data: totals, error } = useQueryRead(findTotals, query);
  const sought = reading?.isApplied ? query.text : '';
  return (
    <LiveText
      variant="smallStrong"
      tone={error ? 'danger' : 'muted'}
      quiet={!isNarrowed(query)}
      testID="list-totals"
      style={styles.totals}
    >
      {error
        ? describeError(error)
        : totals && filterCopy.totals(totals.count, money.format(totals.totalMinor), sought)}
    </LiveText>
  );
}

/** What is listed, and what can be done with it. */
export function SummaryLine({
  found,
  selection,
}: {
  found: Found;
  selection: Selection;
}): ReactElement {
  const { readTextAs } = useListState();
  const hasMatches = !found.guess && found.rows.length > 0;
  return (
    <Inline wrap gap="none" style={styles.line}>
      {hasMatches && <Totals found={found} />}
      <Inline wrap gap="none" style={styles.buttons}>
        {found.reading?.isApplied && (
          <LineButton
            label={filterCopy.reading.decline}
            spokenLabel={filterCopy.reading.declineSpoken}
            onPress={() => readTextAs('declined')}
          />
        )}
        {!selection.ids && <ViewControls />}
        {hasMatches && <SelectButton query={found.query} selection={selection} />}
      </Inline>
    </Inline>
  );
}

const styles = StyleSheet.create({
  line: { marginRight: -space.sm, marginBottom: -space.xs },
  buttons: { flexShrink: 1, justifyContent: 'flex-end', marginLeft: 'auto' },
  totals: { flexGrow: 1, flexShrink: 1, flexBasis: 84 },
});
