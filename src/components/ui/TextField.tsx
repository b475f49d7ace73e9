import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, typography } from '../../theme';
import { Field, useInputBoxStyle } from './Field';
import type { FieldProps } from './Field';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { TextInput } from './TextInput';
import type { TextInputProps } from './TextInput';

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'accessibilityLabel'> {
  prefix?: string;
  suffix?: string;
  /** Masks the text and adds a button that reveals it. */
  isPassword?: boolean;
}

export function TextField({
  label,
  hint,
  error,
  accessibilityLabel = label,
  prefix,
  suffix,
  isPassword = false,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const boxStyle = useInputBoxStyle({ isFocused, error });

  return (
    <Field label={label} hint={hint} error={error}>
      <View style={boxStyle}>
        {!!prefix && <Text tone="secondary">{prefix}</Text>}
        <TextInput
          accessibilityLabel={accessibilityLabel}
          accessibilityHint={error ?? hint}
          secureTextEntry={isPassword && !isRevealed}
          {...(isPassword && { autoCapitalize: 'none', autoCorrect: false })}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[inputProps.multiline && styles.multiline, style]}
        />
        {!!suffix && <Text tone="secondary">{suffix}</Text>}
        {isPassword && (
          <IconButton
            icon={isRevealed ? 'visibility-off' : 'visibility'}
            tone="secondary"
            accessibilityLabel={isRevealed ? 'Hide password' : 'Show password'}
            onPress={() => setIsRevealed(!isRevealed)}
            style={styles.revealButton}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 112,
    maxHeight: 240,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  revealButton: { marginRight: -spacing.md },
});
