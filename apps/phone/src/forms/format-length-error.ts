import { countCodePoints } from '@music-discovery/contract';
import { formatCount, pluralizeNoun } from '../ui/format.ts';

/** Undefined if `text` fits in `maxLength` code points. */
export function formatLengthError(text: string, maxLength: number): string | undefined {
  const excessLength = countCodePoints(text.trim()) - maxLength;
  if (excessLength <= 0) return undefined;
  return `Too long by ${formatCount(excessLength)} ${pluralizeNoun(excessLength, 'character')}.`;
}
