import type { ReactElement } from 'react';

import { useBasics } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { shellCopy } from '@/i18n/shell';
import { readTotals } from '@/repositories/totals';
import { AppText } from '@/ui/AppText';
import { Card } from '@/ui/layout';
import { Loaded } from '@/ui/Loaded';
import { Screen } from '@/ui/Screen';

export function DiscoverScreen(): ReactElement {
  const { money } = useBasics();
  const totals = useLiveRead(['discover'], readTotals);
  return (
    <Screen tab title={shellCopy.tabs.discover}>
      <Loaded read={totals}>
        {({ count, totalMinor }) => (
          <Card>
            <AppText variant="figure" testID="discover-total">
              {money.format(totalMinor)}
            </AppText>
            <AppText tone="muted">{commonCopy.items(count)}</AppText>
          </Card>
        )}
      </Loaded>
    </Screen>
  );
}
