import { createContext, useCallback, useContext, useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, motion, radii, sizes, spacing, useTheme } from '../../theme';
import type { Action } from './action';
import { BAR_FONT_SCALE } from './FontScaleLimit';
import { Icon } from './Icon';
import { Text } from './Text';
import { ToastClearanceContext } from './toastClearance';
import { Touchable } from './Touchable';

interface Toast {
  message: string;
  action?: Action;
  isError?: boolean;
}

/** Replaces the visible toast, if any. Null only hides it. */
type ShowToast = (toast: Toast | null) => void;

const TOAST_DURATION_MS = { brief: 4000, extended: 8000 } as const;

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const [toast, setToast] = useState<Toast | null>(null);
  const [clearance, setClearance] = useState(0);
  const hideToast = useCallback(() => setToast(null), []);
  return (
    <ToastContext value={setToast}>
      <ToastClearanceContext value={setClearance}>{children}</ToastClearanceContext>
      <KeyboardAvoidingView behavior="padding" style={[StyleSheet.absoluteFill, styles.layer]}>
        {toast && <ToastView toast={toast} clearance={clearance} onHide={hideToast} />}
      </KeyboardAvoidingView>
    </ToastContext>
  );
}

export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a ToastProvider ancestor.');
  return showToast;
}

interface ToastViewProps {
  toast: Toast;
  clearance: number;
  onHide(): void;
}

function ToastView({ toast, clearance, onHide }: ToastViewProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { message, action, isError } = toast;
  // The margin clears a tab bar or a screen's footer.
  const marginBottom = useSafeAreaInsets().bottom + sizes.tabBar + spacing.xl + clearance;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(toast.message);
    const duration = TOAST_DURATION_MS[toast.action || toast.isError ? 'extended' : 'brief'];
    const timeout = setTimeout(onHide, duration);
    return () => clearTimeout(timeout);
  }, [toast, onHide]);

  return (
    <Animated.View
      entering={FadeInDown.duration(motion.fadeDurationMs)}
      exiting={FadeOut.duration(motion.fadeDurationMs)}
      style={[styles.toast, { marginBottom }]}
    >
      <Pressable accessibilityHint="Dismisses this message" onPress={onHide} style={styles.body}>
        {isError && <Icon name="error" size={20} color={colors.toast.text} />}
        <Text variant="small" maxFontSizeMultiplier={BAR_FONT_SCALE} style={styles.message}>
          {message}
        </Text>
      </Pressable>
      {action && (
        <Touchable
          accessibilityLabel={action.label}
          onPress={() => {
            onHide();
            action.onPress();
          }}
          style={styles.action}
        >
          <Text
            variant="smallStrong"
            maxFontSizeMultiplier={BAR_FONT_SCALE}
            style={styles.actionLabel}
          >
            {action.label}
          </Text>
        </Touchable>
      )}
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  layer: { justifyContent: 'flex-end', pointerEvents: 'box-none' },
  toast: {
    flexDirection: 'row',
    marginHorizontal: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.toast.fill,
    boxShadow: shadows.raised,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  message: { flex: 1, color: colors.toast.text },
  action: { justifyContent: 'center', paddingLeft: spacing.xs, paddingRight: spacing.lg },
  actionLabel: { color: colors.toast.action },
}));
