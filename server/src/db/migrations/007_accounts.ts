import { runSql, type Step } from './step';

// The attempts that are dropped would have expired within 15 minutes.
export const accounts: Step = (db, engine) =>
  runSql(
    db,
    engine,
    `alter table sessions add column "recoveryUntil" TEXT;
    alter table sessions add column "setPassword" integer not null default 0;
    create index sessions_of_member on sessions ("memberId");
    drop table attempts;
    create table attempts (
      "emailKey" TEXT not null, counter TEXT not null, count integer not null, "expiresAt" TEXT not null,
      primary key ("emailKey", counter));
    create table "knownAddresses" (
      "addressKey" TEXT primary key, "memberId" TEXT not null references members (id) on delete cascade,
      "expiresAt" TEXT not null);
    create table "setupLinks" ("tokenHash" TEXT primary key)`,
  );
