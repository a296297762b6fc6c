import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';

const path = (relative: string): string => fileURLToPath(new URL(relative, import.meta.url));

/** Node's arguments for the command, from its source or as built. */
export const SOURCE_COMMAND = ['--import', 'tsx', path('../cli/main.ts')];
export const BUILT_COMMAND = [path('../../../dist/cli.js')];

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** What it printed along with its address. */
  greeting: string;
  /** Sends a signal, and gives the exit code. */
  stop(signal?: NodeJS.Signals): Promise<number | null>;
}

/** Runs Node with only the given settings, and waits until it prints its address. `through` is a command to start it with. */
export async function spawnServer(
  args: string[],
  env: Record<string, string | undefined>,
  through: string[] = [],
): Promise<ServerProcess> {
  const [program = '', ...rest] = [...through, process.execPath, ...args];
  const child = spawn(program, rest, {
    env: { PORT: '0', ...env },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const [url, greeting] = await new Promise<[string, string]>((resolve, reject) => {
    child.stdout.on('data', (text: Buffer) => {
      const address = /running at (\S+)/.exec(text.toString())?.[1];
      if (address) resolve([address, text.toString()]);
    });
    child.on('exit', (code) => reject(new Error(`The server ended with code ${code}`)));
  });
  return {
    url,
    child,
    greeting,
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      return (await exit)[0];
    },
  };
}
