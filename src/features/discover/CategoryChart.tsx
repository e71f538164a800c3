import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';

import { barsOf, type CategoryTotals } from '@/core/reports/bars';
import { useOwnerSetup } from '@/hooks/useApp';
import { commonCopy } from '@/i18n/common';
import { discoverCopy as copy } from '@/i18n/discover';
import { AppText } from '@/ui/AppText';
import { Card, Column, layout } from '@/ui/layout';
import { TapArea, Tappable } from '@/ui/Tappable';
import { space, useTheme } from '@/ui/theme';

import { openList } from '../items/links';

const CHART_HEIGHT = 130;
const WIDEST_BAR = 56;

/** The rows under the bars are their legend, and all that a screen reader meets. */
export function CategoryChart({ rows }: { rows: readonly CategoryTotals[] }): ReactElement {
  const { money, scope } = useOwnerSetup();
  const { colors } = useTheme();
  const [width, setWidth] = useState(0);
  const bars = barsOf(rows).map((bar) => {
    const { categoryIds } = bar;
    if (categoryIds.length > 1) {
      return { ...bar, name: copy.otherCategories(categoryIds.length), color: colors.text };
    }
    const category = scope.catalog.category.find(({ id }) => id === categoryIds[0]);
    return category
      ? { ...bar, name: category.name, color: category.color ?? colors.accent }
      : { ...bar, name: copy.uncategorized, color: colors.muted };
  });
  const highest = Math.max(...bars.map(({ totalMinor }) => totalMinor));
  const slot = width / bars.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.7);

  return (
    <Card flush>
      {highest > 0 && (
        <View
          aria-hidden
          testID="category-chart"
          style={styles.chart}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {width > 0 && (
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
              initialSpacing={(slot - barWidth) / 2}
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
          )}
          {/* Whole columns, since a low bar is too small to hit. */}
          <View style={[StyleSheet.absoluteFill, styles.columns]}>
            {bars.map(({ query }, at) => (
              <TapArea key={at} style={layout.grow} onPress={() => openList(query)} />
            ))}
          </View>
        </View>
      )}
      {bars.map(({ name, color, count, totalMinor, query }, at) => (
        <Tappable
          key={at}
          label={[name, commonCopy.items(count), money.format(totalMinor)].join(', ')}
          onPress={() => openList(query)}
          style={[layout.inline, layout.gutters, styles.row]}
        >
          <View style={[styles.key, { backgroundColor: color }]} />
          <Column gap="none" grow>
            <AppText>{name}</AppText>
            <AppText variant="small" tone="muted">
              {commonCopy.items(count)}
            </AppText>
          </Column>
          <AppText variant="control">{money.format(totalMinor)}</AppText>
        </Tappable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  chart: { height: CHART_HEIGHT + space.lg, margin: space.lg, marginBottom: 0, overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  row: { gap: space.md, paddingVertical: space.sm },
  key: { width: 14, height: 14, borderRadius: 4 },
});
