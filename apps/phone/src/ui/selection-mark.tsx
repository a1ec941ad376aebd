import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';
import { color } from './tokens.ts';

const markSize = 28;

interface SelectionMarkProps {
  isSelected: boolean;
  isDisabled?: boolean;
}

/** Shows the state of the checkbox or radio button that contains it. */
export function SelectionMark({ isSelected, isDisabled = false }: SelectionMarkProps): ReactNode {
  if (!isSelected) return <Circle size={markSize} color={color.outline} strokeWidth={1.5} />;

  const fillColor = isDisabled ? color.textSecondary : color.accent;
  return <CircleCheck size={markSize} color={color.onAccent} fill={fillColor} />;
}
