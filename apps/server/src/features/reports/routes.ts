import { endpoints } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { createReport } from './create-report.ts';
import { listReports } from './list-reports.ts';
import { resolveReport } from './resolve-report.ts';

export function registerReportRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.createReport, ({ viewerId, body }) =>
    createReport(dependencies, { viewerId, ...body }),
  );
  router.addRoute(endpoints.listReports, ({ viewerId, query }) =>
    listReports(dependencies, { viewerId, ...query }),
  );
  router.addRoute(endpoints.resolveReport, ({ viewerId, params, body }) =>
    resolveReport(dependencies, { viewerId, ...params, ...body }),
  );
}
