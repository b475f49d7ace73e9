import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../../components/ui';
import { spacing } from '../../../theme';
import { LESSON_APPEARANCES } from '../../lessons/lessonAppearance';
import { ENTRY_KINDS, useEntryStyles } from './entryStyles';

export const GridLegend = memo(function GridLegend(): ReactElement {
  const entryStyles = useEntryStyles();
  return (
    <View aria-hidden style={styles.legend}>
      <View style={styles.samples}>
        {ENTRY_KINDS.map((kind) => (
          <Text key={kind} allowFontScaling={false} style={[entryStyles[kind], styles.sample]}>
            {LESSON_APPEARANCES[kind].label}
          </Text>
        ))}
      </View>
      <Text variant="caption" tone="secondary" align="center">
        Hold a lesson, then drag it to another day.
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  // The height lets the last week scroll clear of a toast.
  legend: { justifyContent: 'center', gap: spacing.sm, minHeight: 104, padding: spacing.lg },
  samples: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: 6 },
  sample: { paddingLeft: 6, paddingRight: 6, letterSpacing: 0 },
});
