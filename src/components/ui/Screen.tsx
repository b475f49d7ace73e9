import { createContext, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import type { ViewStyle } from 'react-native';
import { createStyles, sizes, spacing } from '../../theme';
import { BAR_FONT_SCALE, FontScaleLimit } from './FontScaleLimit';
import { useBottomInset } from './useBottomInset';
import { useScrollToFocusedInput } from './useScrollToFocusedInput';

export interface ScreenProps {
  /** False lets `children` fill the screen without padding, for a list that scrolls itself. */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  floatingButton?: ReactNode;
  /** Lies behind the header and the content. */
  backdrop?: ReactNode;
  children?: ReactNode;
}

const BottomClearanceContext = createContext(0);

/** Returns the `contentContainerStyle` that keeps a screen's scrolling content unobstructed. */
export function useContentPadding(): ViewStyle {
  return {
    flexGrow: 1,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg + useContext(BottomClearanceContext),
  };
}

/** The base of every layout. `header` applies the top safe-area inset. */
export function Screen({
  header,
  isScrollable = true,
  footer,
  floatingButton,
  backdrop,
  children,
}: ScreenProps & { header: ReactNode }): ReactElement {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const bottomClearance =
    (footer ? 0 : bottomInset) + (floatingButton ? sizes.floatingButton + spacing.lg : 0);

  // Edge-to-edge Android does not resize the window, so both platforms pad for the keyboard.
  // The keyboard covers the bottom inset, which the footer already includes.
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={footer ? -bottomInset : 0}
      style={styles.screen}
    >
      {backdrop}
      <FontScaleLimit value={BAR_FONT_SCALE}>{header}</FontScaleLimit>
      <View style={styles.body}>
        <BottomClearanceContext value={bottomClearance}>
          {isScrollable ? <ScrollingContent>{children}</ScrollingContent> : children}
        </BottomClearanceContext>
        {floatingButton}
      </View>
      {!!footer && (
        <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>
          <FontScaleLimit value={BAR_FONT_SCALE}>{footer}</FontScaleLimit>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

function ScrollingContent({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const contentPadding = useContentPadding();
  const scrollBindings = useScrollToFocusedInput();
  return (
    <ScrollView
      {...scrollBindings}
      scrollEventThrottle={50}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[contentPadding, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: { gap: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
