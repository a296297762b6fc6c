import { runSql, type Step } from './step';

// Deleting an organization deletes all that it owns, except its users.
const ownedBy = (table: string): string => `TEXT not null references ${table} (id) on delete cascade`;

const ACCOUNTS = `
  create table organizations (
    id TEXT primary key, name TEXT not null, "timeZone" TEXT not null, "platformKey" TEXT,
    "platformDemo" integer not null default 0, founding integer unique, "createdAt" TEXT not null);
  create table users (id TEXT primary key, email TEXT not null unique, "passwordHash" TEXT not null);
  create table members (
    id TEXT primary key, "orgId" ${ownedBy('organizations')}, "userId" TEXT not null unique,
    "displayName" TEXT not null, email TEXT not null, role TEXT not null, active integer not null);
  create index members_of_organization on members ("orgId");
  create table sessions (
    id TEXT primary key, "tokenHash" TEXT not null unique, "nextTokenHash" TEXT unique,
    "memberId" ${ownedBy('members')}, "expiresAt" TEXT not null);
  create table invites (
    id TEXT primary key, "orgId" ${ownedBy('organizations')}, email TEXT not null, role TEXT not null,
    "tokenHash" TEXT not null unique, "invitedBy" TEXT not null, emailed integer not null default 0,
    "expiresAt" TEXT not null);
  create table "signInLinks" (
    "tokenHash" TEXT primary key, "memberId" ${ownedBy('members')}, "expiresAt" TEXT not null);
  create table attempts (key TEXT primary key, count integer not null, "expiresAt" TEXT not null);
  create table "deletionRequests" (
    id TEXT primary key, "userId" TEXT not null, "requestedAt" TEXT not null, state TEXT not null);
  create table "idempotencyKeys" (
    "memberId" ${ownedBy('members')}, key TEXT not null, fingerprint TEXT not null, outcome TEXT not null,
    "expiresAt" TEXT not null, primary key ("memberId", key));
  create index idempotency_keys_by_expiry on "idempotencyKeys" ("expiresAt")`;

const PLANNING = `
  create table properties (
    id TEXT primary key, "orgId" ${ownedBy('organizations')}, name TEXT not null, "addressLine" TEXT not null,
    city TEXT not null, "unitCount" integer not null, "platformPropertyId" TEXT);
  create index properties_of_organization on properties ("orgId");
  create table projects (
    id TEXT primary key, "orgId" ${ownedBy('organizations')}, "propertyId" ${ownedBy('properties')},
    name TEXT not null, deadline TEXT not null, status TEXT not null, "jobsTotal" integer not null,
    "jobsCompleted" integer not null, "createdAt" TEXT not null);
  create index projects_in_order on projects ("orgId", status, deadline, id);
  create table templates (
    id TEXT primary key, "orgId" ${ownedBy('organizations')}, name TEXT not null, "createdBy" TEXT not null,
    "updatedAt" TEXT not null);
  create index templates_of_organization on templates ("orgId");
  create table "templateTasks" (
    id TEXT primary key, "templateId" ${ownedBy('templates')}, position integer not null,
    title TEXT not null, type TEXT not null, config TEXT not null);
  create index tasks_of_template on "templateTasks" ("templateId", position);
  create table guides (
    id TEXT primary key, "orgId" ${ownedBy('organizations')}, "deviceCategory" TEXT, title TEXT not null,
    steps TEXT not null);
  create index guides_of_organization on guides ("orgId")`;

