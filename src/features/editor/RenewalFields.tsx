import type { ReactElement } from 'react';

import { deadlineCopy as copy } from '@/i18n/deadlines';
import { itemCopy } from '@/i18n/items';
import { Choices, optionsFrom } from '@/ui/ChoiceField';
import { Card, Column } from '@/ui/layout';
import { TextField } from '@/ui/TextField';

import type { EntryFieldsProps } from '../entry/types';
import { bind } from './bind';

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
