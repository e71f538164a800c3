import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Group } from '@/core/model';
import { commonCopy } from '@/i18n/common';
import { AppText, Emoji } from '@/ui/AppText';
import { layout, useCardStyle } from '@/ui/layout';
import { Tappable } from '@/ui/Tappable';
import { space } from '@/ui/theme';

import { openPlace } from '../items/links';
import { paintOf } from '../organize/paint';

export const BoxCard = memo(function BoxCard({
  box,
  count,
}: {
  box: Group;
  /** Undefined until it has been read. */
  count: number | undefined;
}): ReactElement {
  return (
    <Tappable
      label={null}
      testID="box-card"
      onPress={() => openPlace(box.id)}
      style={[useCardStyle(), layout.inline, styles.card]}
    >
      <Emoji symbol={paintOf('location', box).emoji} size={22} />
      <View style={layout.wordsAndFigure}>
        <AppText variant="strong" style={layout.words}>
          {box.name}
        </AppText>
        <AppText variant="small" tone="muted">
          {count !== undefined && commonCopy.items(count)}
        </AppText>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({ card: { gap: space.md, padding: space.md } });
