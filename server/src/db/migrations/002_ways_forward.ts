import { runSql, type Step } from './step';

export const waysForward: Step = (db, engine) =>
  runSql(
    db,
    engine,
    `alter table jobs add column hold TEXT;
    alter table jobs add column "tasksBlocked" integer not null default 0;
    update jobs set "tasksBlocked" = (select count(*) from tasks where "jobId" = jobs.id and status = 'blocked')
      where id in (select "jobId" from tasks where status = 'blocked');
    create index jobs_on_hold on jobs ("orgId") where hold is not null;
    alter table tasks add column instructions TEXT not null default '';
    alter table tasks add column waiver TEXT;
    alter table tasks add column "redoRequest" TEXT;
    create index tasks_to_redo on tasks (id) where "redoRequest" is not null;
    alter table "templateTasks" add column instructions TEXT not null default '';
    create table history (
      "jobId" TEXT not null references jobs (id) on delete cascade, position integer not null,
      id TEXT not null, kind TEXT not null, "taskId" TEXT, title TEXT, reason TEXT not null,
      "memberId" TEXT not null, at TEXT not null, round integer not null, primary key ("jobId", position))`,
  );
