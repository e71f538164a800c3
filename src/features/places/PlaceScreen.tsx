import { router, useLocalSearchParams } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';

import type { Group } from '@/core/model';
import { useOwnerSetup } from '@/hooks/useApp';
import { organizeCopy } from '@/i18n/organize';
import { placeCopy as copy } from '@/i18n/places';
import { Button, IconButton } from '@/ui/Button';
import { Placeholder } from '@/ui/Placeholder';
import { goBack, Screen } from '@/ui/Screen';

import { AddChooser } from '../items/AddChooser';
import { GroupSheet } from '../organize/GroupSheet';
import { LabelsButton } from '../organize/LabelsButton';
import { useItemAllowance } from '../premium/useItemAllowance';
import { PlaceContents } from './PlaceContents';

function PlacePage({ place }: { place: Group }): ReactElement {
  const { isFull } = useItemAllowance();
  const [sheet, setSheet] = useState<'edit' | 'addItem' | 'addBox' | null>(null);
  const close = (): void => setSheet(null);
  const addItem = (): void => (isFull ? router.push('/premium') : setSheet('addItem'));
  const actions = (
    <>
      <LabelsButton place={place.id} />
      <IconButton
        icon={Pencil}
        label={organizeCopy.edit(place.path)}
        onPress={() => setSheet('edit')}
      />
    </>
  );
  return (
    <Screen
      scroll={false}
      title={place.name}
      actions={actions}
      footer={<Button icon={Plus} label={copy.addHere} onPress={addItem} />}
    >
      <PlaceContents place={place} onAddBox={() => setSheet('addBox')} />
      {sheet === 'addItem' && <AddChooser placeId={place.id} onClose={close} />}
      {sheet === 'addBox' && <GroupSheet kind="location" parent={place} onClose={close} />}
      {sheet === 'edit' && (
        <GroupSheet kind="location" group={place} onClose={close} onDeleted={goBack} />
      )}
    </Screen>
  );
}

export function PlaceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const place = useOwnerSetup().scope.catalog.location.find((each) => each.id === id);
  if (place) return <PlacePage key={id} place={place} />;
  return (
    <Screen title={copy.title}>
      <Placeholder {...copy.gone}>
        <Button label={copy.goToOrganize} onPress={() => router.dismissTo('/organize')} />
      </Placeholder>
    </Screen>
  );
}
