import { memo } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, useTheme } from '../../theme';
import type { Tone } from '../../theme';
import { Icon } from './Icon';
import type { IconName } from './Icon';

interface ToneCircleProps {
  tone: Tone;
  size: number;
  children: ReactNode;
}

export function ToneCircle({ tone, size, children }: ToneCircleProps): ReactElement {
  const backgroundColor = useTheme().colors.tones[tone].fill;
  return (
    <View aria-hidden style={[styles.circle, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

interface IconBadgeProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export const IconBadge = memo(function IconBadge({
  icon,
  tone = 'blue',
  size = 40,
}: IconBadgeProps): ReactElement {
  return (
    <ToneCircle tone={tone} size={size}>
      <Icon name={icon} size={Math.max(16, Math.round(size / 2))} tone={tone} />
    </ToneCircle>
  );
});

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});
