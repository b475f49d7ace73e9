import { createContext, memo, useContext } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent, ViewStyle } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import type { ComposedGesture } from 'react-native-gesture-handler';
import Animated, { useAnimatedScrollHandler } from 'react-native-reanimated';
import type { AnimatedStyle } from 'react-native-reanimated';
import { GridLegend } from '../grid/GridLegend';
import { useOverlayStyles } from './overlayStyles';
import type { Viewport } from './viewport';

interface SurfaceProps {
  gesture: ComposedGesture;
  viewport: Viewport;
  swipeStyle: AnimatedStyle<ViewStyle>;
  pressedDayStyle: AnimatedStyle<ViewStyle>;
  isScrollEnabled: boolean;
  onLayout(event: LayoutChangeEvent): void;
}

const GridContext = createContext<ReactNode>(null);

/**
 * The scroll view around `children`, the grid, with one detector for all of its gestures. The grid
 * arrives through context, so that an edit or a month step renders no detector or animated view.
 */
export function GestureViewport({
  children,
  ...surfaceProps
}: SurfaceProps & { children: ReactNode }): ReactElement {
  return (
    <GridContext value={children}>
      <Surface {...surfaceProps} />
    </GridContext>
  );
}

const Surface = memo(function Surface({
  gesture,
  viewport,
  swipeStyle,
  pressedDayStyle,
  isScrollEnabled,
  onLayout,
}: SurfaceProps): ReactElement {
  const overlayStyles = useOverlayStyles();
  const { scrollRef, scrollOffset, contentHeight } = viewport;
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.viewport}>
        <Animated.ScrollView
          ref={scrollRef}
          scrollEnabled={isScrollEnabled}
          onScroll={handleScroll}
          onContentSizeChange={(_width, height) => contentHeight.set(height)}
        >
          <Animated.View style={swipeStyle}>
            <GridSlot />
            <Animated.View style={[overlayStyles.pressedDay, pressedDayStyle]} />
          </Animated.View>
          <GridLegend />
        </Animated.ScrollView>
      </View>
    </GestureDetector>
  );
});

function GridSlot(): ReactNode {
  return useContext(GridContext);
}

const styles = StyleSheet.create({
  viewport: { flex: 1 },
});
