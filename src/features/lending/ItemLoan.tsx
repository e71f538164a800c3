import Handshake from 'lucide-react-native/icons/handshake';
import { useState, type ReactElement } from 'react';

import type { Item } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { describeDeadline } from '@/i18n/deadlines';
import { lendingCopy as copy } from '@/i18n/lending';
import { AppText } from '@/ui/AppText';

import { StatusRow } from '../items/StatusRow';
import { LendSheet } from './LendSheet';
import { takeBack } from './takeBack';

export function ItemLoan({ item }: { item: Item }): ReactElement | null {
  const app = useApp();
  const { formatDay, scope } = useOwnerSetup();
  const { run } = useAction();
  const [changing, setChanging] = useState(false);
  const { id, lentTo, dueBack } = item;
  if (!lentTo && !dueBack) return null;
  const isOverdue = dueBack !== null && dueBack < scope.today;
  return (
    <>
      <StatusRow
        icon={Handshake}
        title={lentTo ? `${copy.lentTo} ${lentTo}` : copy.conditions.set}
        onPress={() => setChanging(true)}
        action={{ label: copy.returned, onPress: () => void run(() => takeBack(app, id)) }}
      >
        {dueBack && (
          <AppText variant="small" tone={isOverdue ? 'danger' : 'muted'}>
            {describeDeadline({ source: 'loan' }, formatDay(dueBack), isOverdue)}
          </AppText>
        )}
      </StatusRow>
      {changing && <LendSheet item={item} onClose={() => setChanging(false)} />}
    </>
  );
}
