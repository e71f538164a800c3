import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { saveProperty } from '@/actions/properties';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { useLiveRead } from '@/hooks/useLiveRead';
import { commonCopy } from '@/i18n/common';
import { organizeCopy } from '@/i18n/organize';
import { PROPERTY_PRESETS } from '@/i18n/presets';
import { countHolders } from '@/repositories/properties';
import { Card } from '@/ui/layout';
import { ListRow } from '@/ui/ListRow';
import { Placeholder } from '@/ui/Placeholder';
import { space } from '@/ui/theme';

import { Presets } from './Presets';

export function PropertyList({ onEdit }: { onEdit: (id: string) => void }): ReactElement {
  const app = useApp();
  const { properties } = useOwnerSetup().scope.catalog;
  const { data: holders } = useLiveRead(countHolders, [], { background: true });
  return (
    <ScrollView contentContainerStyle={styles.content}>
      {properties.length === 0 ? (
        <Placeholder {...organizeCopy.empty.property} />
      ) : (
        <Card flush>
          {properties.map(({ id, name, type }) => (
            <ListRow
              key={id}
              title={name}
              subtitle={organizeCopy.types[type]}
              detail={holders && commonCopy.items(holders[id] ?? 0)}
              onPress={() => onEdit(id)}
            />
          ))}
        </Card>
      )}
      <Presets
        presets={PROPERTY_PRESETS}
        existing={properties}
        add={(preset) => saveProperty(app, preset)}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
});
