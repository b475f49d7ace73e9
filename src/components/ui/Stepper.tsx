import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { spacing } from '../../theme';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface StepperProps {
  title: string;
  /** Completes the buttons' labels: "Previous month", "Next year". */
  unit: 'day' | 'month' | 'year';
  onStep(stepCount: -1 | 1): void;
  hasPrevious?: boolean;
  hasNext?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Stepper({
  title,
  unit,
  onStep,
  hasPrevious = true,
  hasNext = true,
  style,
}: StepperProps): ReactElement {
  const stepBackward = useLatestCallback(() => onStep(-1));
  const stepForward = useLatestCallback(() => onStep(1));
  return (
    <View style={[styles.row, style]}>
      <IconButton
        icon="chevron-left"
        accessibilityLabel={`Previous ${unit}`}
        isDisabled={!hasPrevious}
        onPress={stepBackward}
      />
      <Text
        role="heading"
        aria-live="polite"
        variant="heading"
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.title}
      >
        {title}
      </Text>
      <IconButton
        icon="chevron-right"
        accessibilityLabel={`Next ${unit}`}
        isDisabled={!hasNext}
        onPress={stepForward}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.sm },
  title: { flex: 1 },
});
