import type { BottomTabBarProps, BottomTabNavigationOptions } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { Icon, Text, Touchable } from '../components/ui';
import type { IconName } from '../components/ui';
import { createStyles, motion, radii, sizes, spacing, useTheme } from '../theme';

const ICON_SIZE = 24;
const FOCUSED_ICON_SCALE = 1.12;
const MAX_BADGE_COUNT = 99;

/** A frozen tab does not render for edits made while it is hidden. */
export const TAB_SCREEN_OPTIONS: BottomTabNavigationOptions = {
  headerShown: false,
  freezeOnBlur: true,
};

export function createTabOptions(
  label: string,
  icon: IconName,
  badgeCount: number = 0,
): BottomTabNavigationOptions {
  const badgeText = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : String(badgeCount);
  return {
    tabBarLabel: label,
    tabBarBadge: badgeCount > 0 ? badgeText : undefined,
    tabBarIcon: ({ color, size }) => <Icon name={icon} color={color} size={size} />,
  };
}

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      {state.routes.map((route, index) => (
        <Tab
          key={route.key}
          options={descriptors[route.key]?.options ?? {}}
          isFocused={index === state.index}
          onPress={() => {
            navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
            navigation.navigate(route.name, route.params);
          }}
        />
      ))}
    </View>
  );
}

interface TabProps {
  options: BottomTabNavigationOptions;
  isFocused: boolean;
  onPress(): void;
}

function Tab({ options, isFocused, onPress }: TabProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { tabBarIcon, tabBarBadge } = options;
  const label = String(options.tabBarLabel);
  const color = isFocused ? colors.primary : colors.secondaryText;
  const springStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withSpring(isFocused ? FOCUSED_ICON_SCALE : 1, motion.bouncySpring) }],
  }));

  return (
    <Touchable
      role="tab"
      aria-selected={isFocused}
      accessibilityLabel={tabBarBadge ? `${label}, ${tabBarBadge} new` : label}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      style={styles.tab}
    >
      <Animated.View style={springStyle}>
        {tabBarIcon?.({ focused: isFocused, color, size: ICON_SIZE })}
      </Animated.View>
      <Text
        variant={isFocused ? 'captionStrong' : 'caption'}
        tone={isFocused ? 'blue' : 'secondary'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {label}
      </Text>
      {tabBarBadge !== undefined && (
        <View style={styles.badge}>
          <Text variant="captionStrong" tone="onPrimary" align="center" allowFontScaling={false}>
            {tabBarBadge}
          </Text>
        </View>
      )}
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  bar: {
    flexDirection: 'row',
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, height: sizes.tabBar, alignItems: 'center', justifyContent: 'center', gap: 2 },
  badge: {
    position: 'absolute',
    top: 2,
    left: '55%',
    minWidth: 20,
    paddingHorizontal: spacing.xs,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: radii.pill,
    backgroundColor: colors.tones.red.text,
  },
}));
