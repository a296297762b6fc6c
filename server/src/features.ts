import { inviteRoutes } from './features/auth/invites';
import { magicLinkRoutes } from './features/auth/magicLinks';
import { passwordRoutes } from './features/auth/newPassword';
import { authRoutes } from './features/auth/routes';
import type { Context } from './context';
import { guideRoutes } from './features/guides/routes';
import type { Api } from './http/api';
import { integrationRoutes } from './features/integration/routes';
import { jobRoutes } from './features/jobs/routes';
import { deletionRoutes } from './features/members/deletion';
import { memberRoutes } from './features/members/routes';
import { moveInRoutes } from './features/moveIns/routes';
import { pairingRoutes } from './features/pairings/routes';
import { photoRoutes } from './features/photos/routes';
import { propertyRoutes } from './features/projects/properties';
import { projectRoutes } from './features/projects/routes';
import { qaRoutes } from './features/qa/routes';
import { syncRoutes } from './features/sync/routes';
import { taskRoutes } from './features/tasks/routes';
import { templateRoutes } from './features/templates/routes';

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
