import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationMs, spacing } from '../../ui/tokens.ts';

/** A swipe changes the page if its distance, projected at its velocity, exceeds this fraction of the height. */
const minSwipeFraction = 0.25;
const projectionSeconds = 0.25;
const snapConfig = { duration: durationMs.sheet, easing: Easing.out(Easing.cubic) };

interface VerticalPagerProps {
  index: number;
  pageCount: number;
  getPageKey: (pageIndex: number) => string;
  renderPage: (pageIndex: number) => ReactNode;
  /** Called when the gesture ends, before the page has snapped. */
  onIndexChange: (index: number) => void;
}

/** Mounts the current page and its two neighbours, however many pages there are. */
export function VerticalPager({
  index,
  pageCount,
  getPageKey,
  renderPage,
  onIndexChange,
}: VerticalPagerProps): ReactNode {
  const pageHeight = useSharedValue(1);
  /** The scroll position, in pages. */
  const position = useSharedValue(index);
  /** `index` can advance automatically during a swipe, which must not advance it a second time. */
  const swipeStartIndex = useSharedValue(index);
  const minIndex = Math.max(0, index - 1);
  const maxIndex = Math.min(pageCount - 1, index + 1);

  useEffect(() => {
    // The index moves by many pages while the phone is locked, and those pages are not mounted.
    const isAdjacent = Math.abs(position.get() - index) <= 1;
    position.set(isAdjacent ? withTiming(index, snapConfig) : index);
  }, [index, position]);

  const panGesture = usePanGesture({
    testID: 'vertical-pager',
    activeOffsetY: [-spacing.md, spacing.md],
    onActivate: () => {
      swipeStartIndex.set(index);
    },
    onUpdate: (event) => {
      position.set(clamp(position.get() - event.changeY / pageHeight.get(), minIndex, maxIndex));
    },
    onDeactivate: (event) => {
      const swipedPages = -(event.translationY + event.velocityY * projectionSeconds) / pageHeight.get();
      const step = !event.canceled && Math.abs(swipedPages) > minSwipeFraction ? Math.sign(swipedPages) : 0;
      const targetIndex = step === 0 ? index : clamp(swipeStartIndex.get() + step, minIndex, maxIndex);
      position.set(withTiming(targetIndex, snapConfig));
      if (targetIndex !== index) scheduleOnRN(onIndexChange, targetIndex);
    },
  });

  const pageIndexes = Array.from({ length: maxIndex - minIndex + 1 }, (_, offset) => minIndex + offset);

  return (
    <GestureDetector gesture={panGesture}>
      <View
        collapsable={false}
        style={styles.pager}
        onLayout={(event) => pageHeight.set(event.nativeEvent.layout.height)}
      >
        {pageIndexes.map((pageIndex) => (
          <Page
            key={getPageKey(pageIndex)}
            pageIndex={pageIndex}
            position={position}
            isCurrent={pageIndex === index}
          >
            {renderPage(pageIndex)}
          </Page>
        ))}
      </View>
    </GestureDetector>
  );
}

interface PageProps {
  pageIndex: number;
  position: SharedValue<number>;
  isCurrent: boolean;
  children: ReactNode;
}

function Page({ pageIndex, position, isCurrent, children }: PageProps): ReactNode {
  const pageStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: `${(pageIndex - position.get()) * 100}%` as const }],
  }));

  return (
    <Animated.View aria-hidden={!isCurrent} style={[StyleSheet.absoluteFill, pageStyle]}>
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  pager: { flex: 1, overflow: 'hidden' },
});
