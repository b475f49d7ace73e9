import type { ReactElement, Ref } from 'react';
import { TextInput as NativeTextInput } from 'react-native';
import type { TextInputProps as NativeTextInputProps } from 'react-native';
import { createStyles, fonts, spacing, typography, useTheme } from '../../theme';
import { MAX_FONT_SCALE } from './FontScaleLimit';

export interface TextInputProps extends NativeTextInputProps {
  accessibilityLabel: string;
  ref?: Ref<NativeTextInput>;
}

/** A themed input without a label or an outline. */
export function TextInput({ style, ...inputProps }: TextInputProps): ReactElement {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  return (
    <NativeTextInput
      placeholderTextColor={colors.secondaryText}
      cursorColor={colors.primary}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...inputProps}
      style={[styles.input, style]}
    />
  );
}

const useStyles = createStyles(({ colors }) => ({
  // A `lineHeight` would misalign single-line text on iOS.
  input: {
    flex: 1,
    alignSelf: 'stretch',
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    outlineStyle: 'solid',
    outlineWidth: 0,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
}));
