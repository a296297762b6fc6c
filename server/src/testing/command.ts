import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { type ServerProcess, SOURCE_COMMAND, spawnServer } from './process';

type Env = Record<string, string | undefined>;

/** Deleted when the test ends. */
export async function scratchFolder(): Promise<string> {
  const folder = await mkdtemp(join(tmpdir(), 'smart-home-command-'));
  onTestFinished(() => rm(folder, { recursive: true, force: true }));
  return folder;
}

/** Runs the command to its end. */
export function runCommand(args: string[], env: Env): Promise<{ code: unknown; output: string }> {
  return new Promise((resolve) => {
    const child = execFile(
      process.execPath,
      [...SOURCE_COMMAND, ...args],
      { env: { PORT: '0', ...env } },
      (error, stdout, stderr) => resolve({ code: error?.code ?? 0, output: stdout + stderr }),
    );
    onTestFinished(() => void child.kill('SIGKILL'));
  });
}

/** Runs the command until the test ends. */
export async function serve(name: string, env: Env, through?: string[]): Promise<ServerProcess> {
  const server = await spawnServer([...SOURCE_COMMAND, name], env, through);
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  return server;
}
