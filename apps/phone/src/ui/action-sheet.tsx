import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { BottomSheet } from './bottom-sheet.tsx';
import { MenuRow } from './menu-row.tsx';

export interface SheetAction {
  label: string;
  description?: string;
  icon?: LucideIcon;
  isDestructive?: boolean;
  /** Marks the current choice, in a sheet that picks one value. */
  isSelected?: boolean;
  onPress: () => void;
}

interface ActionSheetProps {
  isOpen: boolean;
  /** Also called before the `onPress` of the chosen action. */
  onClose: () => void;
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({ isOpen, onClose, title, actions }: ActionSheetProps): ReactNode {
  return (
    <BottomSheet isOpen={isOpen} onClose={onClose} title={title}>
      {actions.map(({ isSelected, onPress, ...rowProps }) => (
        <MenuRow
          key={rowProps.label}
          {...rowProps}
          aria-selected={isSelected}
          trailingIcon={isSelected ? Check : null}
          onPress={() => {
            onClose();
            onPress();
          }}
        />
      ))}
    </BottomSheet>
  );
}
