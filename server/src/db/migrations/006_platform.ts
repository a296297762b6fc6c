import { runSql, type Step } from './step';

const KEPT = `id, "orgId", "jobId", "taskId", attempt, serial, "deviceCategory", state, "platformDeviceId",
  "deviceName", message, "requestedBy", "requestedAt", "deviceKey", "hasSecret", moved, awaited`;

const propertyOf = (table: string): string => `(select "platformPropertyId" from properties
  where id = (select "propertyId" from jobs where jobs.id = ${table}."jobId"))`;
const unitOf = (table: string): string =>
  `(select "platformUnitId" from jobs where jobs.id = ${table}."jobId")`;

// Pairings now belong to the job and not to the task. SQLite changes a foreign key only by copying the table.
const PAIRINGS = `
  create table "jobPairings" (
    id TEXT primary key, "orgId" TEXT not null, "jobId" TEXT not null references jobs (id) on delete cascade,
    "taskId" TEXT not null, attempt integer not null, serial TEXT not null, "deviceCategory" TEXT not null,
    state TEXT not null, "platformDeviceId" TEXT, "deviceName" TEXT, message TEXT, "requestedBy" TEXT not null,
    "requestedAt" TEXT not null, "deviceKey" TEXT, "hasSecret" integer not null, moved integer not null,
    awaited integer not null, cause TEXT, "platformPropertyId" TEXT, "platformUnitId" TEXT, "unitLabel" TEXT,
    unique ("taskId", attempt));
  insert into "jobPairings" (${KEPT}, cause, "platformPropertyId", "platformUnitId")
    select ${KEPT}, case when message = 'The device was moved to another task' then 'moved_away' end,
      ${propertyOf('pairings')}, ${unitOf('pairings')}
    from pairings`;

// A replaced device stayed on the platform, so it becomes a stray.
const DEVICES = `
  create table devices (
    id TEXT primary key, "orgId" TEXT not null, "jobId" TEXT not null references jobs (id) on delete cascade,
    "taskId" TEXT not null, "platformPropertyId" TEXT, "platformUnitId" TEXT, "platformDeviceId" TEXT not null,
    "deviceKey" TEXT, "deviceName" TEXT not null, state TEXT not null, reason TEXT not null, since TEXT not null,
    "pairedAt" TEXT not null, message TEXT, "removalKey" TEXT, "removedBy" TEXT);
  insert into devices
    select id, "orgId", "jobId", "taskId", ${propertyOf('pairings')}, ${unitOf('pairings')}, "platformDeviceId",
      "deviceKey", coalesce("deviceName", serial), case "holdsDevice" when 1 then 'serving' else 'stray' end,
      case "holdsDevice" when 1 then '' else 'Another device took its place.' end, "requestedAt", "requestedAt",
      null, null, null
    from pairings
    where state = 'paired' and "platformDeviceId" is not null and not exists (
      select 1 from pairings later
      where later."orgId" = pairings."orgId" and later."platformDeviceId" = pairings."platformDeviceId"
        and later.state = 'paired'
        and (later."holdsDevice", later."requestedAt") > (pairings."holdsDevice", pairings."requestedAt"));
  create index devices_of_job on devices ("jobId");
  create index devices_by_id on devices ("orgId", "platformDeviceId");
  create index devices_by_label on devices ("orgId", "deviceKey");
  create index devices_by_state on devices (state, "orgId")`;

const SWAP = `
  drop table pairings;
  alter table "jobPairings" rename to pairings;
  create index pairings_awaited on pairings ("orgId") where awaited = 1;
  create index pairings_of_job on pairings ("jobId", attempt)`;

// Nobody knows whether the move-ins that are stored already reached the platform.
const MOVE_INS = `
  alter table "moveIns" add column "platformPropertyId" TEXT;
  alter table "moveIns" add column "platformUnitId" TEXT;
  alter table "moveIns" add column "timeZone" TEXT;
  alter table "moveIns" add column sends integer not null default 0;
  alter table "moveIns" add column change TEXT;
  alter table "moveIns" add column "changedBy" TEXT;
  alter table "moveIns" add column "changedAt" TEXT;
  alter table "moveIns" add column correction TEXT;
  alter table "moveIns" add column revision integer not null default 0;
  alter table "moveIns" add column withdrawn integer not null default 0;
  update "moveIns" set "platformPropertyId" = ${propertyOf('"moveIns"')}, "platformUnitId" = ${unitOf('"moveIns"')};
  update "moveIns" set sends = 1 where "platformUnitId" is not null;
  drop index move_ins_pending;
  create index move_ins_waiting on "moveIns" ("jobId") where state = 'pending' or change is not null`;

const LINK = `alter table organizations add column "platformKeyRefused" integer not null default 0`;

export const platform: Step = (db, engine) => runSql(db, engine, PAIRINGS, DEVICES, SWAP, MOVE_INS, LINK);
