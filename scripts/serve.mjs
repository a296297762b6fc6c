// Runs the command from a checkout, in this process so that signals reach it.
import { ready } from './ready.mjs';
import { main } from './shell.mjs';

await main(ready);
await import('../dist/cli.js');
