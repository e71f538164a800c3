import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';

import { isSameName } from '@/core/text';
import { useAction } from '@/hooks/useAction';
import { organizeCopy } from '@/i18n/organize';
import { Chip, ChipCloud } from '@/ui/Chip';
import { Section } from '@/ui/layout';

interface PresetsProps<Preset> {
  title?: string;
  presets: readonly Preset[];
  existing: readonly { name: string }[];
  add: (preset: Preset) => Promise<unknown>;
}

/** One-tap starting points. Each goes away once something has its name. */
export function Presets<Preset extends { name: string }>({
  title = organizeCopy.presetsTitle,
  presets,
  existing,
  add,
}: PresetsProps<Preset>): ReactElement | null {
  const { run } = useAction();
  const unused = presets.filter(
    (preset) => !existing.some(({ name }) => isSameName(name, preset.name)),
  );
  if (unused.length === 0) return null;
  return (
    <Section title={title}>
      <ChipCloud>
        {unused.map((preset) => (
          <Chip
            key={preset.name}
            icon={Plus}
            label={preset.name}
            spokenLabel={organizeCopy.addPreset(preset.name)}
            onPress={() => void run(() => add(preset))}
          />
        ))}
      </ChipCloud>
    </Section>
  );
}
