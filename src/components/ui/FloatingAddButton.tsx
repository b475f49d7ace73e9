import type { ReactElement } from 'react';
import { createStyles, radii, sizes, spacing } from '../../theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { useBottomInset } from './useBottomInset';

interface FloatingAddButtonProps {
  accessibilityLabel: string;
  onPress(): void;
}

export function FloatingAddButton(props: FloatingAddButtonProps): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  return (
    <Touchable {...props} style={[styles.button, { bottom: bottomInset + spacing.lg }]}>
      <Icon name="add" size={28} tone="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: sizes.floatingButton,
    height: sizes.floatingButton,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: shadows.raised,
  },
}));
