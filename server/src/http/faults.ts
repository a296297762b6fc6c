import { type ApiError, errors } from './errors';

// SQLite's codes, then PostgreSQL's and the operating system's.
const DISK_FULL = /^(SQLITE_FULL|SQLITE_IOERR_SHMSIZE|53100|ENOSPC|EDQUOT|EFBIG)$/;
const DISK_UNWRITABLE = /^(SQLITE_(READONLY|IOERR|CANTOPEN).*|25006|58030|EROFS|EACCES|EPERM|EIO)$/;
const DATABASE_DOWN = /^(57P0[123]|53300|ECONNREFUSED|EHOSTUNREACH)$/;
// pg gives no code when every connection stays busy, or one is cut.
const NO_CONNECTION =
  /^(timeout exceeded when trying to connect|Connection terminated|Client has encountered a connection error)/;

const codeOf = (error: unknown): string => String((error as { code?: unknown }).code);

/** A write that fails so has stored nothing. */
export const isDiskFull = (error: unknown): boolean => DISK_FULL.test(codeOf(error));

/** What to tell the caller of a failure that lies in the machine and not in the request. */
export function machineFault(error: unknown): ApiError | undefined {
  if (isDiskFull(error)) return errors.diskFull();
  if (DISK_UNWRITABLE.test(codeOf(error))) return errors.diskUnwritable();
  const isDown = DATABASE_DOWN.test(codeOf(error)) || NO_CONNECTION.test((error as Error).message);
  return isDown ? errors.databaseDown() : undefined;
}
