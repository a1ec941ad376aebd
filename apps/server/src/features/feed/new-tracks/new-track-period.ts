import { subHours } from 'date-fns/subHours';
import { sql, type RawBuilder } from 'kysely';

/** A track is new until it reaches either of these. */
export const newTrackPeriodHours = 72;
const newTrackPlayLimit = 50;

export function isNewTrack(now: Date): RawBuilder<boolean> {
  const periodStart = subHours(now, newTrackPeriodHours);
  return sql<boolean>`(tracks.published_at > ${periodStart} AND tracks.play_count < ${newTrackPlayLimit})`;
}
