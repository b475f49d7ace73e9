import { useEffect, useEffectEvent, useLayoutEffect } from 'react';
import type { ReactElement, ReactNode } from 'react';
import {
  BackHandler,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Animated, {
  FadeOut,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, motion, radii, spacing, ThemeProvider, useTheme } from '../../theme';
import { Portal } from './Portal';
import { Text } from './Text';
import { useToast } from './ToastProvider';

interface SheetProps {
  title: string;
  message?: string;
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose(): void;
  /** False for content that handles vertical drags itself, such as a wheel or a list. */
  isScrollable?: boolean;
  children: ReactNode;
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps): ReactElement {
  const { scheme } = useTheme();
  const showToast = useToast();
  // The portal mounts the panel in a later commit, so an `autoFocus` input in it keeps the keyboard.
  useLayoutEffect(() => Keyboard.dismiss(), []);
  // An earlier toast would cover the sheet's buttons.
  useLayoutEffect(() => showToast(null), [showToast]);
  return (
    <Portal>
      <ThemeProvider scheme={scheme}>
        <SheetPanel {...props} />
      </ThemeProvider>
    </Portal>
  );
}

function useAndroidBackButton(onPress: () => void): void {
  const handlePress = useEffectEvent(onPress);
  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}

function SheetPanel({
  title,
  message,
  onClose,
  isScrollable = true,
  children,
}: SheetProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const openProgress = useSharedValue(0);
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openProgress.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openProgress.get()) * windowHeight }],
  }));

  useEffect(() => openProgress.set(withSpring(1, motion.spring)), [openProgress]);
  useAndroidBackButton(onClose);

  const content = (
    <View style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        {!!message && <Text tone="secondary">{message}</Text>}
      </View>
      {children}
    </View>
  );

  return (
    <Animated.View
      accessibilityViewIsModal
      onAccessibilityEscape={onClose}
      exiting={FadeOut.duration(motion.fadeDurationMs)}
      style={StyleSheet.absoluteFill}
    >
      <Animated.View style={[StyleSheet.absoluteFill, styles.scrim, scrimStyle]} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={styles.container}
      >
        <Pressable
          role="button"
          accessibilityLabel="Close"
          onPress={() => onClose()}
          style={[styles.closeArea, { minHeight: insets.top + spacing.xxxl }]}
        />
        <Animated.View role="dialog" style={[styles.panel, slideStyle]}>
          {isScrollable ? (
            <ScrollView alwaysBounceVertical={false} keyboardShouldPersistTaps="handled">
              {content}
            </ScrollView>
          ) : (
            content
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  scrim: { backgroundColor: colors.scrim },
  container: { flex: 1 },
  closeArea: { flexGrow: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
  header: { gap: spacing.xs, marginBottom: spacing.xs },
  content: { flexShrink: 1, gap: spacing.md, paddingTop: spacing.xl, paddingHorizontal: 20 },
}));
