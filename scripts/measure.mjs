// Runs a program in bench/ against the built server.
import { buildServer, install } from './ready.mjs';
import { main, run } from './shell.mjs';

await main(async () => {
  await install();
  await buildServer();
  await run('node', ['--import', 'tsx', ...process.argv.slice(2)]);
});
