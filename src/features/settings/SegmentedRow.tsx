import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { IconBadge, ListRow, SegmentedControl } from '../../components/ui';
import type { IconName, Option } from '../../components/ui';
import { spacing } from '../../theme';

interface SegmentedRowProps<Value> {
  title: string;
  subtitle: string;
  icon: IconName;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
}

export function SegmentedRow<Value>({
  title,
  subtitle,
  icon,
  ...controlProps
}: SegmentedRowProps<Value>): ReactElement {
  return (
    <View>
      <ListRow title={title} subtitle={subtitle} leading={<IconBadge icon={icon} />} />
      <SegmentedControl accessibilityLabel={title} {...controlProps} style={styles.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
