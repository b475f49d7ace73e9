import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, useIsLargeText } from '../../theme';
import { useInputBoxStyle } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

interface SearchFieldProps {
  accessibilityLabel: string;
  /** Large text shortens it to "Search". */
  placeholder: string;
  value: string;
  onChangeText(text: string): void;
}

export function SearchField(props: SearchFieldProps): ReactElement {
  const boxStyle = useInputBoxStyle({});
  const placeholder = useIsLargeText() ? 'Search' : props.placeholder;
  return (
    <View style={[boxStyle, styles.box]}>
      <Icon name="search" size={22} />
      <TextInput
        {...props}
        placeholder={placeholder}
        role="searchbox"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
      />
      {props.value !== '' && (
        <IconButton
          icon="close"
          tone="secondary"
          accessibilityLabel="Clear search"
          onPress={() => props.onChangeText('')}
          style={styles.clearButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { borderRadius: radii.button },
  clearButton: { marginRight: -spacing.md },
});
