import type { TrackTotals } from '@music-discovery/contract';
import { pluralizeNoun } from '../../ui/format.ts';

export function listTrackStats({
  playCount,
  likeCount,
  top8Count,
}: TrackTotals): { count: number; label: string }[] {
  return [
    { count: playCount, label: pluralizeNoun(playCount, 'play') },
    { count: likeCount, label: pluralizeNoun(likeCount, 'like') },
    { count: top8Count, label: pluralizeNoun(top8Count, 'Top 8') },
  ];
}
