import { runSql, type Step } from './step';

export const sentBack: Step = (db, engine) =>
  runSql(
    db,
    engine,
    `create table "sentBack" (
      "jobId" TEXT not null references jobs (id) on delete cascade, round integer not null,
      evidence TEXT not null, primary key ("jobId", round))`,
  );
