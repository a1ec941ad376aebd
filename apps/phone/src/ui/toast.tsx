import {
  createContext,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { css } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Pressable } from './pressable.tsx';
import { Text } from './text.tsx';
import { color, durationMs, radius, size, spacing } from './tokens.ts';

const messageTimeoutMs = 4000;
const actionTimeoutMs = 8000;
const screenHeaderHeight = 60;

interface Toast {
  message: string;
  action?: { label: string; onPress: () => void };
}

type ShowToast = (toast: Toast) => void;

interface OutletState {
  card: ReactNode;
  activeOutletId: string | undefined;
  setOutletIds: Dispatch<SetStateAction<string[]>>;
}

const ShowToastContext = createContext<ShowToast | null>(null);
const OutletContext = createContext<OutletState | null>(null);

/** Returns a stable function. A new toast replaces the visible one. */
export function useShowToast(): ShowToast {
  const showToast = use(ShowToastContext);
  if (!showToast) throw new Error('useShowToast must be called inside ToastProvider');
  return showToast;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [toast, setToast] = useState<Toast | null>(null);
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const activeOutletId = outletIds.at(-1);
  const card = toast && <ToastCard {...toast} onDismiss={() => setToast(null)} />;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeoutId = setTimeout(() => setToast(null), toast.action ? actionTimeoutMs : messageTimeoutMs);
    return () => clearTimeout(timeoutId);
  }, [toast]);

  return (
    <ShowToastContext value={setToast}>
      <OutletContext value={{ card, activeOutletId, setOutletIds }}>{children}</OutletContext>
      {activeOutletId === undefined && card}
    </ShowToastContext>
  );
}

/** The outlet that mounted last draws the toast. A sheet needs one, because it is drawn above the root view. */
export function ToastOutlet(): ReactNode {
  const outletState = use(OutletContext);
  if (!outletState) throw new Error('ToastOutlet must be rendered inside ToastProvider');
  const { card, activeOutletId, setOutletIds } = outletState;
  const outletId = useId();

  useEffect(() => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, [outletId, setOutletIds]);

  return outletId === activeOutletId && card;
}

/** Placed below the header, where it covers neither the keyboard nor a screen's main action. */
function ToastCard({ message, action, onDismiss }: Toast & { onDismiss: () => void }): ReactNode {
  const insets = useSafeAreaInsets();

  return (
    <View
      style={[styles.position, { top: insets.top + screenHeaderHeight }, !action && styles.nonInteractive]}
    >
      <Animated.View style={[styles.card, animations.fadeIn]}>
        <Text role="alert" variant="label" color="onAccent" style={styles.message}>
          {message}
        </Text>
        {action && (
          <Pressable
            accessibilityLabel={action.label}
            onPress={() => {
              onDismiss();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label">{action.label}</Text>
          </Pressable>
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  position: { position: 'absolute', left: spacing.gutter, right: spacing.gutter },
  nonInteractive: { pointerEvents: 'none' },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: size.buttonLarge,
    padding: spacing.sm,
    borderRadius: radius.card,
    backgroundColor: color.surfaceInverse,
    boxShadow: `0 8px 24px ${color.scrim}`,
  },
  message: { flex: 1, paddingHorizontal: spacing.sm, paddingVertical: spacing.xs },
  action: {
    justifyContent: 'center',
    maxWidth: '50%',
    minHeight: size.touchTarget,
    paddingHorizontal: spacing.gutter,
    borderRadius: radius.full,
    backgroundColor: color.background,
  },
});

const animations = css.create({
  fadeIn: { animationName: { from: { opacity: 0 } }, animationDuration: durationMs.shift },
});
