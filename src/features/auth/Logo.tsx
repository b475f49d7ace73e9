import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path, Rect } from 'react-native-svg';
import { LOGO_COLORS, useTheme } from '../../theme';

/** A note on a ledger line below a staff, as in assets/source/logo.svg. */
export function Logo({ size }: { size: number }): ReactElement {
  const { shadows } = useTheme();
  return (
    <View aria-hidden style={{ borderRadius: size / 4, boxShadow: shadows.raised }}>
      <Svg width={size} height={size} viewBox="0 0 1024 1024">
        <Rect width={1024} height={1024} rx={256} fill={LOGO_COLORS.tile} />
        <G stroke={LOGO_COLORS.mark} strokeLinecap="round">
          <Path d="M212 318H812M212 456H812M212 594H812" strokeWidth={36} strokeOpacity={0.55} />
          <Path d="M272 732H688M574 212V706" strokeWidth={42} />
        </G>
        <Ellipse
          cx={480}
          cy={732}
          rx={119}
          ry={86}
          fill={LOGO_COLORS.mark}
          transform="rotate(-22 480 732)"
        />
      </Svg>
    </View>
  );
}
