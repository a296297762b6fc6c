import { authRoutes } from './auth';
import { editRoutes } from './edits';
import { guideRoutes } from './guides';
import { integrationRoutes } from './integration';
import { jobRoutes } from './jobs';
import { meRoutes } from './me';
import { memberRoutes } from './members';
import { moveInRoutes } from './moveIns';
import { pairingRoutes } from './pairings';
import { photoRoutes } from './photos';
import { projectRoutes } from './projects';
import { qaRoutes } from './qa';
import { syncRoutes } from './sync';
import { templateRoutes } from './templates';
import { wayForwardRoutes } from './waysForward';

/** The whole API. The app imports only its type, through `call.ts`, so that zod stays out of start-up. */
export const ROUTES = {
  ...authRoutes,
  ...meRoutes,
  ...memberRoutes,
  ...projectRoutes,
  ...templateRoutes,
  ...jobRoutes,
  ...editRoutes,
  ...photoRoutes,
  ...integrationRoutes,
  ...pairingRoutes,
  ...guideRoutes,
  ...moveInRoutes,
  ...qaRoutes,
  ...wayForwardRoutes,
  ...syncRoutes,
};
