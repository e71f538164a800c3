import type { ReactElement } from 'react';

import { useOwnerSetup } from '@/hooks/useApp';
import { useChangeSettings } from '@/hooks/useChangeSettings';
import { appearanceCopy as copy } from '@/i18n/appearance';
import { ChoiceField, optionsFrom } from '@/ui/ChoiceField';
import { Section } from '@/ui/layout';
import { useTheme } from '@/ui/theme';
import type { DESIGNS } from '@/ui/theme/palettes';

import { AccentField } from './AccentField';

export function AppearanceSettings(): ReactElement {
  const { settings } = useOwnerSetup();
  const change = useChangeSettings();
  return (
    <Section title={copy.title}>
      <ChoiceField
        label={copy.theme}
        options={optionsFrom(copy.themes)}
        value={settings.theme}
        onChange={(theme) => change({ theme })}
      />
      <ChoiceField
        label={copy.design}
        options={optionsFrom<keyof typeof DESIGNS>(copy.designs)}
        value={settings.design}
        onChange={(design) => change({ design })}
      />
      <AccentField
        scheme={useTheme().scheme}
        value={settings.accentColor}
        onChange={(accentColor) => change({ accentColor })}
      />
      <ChoiceField
        label={copy.layout}
        options={optionsFrom(copy.layouts)}
        value={settings.layout}
        onChange={(layout) => change({ layout })}
      />
    </Section>
  );
}
