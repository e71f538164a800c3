import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { useOwnerSetup } from '@/hooks/useApp';
import { organizeCopy } from '@/i18n/organize';
import { Button } from '@/ui/Button';
import { optionsFrom } from '@/ui/ChoiceField';
import { layout } from '@/ui/layout';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';

import { GroupSheet } from './GroupSheet';
import { GroupTiles } from './GroupTiles';
import { LabelsButton } from './LabelsButton';
import { PropertyList } from './PropertyList';
import { PropertySheet } from './PropertySheet';

type Tab = keyof typeof organizeCopy.tabs;

export function OrganizeScreen(): ReactElement {
  const { catalog } = useOwnerSetup().scope;
  const [tab, setTab] = useState<Tab>('category');
  const [editing, setEditing] = useState<{ id?: string } | null>(null);
  const edit = (id: string): void => setEditing({ id });
  const close = (): void => setEditing(null);
  const isEdited = ({ id }: { id: string }): boolean => id === editing?.id;

  return (
    <Screen
      tab
      scroll={false}
      title={organizeCopy.title}
      actions={tab === 'location' && catalog.location.length > 0 && <LabelsButton />}
      footer={<Button icon={Plus} label={organizeCopy.add[tab]} onPress={() => setEditing({})} />}
    >
      <View style={layout.gutters}>
        <Segments
          label={organizeCopy.show}
          options={optionsFrom(organizeCopy.tabs)}
          value={tab}
          onChange={setTab}
        />
      </View>
      {tab === 'property' ? (
        <PropertyList onEdit={edit} />
      ) : (
        <GroupTiles key={tab} kind={tab} onEdit={edit} />
      )}
      {editing &&
        (tab === 'property' ? (
          <PropertySheet property={catalog.properties.find(isEdited)} onClose={close} />
        ) : (
          <GroupSheet kind={tab} group={catalog[tab].find(isEdited)} onClose={close} />
        ))}
    </Screen>
  );
}
