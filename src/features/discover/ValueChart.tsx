import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import { useOwnerSetup } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import type { Discovery } from '@/repositories/discover';
import { AppText } from '@/ui/AppText';
import { Card, Column, Inline, layout } from '@/ui/layout';
import { TapArea, Tappable } from '@/ui/Tappable';
import { space, useTheme } from '@/ui/theme';
import { inkOn } from '@/ui/theme/color';

import { openList } from '../items/links';
import { labelBars, type LabelledBar } from './labelBars';

const CHART_HEIGHT = 130;
const WIDEST_BAR = 56;
const MARK_SIZE = 32;

function Mark({ mark, fill }: { mark: string; fill?: string }): ReactElement {
  return (
    <View aria-hidden style={[layout.centered, styles.mark, { backgroundColor: fill }]}>
      <AppText variant="heading" color={fill && inkOn(fill)} allowFontScaling={false}>
        {mark}
      </AppText>
    </View>
  );
}

function Columns({ bars }: { bars: readonly LabelledBar[] }): ReactElement {
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const highest = Math.max(...bars.map(({ totalMinor }) => totalMinor));
  const slot = width / bars.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.7);

  return (
    <View
      aria-hidden
      testID="category-chart"
      style={styles.chart}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {width > 0 && (
        // In place of `initialSpacing`, which a browser applies twice.
        <View style={{ marginStart: (slot - barWidth) / 2 }}>
          <BarChart
            data={bars.map(({ totalMinor, color }) => ({
              value: (totalMinor / highest) * 100,
              frontColor: color,
            }))}
            maxValue={100}
            width={width}
            height={CHART_HEIGHT}
            barWidth={barWidth}
            spacing={slot - barWidth}
            initialSpacing={0}
            endSpacing={0}
            barBorderTopLeftRadius={6}
            barBorderTopRightRadius={6}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            xAxisColor={colors.border}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        </View>
      )}
      {/* Whole columns, since a low bar is too small to hit. */}
      <View style={[StyleSheet.absoluteFill, styles.columns]}>
        {bars.map(({ query, mark }, at) => (
          <View key={at} style={[layout.grow, styles.column]}>
            <Mark mark={mark} />
            <TapArea style={StyleSheet.absoluteFill} onPress={() => openList(query)} />
          </View>
        ))}
      </View>
    </View>
  );
}

function LegendRow({ name, color, mark, count, totalMinor, query }: LabelledBar): ReactElement {
  const total = useOwnerSetup().money.format(totalMinor);
  return (
    <Tappable
      label={[name, commonCopy.items(count), total].join(', ')}
      onPress={() => openList(query)}
      style={[layout.inline, layout.gutters, styles.row]}
    >
      <Mark mark={mark} fill={color} />
      {/* The name has a line to itself, so that no amount squeezes it. */}
      <Column gap="none" grow>
        <AppText>{name}</AppText>
        <Inline wrap style={styles.figures}>
          <AppText variant="small" tone="muted">
            {commonCopy.items(count)}
          </AppText>
          <AppText variant="control">{total}</AppText>
        </Inline>
      </Column>
    </Tappable>
  );
}

/** The rows under the bars are their legend, and all that a screen reader meets. */
export function ValueChart({ kind, bars }: Discovery['chart']): ReactElement {
  const { catalog } = useOwnerSetup().scope;
  const labelled = labelBars(kind, bars, catalog[kind], useTheme().colors);
  return (
    <Card flush>
      {bars.some(({ totalMinor }) => totalMinor > 0) && <Columns bars={labelled} />}
      {labelled.map((bar, at) => (
        <LegendRow key={at} {...bar} />
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: {
    height: CHART_HEIGHT + space.md + MARK_SIZE,
    margin: space.lg,
    marginBottom: space.xs,
    overflow: 'hidden',
  },
  columns: { flexDirection: 'row' },
  column: { alignItems: 'center', justifyContent: 'flex-end' },
  row: { gap: space.md, paddingVertical: space.sm },
  figures: { justifyContent: 'space-between' },
  mark: { width: MARK_SIZE, height: MARK_SIZE, borderRadius: space.sm },
});
