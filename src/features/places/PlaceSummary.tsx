import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { parentNameOf } from '@/core/locations';
import type { Group, Totals } from '@/core/model';
import { useOwnerSetup } from '@/hooks/useApp';
import { placeCopy } from '@/i18n/places';
import { describeError } from '@/i18n/problems';
import { reportCopy } from '@/i18n/reports';
import { AppText, Emoji } from '@/ui/AppText';
import { Column, Inline, layout } from '@/ui/layout';
import type { Loadable } from '@/ui/Loaded';
import { Tappable } from '@/ui/Tappable';
import { space, useTheme } from '@/ui/theme';

import { openPlace } from '../items/links';
import { paintOf } from '../organize/paint';

interface PlaceSummaryProps {
  place: Group;
  totals: Loadable<Totals>;
}

/** The place's tile, grown wide: what it holds, and the room that it is in. */
export function PlaceSummary({
  place,
  totals: { data: totals, error },
}: PlaceSummaryProps): ReactElement {
  const { money } = useOwnerSetup();
  const { radius } = useTheme();
  const { fill, ink, emoji } = paintOf('location', place);
  const { name, parentId } = place;
  const summary = totals && reportCopy.summary(totals.count, money.format(totals.totalMinor));
  return (
    <View style={{ backgroundColor: fill, borderRadius: radius.card }}>
      <Inline gap="md" style={layout.padded}>
        <Emoji symbol={emoji} size={34} />
        <Column grow gap="none">
          <AppText variant="heading" color={ink}>
            {name}
          </AppText>
          <AppText color={ink} testID="place-totals">
            {error ? describeError(error) : (summary ?? ' ')}
          </AppText>
        </Column>
      </Inline>
      {parentId !== null && (
        <Tappable
          label={null}
          onPress={() => openPlace(parentId)}
          style={[layout.inline, layout.gutters, styles.room, { borderColor: ink }]}
        >
          <AppText variant="control" color={ink} style={layout.grow}>
            {placeCopy.openRoom(parentNameOf(place))}
          </AppText>
          <ChevronRight size={20} color={ink} />
        </Tappable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: { gap: space.sm, paddingVertical: space.sm, borderTopWidth: StyleSheet.hairlineWidth },
});
