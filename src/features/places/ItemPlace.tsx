import { useState, type ReactElement } from 'react';

import { moveItems } from '@/actions/items';
import type { Item } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { itemCopy } from '@/i18n/items';
import { placeCopy } from '@/i18n/places';
import { PickerSheet } from '@/ui/Picker';

import { openPlace } from '../items/links';
import { StatusRow } from '../items/StatusRow';
import { GROUP_GLYPHS } from '../organize/glyphs';
import { useGroupPicker } from '../organize/GroupPicker';

export function ItemPlace({ item: { id, locationId } }: { item: Item }): ReactElement {
  const app = useApp();
  const place = useOwnerSetup().scope.catalog.location.find((each) => each.id === locationId);
  const picker = useGroupPicker('location');
  const { run } = useAction();
  const [moving, setMoving] = useState(false);
  const move = (): void => setMoving(true);
  return (
    <>
      <StatusRow
        icon={GROUP_GLYPHS.location}
        title={place?.path ?? placeCopy.none}
        spokenLabel={place && itemCopy.detail.showAllIn(place.path)}
        onPress={place ? () => openPlace(place.id) : move}
        action={{ label: placeCopy.move, onPress: move }}
      />
      {moving && (
        <PickerSheet
          {...picker}
          title={placeCopy.moveTo}
          value={locationId}
          onChange={(placeId) => void run(() => moveItems(app, [id], 'location', placeId))}
          onClose={() => setMoving(false)}
        />
      )}
    </>
  );
}
