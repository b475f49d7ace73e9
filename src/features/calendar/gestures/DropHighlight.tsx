import { useEffect } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { Text } from '../../../components/ui';
import { motion } from '../../../theme';
import { useEntryStyles } from '../grid/entryStyles';
import { getDayFrame, getEntryFrame } from '../grid/gridLayout';
import type { EntryPosition, GridLayout } from '../grid/gridLayout';
import { useOverlayStyles } from './overlayStyles';

const HIGHLIGHT_DURATION_MS = 2500;

interface DropHighlightProps {
  text: string;
  position: EntryPosition;
  layout: GridLayout;
  onExpire(): void;
}

/** Marks a moved lesson and its day from above the grid, so that no week renders for it. */
export function DropHighlight({
  text,
  position,
  layout,
  onExpire,
}: DropHighlightProps): ReactElement {
  const styles = useOverlayStyles();
  const entryStyles = useEntryStyles();

  useEffect(() => {
    const timeout = setTimeout(onExpire, HIGHLIGHT_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [onExpire]);

  return (
    <Animated.View
      aria-hidden
      exiting={FadeOut.duration(motion.fadeDurationMs)}
      style={[StyleSheet.absoluteFill, styles.overlay]}
    >
      <View style={[styles.dayOutline, getDayFrame(layout, position.dayIndex)]} />
      <Text
        allowFontScaling={false}
        style={[entryStyles.highlighted, styles.overlay, getEntryFrame(layout, position)]}
      >
        {text}
      </Text>
    </Animated.View>
  );
}
