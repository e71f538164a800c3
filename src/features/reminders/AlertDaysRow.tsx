import { useState, type ReactElement } from 'react';

import { changeAlertDays } from '@/actions/reminders/alertDays';
import type { DeadlineKind } from '@/core/model';
import { ALERT_DAY_LIMITS, alertDaysOf } from '@/core/reminders/alertDays';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { reminderCopy } from '@/i18n/reminders';
import { Button } from '@/ui/Button';
import { ListRow } from '@/ui/ListRow';
import { Sheet } from '@/ui/Sheet';

import { SeveralChoices } from './SeveralChoices';

const copy = reminderCopy.alertDays;
const OFFERED_DAYS = [0, 1, 2, 3, 5, 7, 10, 14, 21, 30, 45, 60, 90, 180];

function AlertDaysSheet({
  kind,
  onClose,
}: {
  kind: DeadlineKind;
  onClose: () => void;
}): ReactElement {
  const app = useApp();
  const stored = alertDaysOf(kind, useOwnerSetup().settings);
  const [chosen, setChosen] = useState(stored);
  const { run, busy, errors } = useAction(['days']);
  const offered = [...new Set([...OFFERED_DAYS, ...stored])].sort((a, b) => a - b);
  const save = (): Promise<void> => changeAlertDays(app, kind, chosen).then(onClose);
  return (
    <Sheet
      title={copy.title(kind)}
      unsaved={offered.some((days) => chosen.includes(days) !== stored.includes(days))}
      onClose={onClose}
      footer={<Button label={commonCopy.save} busy={busy} onPress={() => void run(save)} />}
    >
      <SeveralChoices
        label={copy.label(kind)}
        hint={copy.choose(ALERT_DAY_LIMITS.count)}
        error={errors.days}
        options={offered.map((value) => ({ value, label: copy.option(value) }))}
        values={chosen}
        onChange={setChosen}
      />
    </Sheet>
  );
}

export function AlertDaysRow({ kind }: { kind: DeadlineKind }): ReactElement {
  const { settings } = useOwnerSetup();
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <ListRow
        bare
        title={copy.title(kind)}
        subtitle={copy.summary(alertDaysOf(kind, settings))}
        onPress={() => setOpen(true)}
      />
      {isOpen && <AlertDaysSheet kind={kind} onClose={() => setOpen(false)} />}
    </>
  );
}
