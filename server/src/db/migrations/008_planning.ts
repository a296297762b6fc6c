import { runSql, type Step } from './step';

export const planning: Step = (db, engine) =>
  runSql(
    db,
    engine,
    `drop index projects_in_order;
    create index projects_in_order on projects ("orgId", (status = 'archived'), status, deadline, id);
    create index jobs_unfinished on jobs ("projectId", status, "assigneeId") where status <> 'completed';
    create table "deletedPhotos" (
      file TEXT primary key, "orgId" TEXT not null references organizations (id) on delete cascade,
      "deletedAt" TEXT not null)`,
  );
