import { runSql, type Step } from './step';

export const photos: Step = (db, engine) =>
  runSql(
    db,
    engine,
    `alter table photos add column source TEXT;
    alter table photos add column "addedAt" TEXT;
    alter table photos add column digest TEXT;
    create index photos_by_digest on photos (digest, id)`,
  );
