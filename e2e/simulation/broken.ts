// Usage: npm run simulate-faults -- [part of a fault's name]
// Puts each known fault into a copy of the code, and fails unless the simulation catches it.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { build, type Plugin } from 'esbuild';
import { type Fault, FAULTS } from './faults';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));
const MOST_SEEDS = 1_000;

async function withFault(changes: Fault['changes'], outfile: string): Promise<typeof import('./seeds')> {
  const texts = new Map<string, string>();
  for (const [file, from, to] of changes) {
    const path = join(ROOT, file);
    const pieces = (texts.get(path) ?? (await readFile(path, 'utf8'))).split(from);
    assert.equal(pieces.length, 2, `${file} must hold “${from}” once. Update faults.ts.`);
    texts.set(path, pieces.join(to));
  }
  const plugin: Plugin = {
    name: 'fault',
    setup(bundler) {
      bundler.onResolve({ filter: /^[^./]/ }, ({ path }) =>
        path.startsWith('@smart-home/') ? undefined : { external: true },
      );
      bundler.onLoad({ filter: /\.ts$/ }, ({ path }) =>
        texts.has(path) ? { contents: texts.get(path), loader: 'ts' } : undefined,
      );
    },
  };
  const entryPoints = [join(ROOT, 'e2e/simulation/seeds.ts')];
  const target = { platform: 'node', format: 'esm', logLevel: 'error' } as const;
  await build({ ...target, entryPoints, outfile, bundle: true, plugins: [plugin] });
  return import(pathToFileURL(outfile).href);
}

const chosen = Object.entries(FAULTS).filter(([name]) => name.includes(process.argv[2] ?? ''));
assert.ok(chosen.length > 0, `Choose from: ${Object.keys(FAULTS).join('; ')}`);
for (const [index, [name, { changes, verdict }]] of chosen.entries()) {
  const { simulateSeeds } = await withFault(changes, join(ROOT, `dist/faults/${index}.mjs`));
  const failure = await simulateSeeds(0, MOST_SEEDS).then(
    () => new Error(`${MOST_SEEDS} seeds passed`),
    (error: Error) => error,
  );
  const isCaught = failure.cause instanceof Error && verdict.test(failure.cause.message);
  console.log(`${isCaught ? 'Caught' : 'MISSED'}: ${name}. ${failure.message.split('\n')[0]}`);
  if (!isCaught) process.exitCode = 1;
}
