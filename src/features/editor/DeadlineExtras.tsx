import type { ReactElement } from 'react';

import { addDays, parseDay } from '@/core/days';
import { useOwnerSetup } from '@/hooks/useApp';
import { deadlineCopy as copy } from '@/i18n/deadlines';
import { itemCopy } from '@/i18n/items';
import { Chip, ChipCloud } from '@/ui/Chip';
import { Choices, optionsFrom } from '@/ui/ChoiceField';
import { Card, Column } from '@/ui/layout';
import { TextField } from '@/ui/TextField';

import type { EntryFieldsProps } from '../entry/types';
import { bind } from './bind';

const RETURN_DAYS = [14, 30];

/** Shown once there is a contract. */
export function RenewalFields(form: EntryFieldsProps): ReactElement | null {
  const { contractEnd, renewalMonths, noticeAmount, noticeUnit } = form.entry;
  if (!contractEnd && !renewalMonths && !noticeAmount) return null;
  return (
    <Card>
      <TextField {...bind(form, 'renewalMonths')} inputMode="numeric" hint={copy.renewalHint} />
      <Column gap="xs">
        <TextField {...bind(form, 'noticeAmount')} inputMode="numeric" hint={copy.noticeHint} />
        <Choices
          label={itemCopy.editor.noticeUnit}
          options={optionsFrom(copy.units)}
          value={noticeUnit}
          onChange={(unit) => form.onChange({ noticeUnit: unit })}
        />
      </Column>
    </Card>
  );
}

export function ReturnChoices({ entry, onChange }: EntryFieldsProps): ReactElement {
  const { today } = useOwnerSetup().scope;
  const bought = parseDay(entry.purchaseDate);
  return (
    <ChipCloud>
      {RETURN_DAYS.map((days) => {
        const returnBy = addDays(bought.ok ? bought.value : today, days);
        return (
          <Chip
            key={days}
            label={copy.returnIn(days, bought.ok)}
            selected={entry.returnBy === returnBy}
            onPress={() => onChange({ returnBy })}
          />
        );
      })}
    </ChipCloud>
  );
}
