import type { Context } from '../context';
import { sweepExpiredRows } from '../db/expiry';
import type { AllHandlers } from '../http/handler';
import { authHandlers } from './auth/routes';
import { guideHandlers } from './guides/routes';
import { healthHandlers } from './health/routes';
import { integrationHandlers } from './integration/routes';
import { jobHandlers } from './jobs/routes';
import { watchDeletions } from './members/erasure';
import { memberHandlers } from './members/routes';
import { moveInHandlers } from './moveIns/routes';
import { watchMoveIns } from './moveIns/send';
import { organizationHandlers } from './organizations/routes';
import { watchPairings } from './pairings/follow';
import { watchRemovals } from './pairings/removal';
import { pairingHandlers } from './pairings/routes';
import { cleanOlderPhotos } from './photos/older';
import { photoHandlers } from './photos/routes';
import { sweepRemovedPhotos } from './photos/sweep';
import { sweepDeletedPhotos } from './photos/sweepDeleted';
import { projectHandlers } from './projects/routes';
import { propertyHandlers } from './properties/routes';
import { qaHandlers } from './qa/routes';
import { syncHandlers } from './sync/routes';
import { taskHandlers } from './tasks/routes';
import { templateHandlers } from './templates/routes';
import { wayForwardHandlers } from './waysForward/routes';

/** Does not compile while a route in `ROUTES` has no handler. */
export const HANDLERS: AllHandlers = {
  ...healthHandlers,
  ...authHandlers,
  ...memberHandlers,
  ...organizationHandlers,
  ...propertyHandlers,
  ...projectHandlers,
  ...templateHandlers,
  ...jobHandlers,
  ...taskHandlers,
  ...photoHandlers,
  ...integrationHandlers,
  ...pairingHandlers,
  ...guideHandlers,
  ...moveInHandlers,
  ...qaHandlers,
  ...wayForwardHandlers,
  ...syncHandlers,
};

export function schedulePeriodicWork(context: Context): void {
  sweepExpiredRows(context);
  sweepRemovedPhotos(context);
  sweepDeletedPhotos(context);
  cleanOlderPhotos(context);
  watchDeletions(context);
  watchPairings(context);
  watchRemovals(context);
  watchMoveIns(context);
}
