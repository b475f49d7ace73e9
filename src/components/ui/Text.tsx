import { memo, useContext } from 'react';
import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet } from 'react-native';
import type { TextProps as NativeTextProps } from 'react-native';
import { typography, useTheme } from '../../theme';
import type { Colors, TextVariant, Tone } from '../../theme';
import { FontScaleLimit } from './FontScaleLimit';

export type TextTone = Tone | 'default' | 'secondary' | 'onPrimary';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: TextTone;
  /** Gives every digit the same width, for times and amounts. */
  isTabular?: boolean;
  align?: 'center' | 'right';
}

/** Large type grows less than body text, as in both systems' own scales, and stays the larger. */
const VARIANT_FONT_SCALE_LIMITS: Partial<Record<TextVariant, number>> = {
  display: 1.4,
  title: 1.6,
  heading: 1.75,
  subheading: 1.85,
};

export function getTextColor(colors: Colors, tone: TextTone): string {
  if (tone === 'default') return colors.text;
  if (tone === 'secondary') return colors.secondaryText;
  if (tone === 'onPrimary') return colors.onPrimary;
  return colors.tones[tone].text;
}

export const Text = memo(function Text({
  variant = 'body',
  tone = 'default',
  isTabular = false,
  align,
  style,
  ...textProps
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const fontScaleLimit = useContext(FontScaleLimit);
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        fontScaleLimit,
        VARIANT_FONT_SCALE_LIMITS[variant] ?? Infinity,
      )}
      {...textProps}
      style={[
        typography[variant],
        { color: getTextColor(colors, tone), textAlign: align },
        isTabular && styles.tabular,
        style,
      ]}
    />
  );
});

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
});
