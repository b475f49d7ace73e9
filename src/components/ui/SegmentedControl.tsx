import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { StyleProp, ViewStyle } from 'react-native';
import { createStyles, radii, spacing, useIsLargeText } from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

/** With large text, more options than this are stacked. */
const MAX_LARGE_TEXT_COLUMN_COUNT = 2;

export interface Option<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  accessibilityLabel: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange(value: Value): void;
  style?: StyleProp<ViewStyle>;
}

export function SegmentedControl<Value>({
  accessibilityLabel,
  options,
  value,
  onChange,
  style,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  const isStacked = useIsLargeText() && options.length > MAX_LARGE_TEXT_COLUMN_COUNT;
  return (
    <View
      role="radiogroup"
      accessibilityLabel={accessibilityLabel}
      style={[styles.track, !isStacked && styles.row, style]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            accessibilityLabel={option.label}
            onPress={() => onChange(option.value)}
            style={[styles.target, !isStacked && styles.column]}
          >
            <View style={[styles.segment, isSelected && styles.selectedSegment]}>
              <Text
                variant="smallStrong"
                tone={isSelected ? 'onPrimary' : 'secondary'}
                align="center"
                maxFontSizeMultiplier={1.5}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  track: {
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.track,
  },
  row: { flexDirection: 'row' },
  column: { flex: 1 },
  target: { paddingVertical: spacing.xs },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.field,
  },
  selectedSegment: { backgroundColor: colors.primary },
}));
