import { useState } from 'react';
import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-chart-kit';
import { MONTH_LIMIT } from '../../../domain/billing/ledger';
import { createMonth, listMonths } from '../../../domain/dates/calendar';
import type { Month } from '../../../domain/dates/calendar';
import type { IncomeKind, MonthIncome } from '../../../domain/reports/income';
import { Card, Divider, Text } from '../../components/ui';
import { useFormatters } from '../../store/environmentHooks';
import { createStyles, radii, spacing, useTheme } from '../../theme';
import { FIGURE_STYLES } from '../payments/figureStyles';

const PLOT_HEIGHT = 168;
const ZERO_BAR_HEIGHT = 4;

// chart-kit draws in the upper 3/4 of its height, scales a 32-point bar, and starts each bar half
// a bar into its column. A bar of 2/3 of a column is therefore the widest that is not clipped.
const CHART_HEIGHT = (PLOT_HEIGHT * 4) / 3;
const BASE_BAR_WIDTH = 32;
const BAR_WIDTH_FRACTION = 2 / 3;

const EXPLANATIONS: Record<IncomeKind, string> = {
  received: 'Received: payments less refunds, by date paid.',
  expected: `Expected: lessons in the next ${MONTH_LIMIT} months.`,
};

interface IncomeChartProps {
  year: number;
  /** Consecutive months from January. */
  months: readonly MonthIncome[];
  onOpenMonth(month: Month): void;
}

/** Screen readers skip the plot, since the list below it has the same figures and actions. */
export function IncomeChart({ year, months, onOpenMonth }: IncomeChartProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { formatMonthName } = useFormatters();
  const [width, setWidth] = useState(0);
  const barColors: Record<IncomeKind, string> = {
    received: colors.primary,
    expected: colors.primaryMuted,
  };
  const columns = listMonths(createMonth(year, 1), createMonth(year, 12)).map((month, index) => ({
    month,
    income: months[index],
  }));
  const columnWidth = width / columns.length;
  const barWidth = columnWidth * BAR_WIDTH_FRACTION;
  const kinds = [...new Set(months.map(({ kind }) => kind))];
  const isBaselineAtBottom = months.every(({ amount }) => amount >= 0);
  const dataset = {
    data: columns.map(({ income }) => income?.amount ?? 0),
    colors: columns.map(
      ({ income }) =>
        () =>
          barColors[income?.kind ?? 'expected'],
    ),
  };

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="subheading" style={styles.title}>
          By month
        </Text>
        <View aria-hidden style={styles.legend}>
          {kinds.map((kind) => (
            <View key={kind} style={styles.legendItem}>
              <View style={[styles.swatch, { backgroundColor: barColors[kind] }]} />
              <Text variant="captionStrong" tone="secondary">
                {FIGURE_STYLES[kind].label}
              </Text>
            </View>
          ))}
        </View>
      </View>
      <View aria-hidden onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={[StyleSheet.absoluteFill, styles.plot]}>
          <BarChart
            data={{ labels: [], datasets: [dataset] }}
            width={width}
            height={CHART_HEIGHT}
            yAxisLabel=""
            yAxisSuffix=""
            fromZero
            flatColor
            withCustomBarColorFromData
            withInnerLines={false}
            withHorizontalLabels={false}
            withVerticalLabels={false}
            showBarTops={false}
            chartConfig={{
              color: () => colors.primary,
              backgroundGradientFrom: colors.card,
              backgroundGradientTo: colors.card,
              barPercentage: barWidth / BASE_BAR_WIDTH,
              barRadius: 5,
            }}
            style={{ paddingTop: 0, paddingRight: 0, marginLeft: columnWidth / 2 - barWidth }}
          />
        </View>
        <View style={styles.columns}>
          {columns.map(({ month, income }) => (
            <Pressable
              key={month}
              accessibilityLabel={`${formatMonthName(month)} bar`}
              disabled={!income}
              onPress={() => onOpenMonth(month)}
              style={({ pressed }) => [styles.column, pressed && styles.pressedColumn]}
            >
              {isBaselineAtBottom && !income?.amount && (
                <View style={[styles.zeroBar, { width: barWidth }]} />
              )}
              <Text variant="caption" tone="secondary" align="center" maxFontSizeMultiplier={1.3}>
                {formatMonthName(month, 'narrow')}
              </Text>
            </Pressable>
          ))}
        </View>
      </View>
      <Divider />
      <Text variant="caption" tone="secondary">
        {kinds.map((kind) => EXPLANATIONS[kind]).join('\n')}
      </Text>
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  title: { flexGrow: 1 },
  legend: { flexDirection: 'row', flexWrap: 'wrap', flexShrink: 1, columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 10, height: 10, borderRadius: radii.pill },
  plot: { height: PLOT_HEIGHT, overflow: 'hidden' },
  columns: { flexDirection: 'row' },
  column: { flex: 1, paddingTop: PLOT_HEIGHT + spacing.sm, borderRadius: radii.field },
  zeroBar: {
    position: 'absolute',
    top: PLOT_HEIGHT - ZERO_BAR_HEIGHT,
    alignSelf: 'center',
    height: ZERO_BAR_HEIGHT,
    borderRadius: radii.pill,
    backgroundColor: colors.divider,
  },
  pressedColumn: { backgroundColor: colors.scrim, opacity: 0.3 },
}));
