import { useState, type ReactElement } from 'react';

import { lendItem } from '@/actions/lending';
import { addDays } from '@/core/days';
import type { Item } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { DEADLINE_COPY } from '@/i18n/deadlines';
import { lendingCopy as copy } from '@/i18n/lending';
import { Chip, ChipCloud } from '@/ui/Chip';
import { DateField } from '@/ui/DateField';
import { FormSheet } from '@/ui/FormSheet';
import { Column } from '@/ui/layout';
import { TextField } from '@/ui/TextField';

const USUAL_WEEKS = [1, 2, 4];

export function LendSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const app = useApp();
  const { premium, scope } = useOwnerSetup();
  const [start] = useState({ lentTo: item.lentTo ?? '', dueBack: item.dueBack ?? '' });
  const [loan, setLoan] = useState(start);
  const { run, errors } = useAction(['lentTo', 'dueBack']);
  const save = (): void => void run(() => lendItem(app, item.id, loan).then(onClose));
  const setDueBack = (dueBack: string): void => setLoan({ ...loan, dueBack });
  return (
    <FormSheet
      title={start.lentTo ? copy.change : copy.lend}
      unsaved={loan !== start}
      onSave={save}
      onClose={onClose}
    >
      <TextField
        label={copy.lentTo}
        value={loan.lentTo}
        error={errors.lentTo}
        autoCapitalize="words"
        onChangeText={(lentTo) => setLoan({ ...loan, lentTo })}
      />
      <Column gap="sm">
        <DateField
          label={DEADLINE_COPY.loan.field}
          hint={copy.dueHint(premium)}
          value={loan.dueBack}
          error={errors.dueBack}
          onChange={setDueBack}
        />
        <ChipCloud>
          {USUAL_WEEKS.map((weeks) => {
            const day = addDays(scope.today, 7 * weeks);
            return (
              <Chip
                key={weeks}
                label={copy.inWeeks(weeks)}
                selected={loan.dueBack === day}
                onPress={() => setDueBack(day)}
              />
            );
          })}
        </ChipCloud>
      </Column>
    </FormSheet>
  );
}
