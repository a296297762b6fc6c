import { fileURLToPath } from 'node:url';
import { isMainThread, parentPort } from 'node:worker_threads';
import { countOf } from '@smart-home/domain/rules/wording';
import { version } from '../../../package.json';
import { readSettings, SetupError } from '../settings';

const HELP = `Usage: smart-home-installation <command>

Commands:
  start             Run the server and the web app
  demo              Run with a sample organization and a stand-in platform
  backup <folder>   Copy the database, photos and secret to a new folder; the server may be running
  restore <folder>  Copy a backup into an empty DATA_DIR, and into an empty DATABASE_URL if that is set
  bridge            Serve the platform protocol in front of Z-Wave JS hubs
  check-platform <plan.json>
                    Check the platform at PLATFORM_URL against the protocol, with the key in PLATFORM_KEY
  --help            Show this text
  --version         Show the version

Settings, as environment variables:
  PORT              Port to listen on (3000)
  HOST              Address to listen on (127.0.0.1)
  DATA_DIR          Folder for the database, photos and secret (./data)
  DATABASE_URL      A PostgreSQL database to use instead of the embedded one
  PUBLIC_URL        The address that people open, for links in email
  TRUST_PROXY       The addresses of your proxies, such as loopback, for the sign-in limits
  PLATFORM_URL      The smart home platform's address
  SMTP_URL          The mail server; without it, mail is written to DATA_DIR/outbox
  MAIL_FROM         The address that mail comes from
  ALLOW_SIGNUP      true lets anyone create an organization after the first (false)
  APP_SECRET        Signs tokens and encrypts credentials (made on first start)

The bridge reads PORT, HOST, DATA_DIR, SMTP_URL and MAIL_FROM, and:
  BRIDGE_KEY        The API key that an admin enters under Integration; at least 32 characters
  HUBS_FILE         A JSON file from hub serial to address: {"HUB-0001": "ws://10.0.4.17:3000"}`;

const webDir = fileURLToPath(new URL('web', import.meta.url));

// Each command loads its own code, so that help and a bad setting are answered at once.
async function run(args: string[]): Promise<void> {
  const [command, folder, ...extra] = args;
  if (!command || command === 'help' || args.includes('--help') || args.includes('-h'))
    return console.log(HELP);
  if (command === '--version') return console.log(version);

  if (command === 'start' || command === 'demo') {
    if (folder)
      throw new SetupError(`${command} takes no arguments. Settings are environment variables: see --help.`);
    if (command === 'demo') {
      const { startDemo } = await import('../demo/demo');
      return stopOnSignal(await startDemo(process.env, webDir));
    }
    const settings = readSettings(process.env);
    const { startServer } = await import('../server');
    const server = await startServer(settings, { webDir });
    stopOnSignal(server);
    const setupLink = await (await import('../features/auth/setup')).makeSetupLink(server.context);
    const setup = setupLink
      ? `\nTo create the first organization, open this one-time link:\n${setupLink}`
      : '';
    return console.log(
      `Smart Home Installation is running at ${server.url}\nIts data is in ${settings.dataDir}${setup}`,
    );
  }

  if (command === 'bridge') {
    if (folder)
      throw new SetupError('bridge takes no arguments. Settings are environment variables: see --help.');
    const settings = (await import('../bridge/settings')).readBridgeSettings(process.env);
    const bridge = await (await import('../bridge/bridge')).startBridge(settings);
    stopOnSignal(bridge);
    return console.log(`The Z-Wave bridge is running at ${bridge.url}\nIts data is in ${settings.dataDir}`);
  }

  if (command === 'check-platform') {
    if (!folder || extra.length > 0)
      throw new SetupError('Usage: smart-home-installation check-platform <plan.json>');
    const { checkPlatform } = await import('../platform/checkPlatform');
    if (!(await checkPlatform(process.env, folder))) process.exitCode = 1;
    return;
  }

  if (command === 'backup' || command === 'restore') {
    if (!folder || extra.length > 0)
      throw new SetupError(`Usage: smart-home-installation ${command} <folder>`);
    const settings = readSettings(process.env);
    const { backup, restore } = await import('./backup');
    const { photos } = await (command === 'backup' ? backup : restore)(settings, folder);
    const target = command === 'backup' ? folder : settings.dataDir;
    const files = `the secret and ${countOf(photos, 'photo')} to ${target}`;
    return console.log(`Copied the database${settings.databaseUrl ? ' to PostgreSQL, and' : ','} ${files}`);
  }

  throw new SetupError(`Unknown command: ${command}\n\n${HELP}`);
}

function stopOnSignal(running: { stop(): Promise<void> }): void {
  let stopping: Promise<void> | undefined;
  // Under npm, one Ctrl-C arrives twice.
  const stop = (): void => void (stopping ??= running.stop().then(() => process.exit(0)));
  if (parentPort) parentPort.on('message', stop).postMessage('stoppable');
  else process.on('SIGINT', stop).on('SIGTERM', stop);
}

// Every file that a command makes is for its user alone.
if (isMainThread) process.umask(0o077);

try {
  await run(process.argv.slice(2));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
