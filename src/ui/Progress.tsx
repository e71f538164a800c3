import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { Column } from './layout';
import { ROUND, useTheme } from './theme';
import { useScreenAwake } from './useScreenAwake';

let barsShown = 0;
export const isProgressShown = (): boolean => barsShown > 0;

/** A long job's bar, which keeps the screen awake while it shows. `share` runs from 0 to 1. */
export function Progress({ label, share }: { label: string; share: number }): ReactElement {
  const { colors } = useTheme();
  useScreenAwake();
  useEffect(() => {
    barsShown += 1;
    return () => void (barsShown -= 1);
  }, []);
  const percent = Math.round(Math.min(1, Math.max(0, share)) * 100);
  return (
    <Column
      gap="sm"
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
    >
      <AppText variant="small" tone="muted">
        {label}
      </AppText>
      <View style={[styles.bar, { backgroundColor: colors.border }]}>
        <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.accent }]} />
      </View>
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: 6, borderRadius: ROUND } });
