import type { Database } from '../../database/database.ts';
import { calculateSignals, type Signals } from './ranking/signals.ts';
import { loadViewerActivity } from './viewer-activity.ts';

/** The state shared by the stages of one feed request. */
export interface FeedContext {
  viewerId: string;
  now: Date;
  excludedTrackIds: string[];
  /** Null until the first model is built. */
  modelId: number | null;
  signals: Signals;
}

export async function loadFeedContext(
  database: Database,
  request: Pick<FeedContext, 'viewerId' | 'now' | 'excludedTrackIds'>,
): Promise<FeedContext> {
  const activity = await loadViewerActivity(database, request.viewerId);
  return { ...request, modelId: activity.modelId, signals: calculateSignals(activity) };
}
