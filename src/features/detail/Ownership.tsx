import { useState, type ReactElement } from 'react';

import { markAsGone, markAsOwned } from '@/actions/ownership';
import type { Item } from '@/core/model';
import type { GoneReason } from '@/core/ownership';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { lendingCopy } from '@/i18n/lending';
import { ownershipCopy as copy } from '@/i18n/ownership';
import { AppText } from '@/ui/AppText';
import { Banner } from '@/ui/Banner';
import { ChoiceField, optionsFrom } from '@/ui/ChoiceField';
import { DateField } from '@/ui/DateField';
import { FormSheet } from '@/ui/FormSheet';

const USUAL_REASON = 'sold';

export function GoneSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const app = useApp();
  const { today } = useOwnerSetup().scope;
  const [reason, setReason] = useState<GoneReason>(USUAL_REASON);
  const [day, setDay] = useState(today);
  const { run, errors } = useAction(['goneOn']);
  const save = (): void => void run(() => markAsGone(app, item, reason, day).then(onClose));
  return (
    <FormSheet
      title={copy.title}
      unsaved={reason !== USUAL_REASON || day !== today}
      onSave={save}
      onClose={onClose}
    >
      <ChoiceField
        label={copy.reason}
        options={optionsFrom(copy.reasons)}
        value={reason}
        onChange={setReason}
      />
      <DateField label={copy.day} value={day} error={errors.goneOn} onChange={setDay} />
      <AppText variant="small" tone="muted">
        {item.lentTo ? `${copy.effect} ${lendingCopy.willEnd(item.lentTo)}` : copy.effect}
      </AppText>
    </FormSheet>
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
