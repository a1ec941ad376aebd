import { endpoints } from '@music-discovery/contract';
import type { Dependencies } from '../../dependencies.ts';
import type { Router } from '../../http/router.ts';
import { deleteAccount } from './delete-account.ts';

export function registerAccountDeletionRoutes(router: Router, dependencies: Dependencies): void {
  router.addRoute(endpoints.deleteAccount, ({ viewerId }) => deleteAccount(dependencies, viewerId));
}
