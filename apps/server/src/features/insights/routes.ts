import { endpoints } from '@music-discovery/contract';
import type { Router } from '../../http/router.ts';
import { getTrackInsights, type InsightDependencies } from './insights.ts';

export function registerInsightRoutes(router: Router, dependencies: InsightDependencies): void {
  router.addRoute(endpoints.getTrackInsights, ({ viewerId, params }) =>
    getTrackInsights(dependencies, { viewerId, ...params }),
  );
}
