import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import { saveProperty } from '@/actions/properties';
import { isSameName } from '@/core/text';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { itemCopy } from '@/i18n/items';
import { organizeCopy } from '@/i18n/organize';
import { SERIAL_NUMBER } from '@/i18n/presets';
import { Chip, ChipCloud } from '@/ui/Chip';
import { Column, Section } from '@/ui/layout';

import type { EntryFieldsProps } from '../entry/types';
import { PropertySheet } from '../organize/PropertySheet';
import { PropertyField } from './PropertyField';

export function PropertyFields({ entry, onChange, errorOf }: EntryFieldsProps): ReactElement {
  const app = useApp();
  const { properties } = useOwnerSetup().scope.catalog;
  const { run } = useAction();
  const [adding, setAdding] = useState<'serial' | 'other' | null>(null);
  const serial = properties.find(({ name }) => isSameName(name, SERIAL_NUMBER.name));

  function addSerial(): void {
    setAdding('serial');
    void run(() => saveProperty(app, SERIAL_NUMBER));
  }

  return (
    <Section title={itemCopy.editor.properties}>
      <Column gap="lg">
        {properties.map((property) => (
          <PropertyField
            key={property.id}
            property={property}
            value={entry.properties[property.id] ?? ''}
            error={errorOf(property.id)}
            autoFocus={adding === 'serial' && property === serial}
            onChange={(text) =>
              onChange((current) => ({
                properties: { ...current.properties, [property.id]: text },
              }))
            }
          />
        ))}
        <ChipCloud>
          {!serial && (
            <Chip
              icon={Plus}
              label={SERIAL_NUMBER.name}
              spokenLabel={organizeCopy.addPreset(SERIAL_NUMBER.name)}
              onPress={addSerial}
            />
          )}
          <Chip
            icon={Plus}
            label={itemCopy.editor.addProperty}
            onPress={() => setAdding('other')}
          />
        </ChipCloud>
      </Column>
      {adding === 'other' && <PropertySheet onClose={() => setAdding(null)} />}
    </Section>
  );
}
