import Package from 'lucide-react-native/icons/package';
import type { ReactElement, Ref } from 'react';
import { Image, StyleSheet, View, type TextStyle, type ViewStyle } from 'react-native';

import type { shareCopy } from '@/i18n/share';
import { AppText, Emoji } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { ROUND } from '@/ui/theme';
import { buildTheme } from '@/ui/theme/build';

export type Template = keyof typeof shareCopy.templates;

/** All that an image can show. The card never gets the item, so nothing else can slip in. */
export interface CardContent {
  name: string;
  caption: string;
  value: string | null;
  emoji: string | null;
  photoUri: string | null;
}

interface ShareCardProps extends CardContent {
  template: Template;
  accent: string;
  width: number;
  onPhotoSettled?: () => void;
  ref?: Ref<View>;
}

/** Sizes below are for a card this wide. */
const DESIGN_WIDTH = 360;
const ASPECT = 4 / 5;

const nameSize = ({ length }: string): number => (length <= 24 ? 30 : length <= 60 ? 22 : 16);

export function ShareCard({
  template,
  accent,
  width,
  name,
  caption,
  value,
  emoji,
  photoUri,
  onPhotoSettled,
  ref,
}: ShareCardProps): ReactElement {
  const { colors } = buildTheme('light', undefined, accent);
  const scaled = (size: number): number => (size * width) / DESIGN_WIDTH;
  const looks: Record<Template, Record<'card' | 'picture' | 'words', ViewStyle>> = {
    banner: { card: {}, picture: {}, words: { padding: scaled(22) } },
    print: {
      card: { padding: scaled(22) },
      picture: { borderWidth: scaled(14), borderBottomWidth: 0, borderColor: colors.card },
      // Overlaps the picture, or the accent would show through a seam between them.
      words: { marginTop: -1, padding: scaled(16), backgroundColor: colors.card },
    },
    poster: {
      card: { padding: scaled(24), flexDirection: 'column-reverse', backgroundColor: colors.card },
      picture: { borderRadius: scaled(24) },
      words: { paddingBottom: scaled(18) },
    },
  };
  const look = looks[template];
  const onFill = template === 'banner';
  const line = (text: string | null, variant: 'title' | 'body', size: number, color: string) => {
    const style: TextStyle = { fontSize: scaled(size), lineHeight: scaled(size * 1.25) };
    return text ? (
      <AppText
        variant={variant}
        allowFontScaling={false}
        centered={template === 'print'}
        color={onFill ? colors.onAccent : color}
        style={style}
      >
        {text}
      </AppText>
    ) : null;
  };

  return (
    <View
      ref={ref}
      collapsable={false}
      style={[
        layout.clipped,
        { width, height: width / ASPECT, backgroundColor: colors.accent },
        look.card,
      ]}
    >
      <View
        style={[
          layout.grow,
          layout.centered,
          layout.clipped,
          { backgroundColor: colors.accentSoft },
          look.picture,
        ]}
      >
        {photoUri ? (
          // Not StoredImage: the browser's capture would stretch that instead of cropping it.
          <Image
            source={{ uri: photoUri }}
            fadeDuration={0}
            onLoadEnd={onPhotoSettled}
            style={StyleSheet.absoluteFill}
          />
        ) : (
          <View
            style={[
              layout.centered,
              {
                width: scaled(140),
                height: scaled(140),
                borderRadius: ROUND,
                backgroundColor: colors.card,
              },
            ]}
          >
            {emoji ? (
              <Emoji symbol={emoji} size={scaled(68)} />
            ) : (
              <Package size={scaled(72)} strokeWidth={1.25} color={colors.accent} />
            )}
          </View>
        )}
      </View>
      <View style={[{ gap: scaled(4) }, look.words]}>
        {line(name, 'title', nameSize(name), template === 'poster' ? colors.accent : colors.text)}
        {line(caption, 'body', 14, colors.muted)}
        {line(value, 'title', 20, template === 'poster' ? colors.text : colors.accent)}
      </View>
    </View>
  );
}
