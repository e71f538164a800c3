import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import type { ChoicesProps } from './ChoiceField';
import { layout } from './layout';
import { Tappable } from './Tappable';
import { space, useTheme } from './theme';

/** One of two to four modes, side by side. `label` is only spoken. */
export function Segments<Value>({
  label,
  options,
  value,
  onChange,
}: ChoicesProps<Value>): ReactElement {
  const { colors, radius } = useTheme();
  const corners = { borderRadius: radius.control };
  return (
    <View role="radiogroup" aria-label={label} style={styles.row}>
      <View style={[styles.inset, corners, { backgroundColor: colors.quiet }]} />
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={[layout.centered, styles.segment]}
          >
            {chosen && (
              <View
                style={[
                  styles.inset,
                  styles.thumb,
                  corners,
                  { backgroundColor: colors.card, borderColor: colors.muted },
                ]}
              />
            )}
            <AppText variant="smallStrong" tone={chosen ? 'text' : 'muted'} centered>
              {option.label}
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap' },
  segment: { flexGrow: 1, flexShrink: 1, padding: space.sm },
  inset: { position: 'absolute', top: 5, bottom: 5, left: 0, right: 0 },
  thumb: { borderWidth: 1 },
});
