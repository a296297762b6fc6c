import { inviteRoutes } from './auth/invites';
import { magicLinkRoutes } from './auth/magicLinks';
import { passwordRoutes } from './auth/newPassword';
import { authRoutes } from './auth/routes';
import type { Context } from './context';
import { guideRoutes } from './guides/routes';
import type { Api } from './http/api';
import { integrationRoutes } from './integration/routes';
import { jobRoutes } from './jobs/routes';
import { deletionRoutes } from './members/deletion';
import { memberRoutes } from './members/routes';
import { moveInRoutes } from './moveIns/routes';
import { pairingRoutes } from './pairings/routes';
import { photoRoutes } from './photos/routes';
import { propertyRoutes } from './projects/properties';
import { projectRoutes } from './projects/routes';
import { qaRoutes } from './qa/routes';
import { syncRoutes } from './sync/routes';
import { taskRoutes } from './tasks/routes';
import { templateRoutes } from './templates/routes';

/** Each adds its routes under /api, and any periodic work. */
export const FEATURES: ((api: Api, context: Context) => void)[] = [
  authRoutes,
  inviteRoutes,
  magicLinkRoutes,
  passwordRoutes,
  memberRoutes,
  deletionRoutes,
  propertyRoutes,
  projectRoutes,
  templateRoutes,
  jobRoutes,
  taskRoutes,
  photoRoutes,
  integrationRoutes,
  pairingRoutes,
  guideRoutes,
  moveInRoutes,
  qaRoutes,
  syncRoutes,
];
