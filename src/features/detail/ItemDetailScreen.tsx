import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';

import type { Item } from '@/core/model';
import { useOwnerSetup } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { itemCopy } from '@/i18n/items';
import { AppText } from '@/ui/AppText';
import { Button } from '@/ui/Button';
import { Chip, ChipCloud } from '@/ui/Chip';
import { Card, Column, Inline } from '@/ui/layout';
import { Screen } from '@/ui/Screen';

import { ItemAttachments } from '../capture/ItemAttachments';
import { ItemPhotos } from '../capture/ItemPhotos';
import { openGroup } from '../items/links';
import { WithItem } from '../items/WithItem';
import { ItemLoan } from '../lending/ItemLoan';
import { GROUP_GLYPHS } from '../organize/glyphs';
import { ItemPlace } from '../places/ItemPlace';
import { ItemReminders } from '../reminders/ItemReminders';
import { ItemFacts } from './ItemFacts';
import { MoreActions } from './MoreActions';
import { GoneBanner } from './Ownership';

const copy = itemCopy.detail;

function ItemDetail({ item }: { item: Item }): ReactElement {
  const { catalog } = useOwnerSetup().scope;
  const { id, name, categoryId } = item;
  const category = catalog.category.find((each) => each.id === categoryId);
  const edit = (): void => router.push({ pathname: '/item/[id]/edit', params: { id } });
  const footer = (
    <Inline wrap>
      <MoreActions item={item} />
      <Button grow icon={Pencil} label={commonCopy.edit} onPress={edit} />
    </Inline>
  );
  return (
    <Screen title={name} footer={footer}>
      <GoneBanner item={item} />
      <ItemPhotos item={item} />
      <Column gap="sm">
        <AppText variant="title" selectable>
          {name}
        </AppText>
        <Card flush>
          <ItemPlace item={item} />
          <ItemLoan item={item} />
        </Card>
        {category && (
          <ChipCloud>
            <Chip
              icon={GROUP_GLYPHS.category}
              label={category.name}
              spokenLabel={copy.showAllIn(category.name)}
              onPress={() => openGroup('category', category.id)}
            />
          </ChipCloud>
        )}
      </Column>
      <ItemFacts item={item} />
      <ItemAttachments item={item} />
      {!item.goneReason && <ItemReminders item={item} />}
    </Screen>
  );
}

export function ItemDetailScreen(): ReactElement {
  return <WithItem title={copy.title}>{(item) => <ItemDetail item={item} />}</WithItem>;
}
