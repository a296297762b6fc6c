import { execFileSync, spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { expect, test } from '@playwright/test';
import sharp from 'sharp';

const mobile = join(import.meta.dirname, '../mobile');
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
const QUIET = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

test('the resolved phone config has its icon, splash, link scheme and server, and no unused permission', async () => {
  const env = {
    ...QUIET,
    EXPO_PUBLIC_API_URL: 'https://crew.example.com',
  };
  const config = JSON.parse(
    execFileSync(process.execPath, [cli, 'config', '--type', 'introspect', '--json'], { cwd: mobile, env }),
  );
  const { android, ios } = config._internal.modResults;

  expect(await sharp(join(mobile, config.icon)).metadata()).toMatchObject({
    width: 1024,
    height: 1024,
    hasAlpha: false,
  });
  expect(ios.infoPlist.UILaunchStoryboardName).toBe('SplashScreen');
  expect(JSON.stringify(android.styles)).toContain('splashscreen_logo');
  expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('smarthomeinstall');
  expect(JSON.stringify(android.manifest)).toContain('"android:scheme":"smarthomeinstall"');
  expect(config.extra.apiUrl).toBe('https://crew.example.com');

  expect(ios.infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
  expect(JSON.stringify(android.manifest)).toContain('"android:screenOrientation":"portrait"');

  const texts = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(Object.fromEntries(texts)).toEqual({
    NSCameraUsageDescription: expect.stringContaining('device labels'),
    NSPhotoLibraryUsageDescription: expect.stringContaining('attached to the task'),
  });
  const permissions = android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(permissions.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
});

test('a native build with no server address fails, and says where to put one', ({}, { outputDir }) => {
  const env = { ...QUIET, EXPO_PUBLIC_API_URL: '' };
  const flags = ['--platform', 'android', '--output-dir', outputDir];
  const { status, stdout, stderr } = spawnSync(process.execPath, [cli, 'export', ...flags], {
    cwd: mobile,
    env,
  });
  expect([status, `${stdout}${stderr}`]).toEqual([
    1,
    expect.stringMatching(/EXPO_PUBLIC_API_URL.*mobile\/\.env/),
  ]);
});
