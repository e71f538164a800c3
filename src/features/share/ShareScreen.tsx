import { useQuery } from '@tanstack/react-query';
import Share2 from 'lucide-react-native/icons/share-2';
import { useRef, useState, type ReactElement } from 'react';
import { PixelRatio, Platform, StyleSheet, useWindowDimensions, View } from 'react-native';

import { shareImage } from '@/actions/reports/shareImage';
import type { Item } from '@/core/model';
import { useAction } from '@/hooks/useAction';
import { useApp, useOwnerSetup } from '@/hooks/useApp';
import { shareCopy as copy } from '@/i18n/share';
import { Button } from '@/ui/Button';
import { optionsFrom } from '@/ui/ChoiceField';
import { FieldNote } from '@/ui/Field';
import { ToggleRow } from '@/ui/ListRow';
import { Screen } from '@/ui/Screen';
import { Segments } from '@/ui/Segments';
import { space, useTheme } from '@/ui/theme';

import { WithItem } from '../items/WithItem';
import { AccentField } from '../settings/AccentField';
import { ShareCard, type Template } from './ShareCard';

const IMAGE_PIXELS = 1080;
const WIDEST_PREVIEW = 340;
// A capture has the pixels of the screen. A phone has enough; a monitor needs a larger copy.
const CAPTURES_PREVIEW = Platform.OS !== 'web';

function Composer({ item }: { item: Item }): ReactElement {
  const app = useApp();
  const { money, settings, scope } = useOwnerSetup();
  const { colors } = useTheme();
  const [template, setTemplate] = useState<Template>('banner');
  const [accent, setAccent] = useState(settings.accentColor);
  const [showValue, setShowValue] = useState(false);
  const [photoSettled, setPhotoSettled] = useState(false);
  const { run, busy } = useAction();
  const captured = useRef<View>(null);
  const previewWidth = Math.min(WIDEST_PREVIEW, useWindowDimensions().width - 2 * space.xl);

  const photoPath = item.photos[0]?.filePath;
  const photo = useQuery({
    queryKey: ['sharedPhoto', photoPath],
    queryFn: async () => (photoPath ? app.files.uri(photoPath) : null),
    gcTime: 0,
  });
  const category = scope.catalog.category.find(({ id }) => id === item.categoryId);
  const valueMinor = item.currentValueMinor ?? item.purchasePriceMinor;
  const card = {
    template,
    accent,
    name: item.name,
    caption: [item.brand, category?.name].filter(Boolean).join(' · '),
    value: showValue && valueMinor !== null ? money.format(valueMinor) : null,
    emoji: category?.icon ?? null,
    photoUri: photo.data ?? null,
  };
  const capture = { ref: captured, onPhotoSettled: () => setPhotoSettled(true) };

  async function send(): Promise<void> {
    // Loaded on demand: its browser part is large.
    const { captureRef } = await import('react-native-view-shot');
    await shareImage(
      app,
      await captureRef(captured, { format: 'jpg', quality: 0.95, result: 'base64' }),
    );
  }

  return (
    <Screen
      title={copy.title}
      footer={
        <Button
          icon={Share2}
          label={copy.send}
          busy={busy}
          disabled={photo.isPending || (card.photoUri !== null && !photoSettled)}
          onPress={() => void run(send)}
        />
      }
    >
      <View
        accessible
        role="img"
        aria-label={copy.preview([card.name, card.caption, card.value].filter(Boolean).join(', '))}
        style={[styles.preview, { borderColor: colors.border }]}
      >
        <ShareCard {...card} {...(CAPTURES_PREVIEW && capture)} width={previewWidth} />
      </View>
      <Segments
        label={copy.template}
        options={optionsFrom(copy.templates)}
        value={template}
        onChange={setTemplate}
      />
      <AccentField scheme="light" value={accent} onChange={setAccent} />
      {valueMinor !== null && (
        <ToggleRow bare title={copy.showValue} checked={showValue} onChange={setShowValue} />
      )}
      <FieldNote hint={copy.privacy} />
      {!CAPTURES_PREVIEW && (
        <View aria-hidden style={styles.outOfSight}>
          <ShareCard {...card} {...capture} width={IMAGE_PIXELS / PixelRatio.get()} />
        </View>
      )}
    </Screen>
  );
}

export function ShareScreen(): ReactElement {
  return <WithItem title={copy.title}>{(item) => <Composer item={item} />}</WithItem>;
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', borderWidth: 1 },
  outOfSight: { position: 'absolute', top: 0, left: 0, width: 0, height: 0, overflow: 'hidden' },
});