const JOBS = `
  create table jobs (
    id TEXT primary key, "orgId" ${ownedBy('organizations')}, "projectId" ${ownedBy('projects')},
    "propertyId" TEXT not null, "unitLabel" TEXT not null, "unitSortKey" TEXT not null,
    "platformUnitId" TEXT, "assigneeId" TEXT, day TEXT not null, status TEXT not null, notes TEXT not null,
    "reviewRound" integer not null, "tasksDone" integer not null, "tasksTotal" integer not null,
    "submittedAt" TEXT, "completedAt" TEXT, "updatedAt" TEXT not null, version integer not null);
  create unique index jobs_of_project on jobs ("projectId", "unitSortKey");
  create index jobs_by_unit on jobs ("orgId", "unitSortKey", id);
  create index jobs_by_day on jobs ("orgId", day desc, "unitSortKey", id);
  create index jobs_by_status on jobs ("orgId", status, day desc, "unitSortKey", id);
  create index jobs_of_property on jobs ("propertyId", day desc, "unitSortKey", id);
  create index jobs_of_assignee on jobs ("assigneeId", day desc, "unitSortKey", id);
  create index jobs_of_assignee_by_status on jobs ("assigneeId", status);
  create index jobs_awaiting_qa on jobs ("orgId", status, "submittedAt", id) where status = 'submitted';
  create table "jobTallies" (
    "orgId" ${ownedBy('organizations')}, scope TEXT not null, day TEXT not null, "propertyId" TEXT not null,
    status TEXT not null, total integer not null, primary key (scope, day, "propertyId", status));
  create index job_tallies_in_use on "jobTallies" (scope, "propertyId", day, status, total) where total > 0;
  create table tasks (
    id TEXT primary key, "jobId" ${ownedBy('jobs')}, position integer not null, title TEXT not null,
    type TEXT not null, config TEXT not null, status TEXT not null, result TEXT, "blockReason" TEXT,
    verdict TEXT, "qaComment" TEXT, "completedBy" TEXT, "completedAt" TEXT, "updatedAt" TEXT not null);
  create index tasks_of_job on tasks ("jobId", position);
  create index tasks_blocked on tasks ("updatedAt", id) where status = 'blocked'`;

const EVIDENCE = `
  create table photos (
    id TEXT primary key, "jobId" ${ownedBy('jobs')}, "taskId" TEXT not null, position integer not null,
    "takenAt" TEXT not null, "uploadState" TEXT not null, "reviewRound" integer not null, file TEXT,
    judged integer not null default 0, "removedAt" TEXT);
  create index photos_of_job on photos ("jobId", position);
  create index photos_removed on photos ("removedAt") where "removedAt" is not null;
  create table pairings (
    id TEXT primary key, "orgId" TEXT not null, "jobId" TEXT not null, "taskId" ${ownedBy('tasks')},
    attempt integer not null, serial TEXT not null, "deviceCategory" TEXT not null, state TEXT not null,
    "platformDeviceId" TEXT, "deviceName" TEXT, message TEXT, "requestedBy" TEXT not null,
    "requestedAt" TEXT not null, "deviceKey" TEXT, "hasSecret" integer not null, moved integer not null,
    awaited integer not null, "holdsDevice" integer not null, unique ("taskId", attempt));
  create index pairings_by_label on pairings ("orgId", "deviceKey");
  create index pairings_by_device on pairings ("orgId", "platformDeviceId");
  create index pairings_pending on pairings (id) where state = 'pending';
  create index pairings_of_job on pairings ("jobId", attempt);
  create table "troubleshootLogs" (
    id TEXT not null, "jobId" TEXT not null, "taskId" ${ownedBy('tasks')}, position integer not null,
    "guideId" TEXT not null, "stepsTried" TEXT not null, outcome TEXT not null, note TEXT not null,
    "createdAt" TEXT not null, primary key ("taskId", id));
  create index troubleshoot_logs_of_job on "troubleshootLogs" ("jobId", position);
  create table reviews (
    "jobId" ${ownedBy('jobs')}, round integer not null, outcome TEXT not null, "reviewerId" TEXT not null,
    "ownJob" integer not null, "decidedAt" TEXT not null, verdicts TEXT not null, evidence TEXT not null,
    primary key ("jobId", round));
  create table "moveIns" (
    id TEXT primary key, "jobId" ${ownedBy('jobs')}, attempt integer not null, "firstName" TEXT not null,
    "lastName" TEXT not null, email TEXT, phone TEXT, "moveInDate" TEXT not null, state TEXT not null,
    message TEXT, refusal TEXT, "requestedBy" TEXT not null, "requestedAt" TEXT not null,
    unique ("jobId", attempt));
  create index move_ins_pending on "moveIns" ("requestedAt") where state = 'pending'`;

// Socket.IO's PostgreSQL adapter sweeps this table, where it parks events too large for NOTIFY.
const SOCKET_ATTACHMENTS = `
  create table socket_io_attachments (
    id bigserial unique, created_at timestamptz default now(), payload bytea)`;

export const tables: Step = (db, engine) =>
  runSql(
    db,
    engine,
    ACCOUNTS,
    PLANNING,
    JOBS,
    EVIDENCE,
    ...(engine === 'postgres' ? [SOCKET_ATTACHMENTS] : []),
  );
