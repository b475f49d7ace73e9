import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, Text } from '../../components/ui';
import type { IconName } from '../../components/ui';
import { spacing, useIsLargeText } from '../../theme';
import type { Tone } from '../../theme';

interface ChecklistProps {
  items: readonly string[];
  icon: IconName;
  tone: Tone;
}

export function Checklist({ items, icon, tone }: ChecklistProps): ReactElement {
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.list}>
      {items.map((item) => (
        <View key={item} style={styles.row}>
          <View style={isLargeText ? styles.largeTextIcon : styles.icon}>
            <Icon name={icon} size={20} tone={tone} />
          </View>
          <Text style={styles.text}>{item}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: 10 },
  row: { flexDirection: 'row', gap: spacing.md },
  // Both offsets centre the icon on the first line.
  icon: { paddingTop: 1 },
  largeTextIcon: { paddingTop: 10 },
  text: { flex: 1 },
});
