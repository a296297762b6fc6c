import { type Generated, type Kysely, type Selectable, sql } from 'kysely';
import { migrated } from '../db/migrate';
import { openEmbedded } from '../db/sqlite';
import type { PlatformUnit } from '../platform/platform';

interface Tables {
  /** A unit has no name if the server got its ids from a platform before this one. */
  units: { id: string; propertyId: string; name: string | null };
  devices: {
    /** A hub's serial, a DSK without its PIN, or a made-up id for a device that gave no DSK. */
    id: string;
    unitId: string;
    /** For a hub, its own id. */
    hubId: string;
    /** Only a hub has one: the id of its Z-Wave network. */
    homeId: number | null;
    name: string;
    /** 0 until a pairing has found it in order. */
    paired: number;
    takesCodes: number;
  };
  requests: {
    id: Generated<number>;
    /** A cleanup drops the dead node that a reset device leaves behind. */
    kind: 'pairing' | 'removal' | 'cleanup';
    key: string;
    unitId: string;
    hubId: string;
    deviceId: string;
    category: Generated<string>;
    /** The security class that the device's QR code asks for. */
    security: number | null;
    startedAt: number;
    /** What the hub was told to do. It is stored first, so that a kill leaves nothing armed unknown. */
    armed: 'smart-start' | 'inclusion' | 'exclusion' | null;
    /** JSON: the hub's node ids at that moment. */
    knownNodes: Generated<string>;
    /** The node that joined. */
    nodeId: number | null;
    /** The unit that it came from. */
    movedFrom: string | null;
    /** Why it should end early. */
    stop: 'cancelled' | 'replaced' | null;
    /** JSON: the protocol's answer. */
    answer: string;
    open: Generated<number>;
  };
  moveIns: {
    id: Generated<number>;
    key: string;
    revision: Generated<number>;
    /** Why the highest revision was refused. */
    refusal: string | null;
    state: 'refused' | 'waiting' | 'current' | 'replaced' | 'withdrawn';
    unitId: Generated<string>;
    /** Kept only until the code is emailed. */
    email: string | null;
    moveInDate: Generated<string>;
    timeZone: Generated<string>;
    /** With the secret, this gives the door code. */
    seed: Generated<string>;
  };
  /** Each code that may be in a lock. A row is stored before the write, and goes once the slot is seen without it. */
  codes: { deviceId: string; slot: number; seed: string; confirmed: number };
}

export type Store = Kysely<Tables>;
type Row<Name extends keyof Tables> = Selectable<Tables[Name]>;
export type Device = Row<'devices'>;
export type Request = Row<'requests'>;
export type MoveIn = Row<'moveIns'>;

const TABLES = `
  create table units (id text primary key, "propertyId" text not null, name text);
  create table devices (
    id text primary key, "unitId" text not null, "hubId" text not null, "homeId" integer, name text not null,
    paired integer not null, "takesCodes" integer not null);
  create index devices_of_unit on devices ("unitId");
  create table requests (
    id integer primary key, kind text not null, key text not null, "unitId" text not null,
    "hubId" text not null, "deviceId" text not null, category text not null default '', security integer,
    "startedAt" integer not null, armed text, "knownNodes" text not null default '[]', "nodeId" integer,
    "movedFrom" text, stop text, answer text not null, open integer not null default 1, unique (kind, key));
  create index open_requests on requests (open, "hubId");
  create table "moveIns" (
    id integer primary key, key text not null unique, revision integer not null default 0, refusal text,
    state text not null, "unitId" text not null default '', email text, "moveInDate" text not null default '',
    "timeZone" text not null default '', seed text not null default '');
  create index move_ins_of_unit on "moveIns" ("unitId");
  create table codes (
    "deviceId" text not null, slot integer not null, seed text not null, confirmed integer not null,
    primary key ("deviceId", slot))`;

export async function openStore(dataDir: string): Promise<Store> {
  async function up(tx: Store): Promise<void> {
    for (const statement of TABLES.split(';')) await sql.raw(statement).execute(tx);
  }
  return migrated(openEmbedded<Tables>(dataDir, 'bridge'), { '001_tables': { up } });
}

// Nearly every query here picks rows by equal columns. Kysely cannot type that over any table, so these do.
const untyped = (db: Store): Kysely<Record<string, object>> => db as never;

/** In the order in which they were added. */
export function findAll<Name extends keyof Tables>(
  db: Store,
  table: Name,
  where: Partial<Row<Name>>,
): Promise<Row<Name>[]> {
  const query = untyped(db)
    .selectFrom<string>(table)
    .selectAll()
    .where((eb) => eb.and(where as object));
  return query.orderBy(sql`rowid`).execute() as Promise<Row<Name>[]>;
}

export async function find<Name extends keyof Tables>(
  db: Store,
  table: Name,
  where: Partial<Row<Name>>,
): Promise<Row<Name> | undefined> {
  return (await findAll(db, table, where))[0];
}

/** Gives the changed rows. */
export function change<Name extends keyof Tables>(
  db: Store,
  table: Name,
  where: Partial<Row<Name>>,
  values: Partial<Row<Name>>,
): Promise<Row<Name>[]> {
  const query = untyped(db)
    .updateTable<string>(table)
    .set(values as object)
    .where((eb) => eb.and(where as object));
  return query.returningAll().execute() as Promise<Row<Name>[]>;
}

export async function drop<Name extends keyof Tables>(
  db: Store,
  table: Name,
  where: Partial<Row<Name>>,
): Promise<void> {
  await untyped(db)
    .deleteFrom<string>(table)
    .where((eb) => eb.and(where as object))
    .execute();
}

export function placeOf(db: Store, unitId: string): Promise<PlatformUnit> {
  return db
    .selectFrom('units')
    .select(['propertyId', 'id as unitId'])
    .where('id', '=', unitId)
    .executeTakeFirstOrThrow();
}
