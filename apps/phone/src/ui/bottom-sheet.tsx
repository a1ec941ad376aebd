import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';
import { Keyboard, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { IconButton } from './icon-button.tsx';
import { SheetOverlay } from './sheet-overlay.tsx';
import { Text } from './text.tsx';
import { ToastOutlet } from './toast.tsx';
import { color, durationMs, radius, size, spacing, typography } from './tokens.ts';

const dismissDistance = 96;
const dismissVelocity = 800;

/** Notifies an ancestor when a sheet is visible, so that it can postpone a change that would unmount the sheet. */
export const SheetVisibilityContext = createContext<((isVisible: boolean) => void) | null>(null);

interface BottomSheetProps {
  isOpen: boolean;
  /** Called for the close button, a tap outside, a drag down and Android's Back. */
  onClose: () => void;
  title: string;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** Mounted only while the sheet is visible. */
  children?: ReactNode;
}

/** A sheet covers all screens, so close it when you navigate or open a picker or the system share sheet. */
export function BottomSheet(props: BottomSheetProps): ReactNode {
  const { isOpen, onClose } = props;
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  useEffect(() => {
    if (isOpen || !isMounted) return;
    const timeoutId = setTimeout(() => setIsMounted(false), durationMs.sheet);
    return () => clearTimeout(timeoutId);
  }, [isOpen, isMounted]);

  if (!isMounted) return null;

  return (
    <SheetOverlay onRequestClose={onClose}>
      <SheetPanel {...props} />
      {isOpen && <ToastOutlet />}
    </SheetOverlay>
  );
}

function SheetPanel({ isOpen, onClose, title, footer, children }: BottomSheetProps): ReactNode {
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const openFraction = useSharedValue(0);
  const dragDistance = useSharedValue(0);
  const onVisibilityChange = use(SheetVisibilityContext);

  useEffect(() => {
    onVisibilityChange?.(true);
    return () => onVisibilityChange?.(false);
  }, [onVisibilityChange]);

  useEffect(() => {
    Keyboard.dismiss();
    // With Reduce Motion the fraction drives a fade, which must still run.
    openFraction.set(
      withTiming(isOpen ? 1 : 0, { duration: durationMs.sheet, reduceMotion: ReduceMotion.Never }),
    );
  }, [isOpen, openFraction]);

  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: (event) => {
      dragDistance.set(Math.max(0, event.translationY));
    },
    onDeactivate: (event) => {
      if (event.translationY > dismissDistance || event.velocityY > dismissVelocity) scheduleOnRN(onClose);
      dragDistance.set(withTiming(0, { duration: durationMs.sheet }));
    },
  });

  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const openStyle = useAnimatedStyle(() =>
    isMotionReduced
      ? { opacity: openFraction.get() }
      : { transform: [{ translateY: `${(1 - openFraction.get()) * 100}%` as const }] },
  );
  const dragStyle = useAnimatedStyle(() => ({ transform: [{ translateY: dragDistance.get() }] }));

  return (
    <View
      aria-hidden={!isOpen}
      // React Native would flatten this view, and VoiceOver's escape gesture needs a native one.
      collapsable={false}
      onAccessibilityEscape={onClose}
      style={[styles.overlay, !isOpen && styles.closing]}
    >
      <Animated.View aria-hidden style={[styles.scrim, scrimStyle]}>
        <Pressable accessible={false} tabIndex={-1} onPress={() => onClose()} style={styles.overlay} />
      </Animated.View>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={[styles.keyboardArea, { paddingTop: insets.top + spacing.section }]}
      >
        <Animated.View style={[styles.shrinkable, openStyle]}>
          <Animated.View style={[styles.panel, { paddingBottom: insets.bottom + spacing.sm }, dragStyle]}>
            <GestureDetector gesture={dragGesture}>
              <View collapsable={false}>
                <View style={styles.dragHandle} />
                <View style={styles.header}>
                  <Text role="heading" variant="title" numberOfLines={3} style={styles.title}>
                    {title}
                  </Text>
                  <IconButton icon={X} accessibilityLabel="Close" onPress={() => onClose()} />
                </View>
              </View>
            </GestureDetector>
            <ScrollView
              alwaysBounceVertical={false}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
            {footer !== undefined && <View style={styles.footer}>{footer}</View>}
          </Animated.View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { flex: 1 },
  closing: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, backgroundColor: color.scrim },
  keyboardArea: { flex: 1, justifyContent: 'flex-end' },
  shrinkable: { flexShrink: 1 },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: color.surface,
  },
  dragHandle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: spacing.sm,
    borderRadius: radius.full,
    backgroundColor: color.outline,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.md,
  },
  // Centres the first line beside the close button.
  title: { flex: 1, marginTop: (size.touchTarget - typography.title.lineHeight) / 2 },
  content: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
