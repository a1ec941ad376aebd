import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FullWindowOverlay } from 'react-native-screens';

interface SheetOverlayProps {
  /** Called for Android's Back. */
  onRequestClose: () => void;
  children: ReactNode;
}

/** Draws `children` above every screen, and confines screen readers to them. */
export function SheetOverlay({ onRequestClose, children }: SheetOverlayProps): ReactNode {
  const content = <GestureHandlerRootView>{children}</GestureHandlerRootView>;

  // On iOS a `Modal` is a view controller, and UIKit drops a second presentation (another sheet, a picker,
  // a modal screen) while the first is closing. An overlay is a plain view, so anything can follow it.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onRequestClose}>
      {content}
    </Modal>
  );
}
