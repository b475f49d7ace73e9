import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme';
import { Chip } from './Chip';

interface SuggestionChipsProps {
  suggestions: readonly string[];
  selectedSuggestion?: string;
  onSelect(suggestion: string): void;
}

export function SuggestionChips({
  suggestions,
  selectedSuggestion,
  onSelect,
}: SuggestionChipsProps): ReactElement | null {
  if (suggestions.length === 0) return null;
  return (
    <View style={styles.chips}>
      {suggestions.map((suggestion) => (
        <Chip
          key={suggestion}
          label={suggestion}
          isSelected={suggestion === selectedSuggestion}
          onPress={() => onSelect(suggestion)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    marginVertical: -spacing.xs,
  },
});
