import { memo } from 'react';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { createStyles, spacing } from '../../theme';

export const Divider = memo(function Divider({
  isInset = false,
}: {
  isInset?: boolean;
}): ReactElement {
  const styles = useStyles();
  return <View style={[styles.divider, isInset && styles.inset]} />;
});

const useStyles = createStyles(({ colors }) => ({
  divider: { height: 1, backgroundColor: colors.divider },
  inset: { marginHorizontal: spacing.lg },
}));
