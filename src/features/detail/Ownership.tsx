import { useState, type ReactElement } from 'react';

import { markAsGone, markAsOwned } from '@/actions/ownership';
import type { Item } from '@/core/model';
import type { GoneReason } from '@/core/ownership';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { ownershipCopy as copy } from '@/i18n/ownership';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { ChoiceField, optionsFrom } from '@/ui/ChoiceField';
import { DateField } from '@/ui/DateField';
import { Sheet } from '@/ui/Sheet';

export function GoneSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const app = useApp();
  const [reason, setReason] = useState<GoneReason>('sold');
  const [day, setDay] = useState(useOwnerSetup().scope.today);
  const { run, errors } = useAction(['goneOn']);
  const save = (): void => void run(() => markAsGone(app, item, reason, day).then(onClose));
  return (
    <Sheet
      title={copy.title}
      onClose={onClose}
      footer={<Button label={commonCopy.save} onPress={save} />}
    >
      <ChoiceField
        label={copy.reason}
        options={optionsFrom(copy.reasons)}
        value={reason}
        onChange={setReason}
      />
      <DateField label={copy.day} value={day} error={errors.goneOn} onChange={setDay} />
      <AppText variant="small" tone="muted">
        {copy.effect}
      </AppText>
    </Sheet>
  );
}

export function GoneBanner({ item }: { item: Item }): ReactElement | null {
  const app = useApp();
  const { formatDay } = useOwnerSetup();
  const { run } = useAction();
  const { goneReason, goneOn } = item;
  if (!goneReason) return null;
  return (
    <Banner
      tone="warning"
      actions={[{ label: copy.owned, onPress: () => void run(() => markAsOwned(app, item)) }]}
    >
      {copy.marked(copy.reasons[goneReason], goneOn && formatDay(goneOn))}
    </Banner>
  );
}
