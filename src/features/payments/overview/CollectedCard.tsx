import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { MonthSummary } from '../../../../domain/billing/monthSummary';
import { Card, Icon, ProgressBar, Text } from '../../../components/ui';
import { useFormatters } from '../../../store/environmentHooks';
import { spacing } from '../../../theme';

interface CollectedCardProps {
  summary: MonthSummary;
  onPress(): void;
}

export function CollectedCard({ summary, onPress }: CollectedCardProps): ReactElement {
  const billedText = useFormatters().formatAmount(summary.billed);
  const percentText = summary.collectedPercent === null ? '—' : `${summary.collectedPercent}%`;
  return (
    <Card accessibilityLabel={`Billed, ${billedText}, ${percentText} collected`} onPress={onPress}>
      <View style={styles.figures}>
        <View style={styles.percent}>
          <Text variant="display" isTabular>
            {percentText}
          </Text>
          <Text variant="smallStrong" tone="secondary">
            collected
          </Text>
        </View>
        <View style={styles.billed}>
          <Text variant="small" tone="secondary" style={styles.billedText}>
            Billed{' '}
            <Text variant="smallStrong" isTabular>
              {billedText}
            </Text>
          </Text>
          <Icon name="chevron-right" size={20} />
        </View>
      </View>
      <ProgressBar
        fraction={(summary.collectedPercent ?? 0) / 100}
        accessibilityLabel="Collected"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
  percent: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  billed: { flexDirection: 'row', alignItems: 'center', flexShrink: 1, marginRight: -spacing.xs },
  // Baseline alignment makes this text, not the icon, set the row's baseline.
  billedText: { flexShrink: 1, alignSelf: 'baseline' },
});
