import { useActionSheet } from '@expo/react-native-action-sheet';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { fonts, radii, spacing, typography, useTheme } from '../../theme';
import type { Action } from './action';
import { BAR_FONT_SCALE } from './FontScaleLimit';
import { Icon } from './Icon';

export interface MenuItem extends Required<Action> {
  isDestructive?: boolean;
}

/** Shows `items` followed by Cancel. */
type ShowActionMenu = (menu: { title?: string; items: readonly MenuItem[] }) => void;

export function useActionMenu(): ShowActionMenu {
  const { showActionSheetWithOptions } = useActionSheet();
  const { colors, scheme } = useTheme();
  const bottomInset = useSafeAreaInsets().bottom;
  // Android's rows have a fixed height and take no `maxFontSizeMultiplier`.
  const fontSize =
    typography.body.fontSize * Math.min(1, BAR_FONT_SCALE / useWindowDimensions().fontScale);

  return ({ title, items }) => {
    const icons = items.map(({ label, icon, isDestructive }) => (
      <Icon key={label} name={icon} tone={isDestructive ? 'red' : 'secondary'} />
    ));
    showActionSheetWithOptions(
      {
        title,
        options: [...items.map((item) => item.label), 'Cancel'],
        icons: [...icons, <Icon key="Cancel" name="close" />],
        cancelButtonIndex: items.length,
        destructiveButtonIndex: items.flatMap((item, index) => (item.isDestructive ? [index] : [])),
        userInterfaceStyle: scheme,
        destructiveColor: colors.tones.red.text,
        textStyle: { fontFamily: fonts.regular, fontSize, color: colors.text },
        titleTextStyle: { ...typography.smallStrong, color: colors.secondaryText },
        containerStyle: {
          paddingTop: spacing.sm,
          paddingBottom: bottomInset + spacing.sm,
          borderTopLeftRadius: radii.sheet,
          borderTopRightRadius: radii.sheet,
          backgroundColor: colors.card,
        },
      },
      (index) => {
        if (index !== undefined) items[index]?.onPress();
      },
    );
  };
}
