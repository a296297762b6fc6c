import { expect, onTestFinished, test } from 'vitest';
import { openPool } from '../db/postgres';
import { machineFault } from './faults';

test('a pool that stays busy, and a connection that is cut, read as an unavailable database', async () => {
  const pool = openPool({ connectionString: process.env.TEST_DATABASE_URL, max: 1 });
  const client = await pool.connect();
  onTestFinished(() => (client.release(true), pool.end()));
  const unavailable = { status: 503, code: 'unavailable' };

  pool.options.connectionTimeoutMillis = 1;
  expect(await pool.connect().catch(machineFault)).toMatchObject(unavailable);

  const inFlight = client.query('select pg_sleep(1)').catch(machineFault);
  client.connection.stream.destroy();
  expect(await inFlight).toMatchObject(unavailable);
  expect(await client.query('select 1').catch(machineFault)).toMatchObject(unavailable);
});
