import { readFile } from 'node:fs/promises';
import * as z from 'zod';
import { readSettings, readVariables, SetupError, using } from '../settings';
import { connectPlatform, type PlatformLink } from './client';
import { type Assistant, protocolChecks, type TestPlan } from './conformance';

const device = z.object({ category: z.string(), code: z.string() });
const planFile = z.object({
  property: z.object({ id: z.string(), name: z.string(), addressLine: z.string(), city: z.string() }),
  unitLabels: z.tuple([z.string(), z.string()]),
  devices: z.tuple([device], device),
  email: z.email(),
});
const variables = z.object({ PLATFORM_KEY: z.string('must be the platform’s API key') });

/** Reports each check in a line, and stops at the first that fails. True when none did. */
export async function runChecks(
  link: PlatformLink,
  plan: TestPlan,
  assist: Assistant,
  print: (line: string) => void,
): Promise<boolean> {
  const { features } = await using('PLATFORM_URL and PLATFORM_KEY', () =>
    connectPlatform(link).testCredentials(),
  );
  for (const { name, needs, run } of protocolChecks(link, plan, assist)) {
    if (needs && !features.includes(needs)) {
      print(`skip  ${name} (needs ${needs})`);
      continue;
    }
    try {
      await run();
      print(`ok    ${name}`);
    } catch (error) {
      print(`FAIL  ${name}\n${(error as Error).message}`);
      return false;
    }
  }
  return true;
}

/** The `check-platform` command. */
export async function checkPlatform(
  env: Record<string, string | undefined>,
  planPath: string,
): Promise<boolean> {
  const { platformUrl: url } = readSettings(env);
  if (!url) throw new SetupError('PLATFORM_URL must be the address of the platform to check');
  const { PLATFORM_KEY: apiKey } = readVariables(variables, env);
  const { data: plan, error } = planFile.safeParse(
    await using(planPath, async () => JSON.parse(await readFile(planPath, 'utf8')) as unknown),
  );
  if (error) throw new SetupError(`Check ${planPath}:\n${z.prettifyError(error)}`);

  let lastPrompt = '';
  const assist: Assistant = ({ category }, { message = 'Waiting for the device' }) => {
    const prompt = `      ${category}: ${message}`;
    if (prompt !== lastPrompt) console.log((lastPrompt = prompt));
  };
  return runChecks({ url, apiKey }, plan, assist, console.log);
}
