import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { useTheme } from '../../theme';
import { getTextColor } from './Text';
import type { TextTone } from './Text';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** A theme colour that overrides `tone`. */
  color?: string;
}

/** Hidden from screen readers: the surrounding control carries the label. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  tone = 'secondary',
  color,
}: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialIcons
      aria-hidden
      name={name}
      size={size}
      color={color ?? getTextColor(colors, tone)}
    />
  );
});
