import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { isNarrowed } from '@/core/query/query';
import { useOwnerSetup } from '@/hooks/useApp';
import { filterCopy } from '@/i18n/filters';
import { describeError } from '@/i18n/problems';
import { findTotals } from '@/repositories/query/finding';
import { Inline } from '@/ui/layout';
import { LiveText } from '@/ui/LiveText';
import { space } from '@/ui/theme';
import { useAfterPaint } from '@/ui/useAfterPaint';

import { LineButton } from '../LineButton';
import { useListState } from '../listState';
import { SelectButton } from '../selection/SelectButton';
import type { Selection } from '../selection/useSelection';
import type { Found } from '../useFoundItems';
import { useQueryRead } from '../useQueryRead';
import { ViewControls } from '../views/ViewControls';

/** The count and value of every match. */
const Totals = memo(function Totals({ found: { query, reading } }: { found: Found }): ReactElement {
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
});

/** The rows are painted first, and counted after. */
function TrailingTotals({ found }: { found: Found }): ReactElement {
  return <Totals found={useAfterPaint(found)} />;
}

function DeclineReading(): ReactElement {
  const { readTextAs } = useListState();
  return (
    <LineButton
      label={filterCopy.reading.decline}
      spokenLabel={filterCopy.reading.declineSpoken}
      onPress={() => readTextAs('declined')}
    />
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
  const hasMatches = !found.guess && found.rows.length > 0;
  return (
    <Inline wrap gap="none" style={styles.line}>
      {hasMatches && <TrailingTotals found={found} />}
      <Inline wrap gap="none" style={styles.buttons}>
        {found.reading?.isApplied && <DeclineReading />}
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
