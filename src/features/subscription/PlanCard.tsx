import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card, Chip, IconBadge, Text } from '../../components/ui';
import type { IconName } from '../../components/ui';
import { createStyles, spacing, useIsLargeText } from '../../theme';
import { Checklist } from './Checklist';

interface PlanCardProps {
  name: string;
  /** The price, or the end date of a running plan. */
  caption: string;
  icon: IconName;
  features: readonly string[];
  isCurrent: boolean;
  isHighlighted?: boolean;
  children?: ReactNode;
}

export function PlanCard({
  name,
  caption,
  icon,
  features,
  isCurrent,
  isHighlighted = false,
  children,
}: PlanCardProps): ReactElement {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const tone = isHighlighted ? 'blue' : 'neutral';
  return (
    <Card style={[styles.card, isHighlighted && styles.highlightedCard]}>
      <View
        accessible
        accessibilityLabel={`${name}, ${caption}${isCurrent ? ', your plan' : ''}`}
        style={styles.header}
      >
        {!isLargeText && <IconBadge icon={icon} tone={tone} size={48} />}
        <View style={styles.titles}>
          <View style={styles.nameRow}>
            <Text variant="title">{name}</Text>
            {isCurrent && <Chip label="Your plan" tone="green" icon="check" />}
          </View>
          <Text
            variant={isHighlighted ? 'bodyStrong' : 'body'}
            tone={isHighlighted ? 'blue' : 'secondary'}
          >
            {caption}
          </Text>
        </View>
      </View>
      <Checklist items={features} icon="check-circle" tone={tone} />
      {children}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: spacing.lg, padding: 20, borderWidth: 2, borderColor: colors.card },
  highlightedCard: { borderColor: colors.primary },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  titles: { flex: 1 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
