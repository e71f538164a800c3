import type { ReactElement } from 'react';

import type { Claim } from '@/core/reports/model';
import { reportCopy as copy } from '@/i18n/reports';
import { ChoiceField, optionsFrom } from '@/ui/ChoiceField';
import { DateField } from '@/ui/DateField';
import { FieldNote } from '@/ui/Field';
import { Section } from '@/ui/layout';
import { TextField, type TextFieldProps } from '@/ui/TextField';

interface ClaimFieldsProps {
  claim: Claim;
  onChange: (claim: Claim) => void;
  dateError?: string;
}

export function ClaimFields({ claim, onChange, dateError }: ClaimFieldsProps): ReactElement {
  const field = (key: keyof Claim): TextFieldProps => ({
    label: copy.claim[key],
    value: claim[key],
    onChangeText: (text) => onChange({ ...claim, [key]: text }),
  });
  return (
    <Section title={copy.claimTitle}>
      <FieldNote hint={copy.claimNote} />
      <TextField {...field('name')} autoCapitalize="words" />
      <TextField {...field('address')} multiline />
      <TextField {...field('contact')} autoCapitalize="none" autoCorrect={false} />
      <TextField {...field('insurer')} />
      <TextField {...field('policy')} autoCapitalize="characters" autoCorrect={false} />
      <ChoiceField<Claim['lossKind']>
        label={copy.claim.lossKind}
        options={optionsFrom(copy.lossKinds)}
        value={claim.lossKind}
        onChange={(lossKind) => onChange({ ...claim, lossKind })}
      />
      <DateField
        label={copy.claim.incidentDate}
        value={claim.incidentDate}
        error={dateError}
        onChange={(incidentDate) => onChange({ ...claim, incidentDate })}
      />
      <TextField {...field('policeReference')} autoCapitalize="characters" autoCorrect={false} />
      <TextField {...field('description')} multiline />
    </Section>
  );
}
