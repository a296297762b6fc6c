import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts';
import type { JobTables } from './tables/jobs';
import type { PhotoTables } from './tables/photos';
import type { PlanningTables } from './tables/planning';
import type { PlatformTables } from './tables/platform';

export type Tables = AccountTables & PlanningTables & JobTables & PhotoTables & PlatformTables;

export type Db = Kysely<Tables>;
