import type { ReactElement } from 'react';

import { appearanceCopy as copy } from '@/i18n/appearance';
import { optionsFrom } from '@/ui/ChoiceField';
import { Swatches } from '@/ui/Swatches';
import { ACCENTS, type Scheme } from '@/ui/theme/palettes';

interface AccentFieldProps {
  scheme: Scheme;
  value: string;
  onChange: (accent: string) => void;
}

export function AccentField({ scheme, ...field }: AccentFieldProps): ReactElement {
  const options = optionsFrom<keyof typeof ACCENTS>(copy.accents).map((option) => ({
    ...option,
    color: ACCENTS[option.value][scheme],
  }));
  return <Swatches label={copy.accent} options={options} {...field} />;
}
