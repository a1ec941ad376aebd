import type { ApiClient, Track } from '@music-discovery/contract';
import type { Dependencies } from '@music-discovery/server/src/dependencies.ts';
import type { DemoTrackSlug, DemoUserName } from './catalogue.ts';
import type { DemoClock } from './demo-clock.ts';

/** A signed-in API client. */
export interface DemoUser extends ApiClient {
  id: string;
}

/** What each step after the catalogue builds on. */
export interface DemoContext {
  clock: DemoClock;
  dependencies: Dependencies;
  users: Record<DemoUserName, DemoUser>;
  tracks: Record<DemoTrackSlug, Track>;
}
