import { runSql, type Step } from './step';

/** Only PostgreSQL has this table, and no event was ever large enough to be parked in it. */
export const socketEvents: Step = (db, engine) =>
  runSql(db, engine, 'drop table if exists socket_io_attachments');
