// The installed command. It runs main.js in a thread, which is how a Node program sets its own heap limits.
import { Worker } from 'node:worker_threads';

// V8 lets garbage pile up in proportion to these, and by default they follow the machine's memory.
const resourceLimits = { maxYoungGenerationSizeMb: 12, maxOldGenerationSizeMb: 768 };

process.umask(0o077);
// sharp asks for this, so that its libraries outlast the thread.
await import('sharp');

const command = new Worker(new URL('main.js', import.meta.url), {
  argv: process.argv.slice(2),
  resourceLimits,
  stdout: true,
});
// Output that cannot be written, as to a file on a full disk, is dropped.
process.stdout.on('error', () => {});
command.stdout.on('data', (text: Buffer) => process.stdout.write(text));
// Signals reach only this thread. Until the command says that it can stop in order, they end it at once.
command.once('message', () => {
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => command.postMessage(signal));
});
command.on('exit', (code) => (process.exitCode = code));
