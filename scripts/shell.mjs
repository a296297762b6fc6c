import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

/** Announces a step on standard error, which leaves standard output to `npm pack` and its kind. */
export function announce(text) {
  console.error(`\n▸ ${text}`);
}

/** Runs a program with the project's tools on its PATH, and rejects when it fails. */
export function run(program, args, { env, ...options } = {}) {
  const PATH = [join(ROOT, 'node_modules', '.bin'), process.env.PATH].join(delimiter);
  const child = spawn(program, args, {
    cwd: ROOT,
    stdio: 'inherit',
    // On Windows, npm and the tools that it installs are batch files.
    shell: process.platform === 'win32',
    env: { ...process.env, PATH, EXPO_NO_TELEMETRY: '1', ...env },
    ...options,
  });
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    child.on('exit', (code) =>
      code === 0 ? resolve() : reject(new Error(`${program} ${args.join(' ')} failed`)),
    );
  });
}

export function findOnPath(...names) {
  const folders = process.env.PATH.split(delimiter);
  return names
    .flatMap((name) => folders.map((folder) => join(folder, name)))
    .find((path) => existsSync(path));
}

/** Runs a script's work. A failure has already shown its cause, so it ends with one line. */
export async function main(work) {
  try {
    await work();
  } catch (error) {
    console.error(`\n${error.message}`);
    process.exit(1);
  }
}
