// What can be checked of the native builds without a device: their configuration and their JavaScript bundles.
import { execFile } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { jest } from '@jest/globals';
import { DISCOVERY_SERVICE } from '../../core/sync/origins.js';
import { ROOT, expoCommand, filesUnder } from '../../scripts/lib/run.js';

// `npm test` gives this file only the processor time that the other suites leave.
jest.setTimeout(3600_000);

async function expo(...args) {
  const [command, commandArgs, options] = expoCommand(args);
  const env = { ...options.env, NODE_ENV: 'production' };
  return (await promisify(execFile)(command, commandArgs, { ...options, env, maxBuffer: 1e8 })).stdout;
}

/** Rejects if Hermes cannot compile the bundle. Expo would optimise it too, which takes far longer. */
function compileForHermes(bundle) {
  const folder = { linux: 'linux64-bin', darwin: 'osx-bin', win32: 'win64-bin' }[process.platform];
  const compiler = join(ROOT, 'node_modules/hermes-compiler/hermesc', folder, 'hermesc');
  return promisify(execFile)(compiler, ['-emit-binary', '-O0', '-w', '-out', `${bundle}.hbc`, bundle]);
}

describe('the introspected configuration', () => {
  let ios, android;
  beforeAll(
    async () =>
      ({ ios, android } = JSON.parse(await expo('config', '--type', 'introspect', '--json'))._internal.modResults),
  );

  test('Info.plist', () => {
    const orientations = expect.arrayContaining([
      'UIInterfaceOrientationPortrait',
      'UIInterfaceOrientationLandscapeLeft',
    ]);
    expect(ios.infoPlist).toMatchObject({
      NSLocalNetworkUsageDescription: expect.stringContaining("teacher's tablet"),
      NSBonjourServices: expect.arrayContaining([`_${DISCOVERY_SERVICE.type}._${DISCOVERY_SERVICE.protocol}`]),
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSPhotoLibraryAddUsageDescription: expect.stringContaining('export'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('never reads'),
      UISupportedInterfaceOrientations: orientations,
      'UISupportedInterfaceOrientations~ipad': orientations,
      UILaunchStoryboardName: 'SplashScreen',
    });
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('classroomscorer');
    expect(JSON.stringify(ios.infoPlist.UIApplicationSceneManifest)).toContain('EXExpoAppSceneDelegate');
  });

  test('AndroidManifest.xml', () => {
    const { application, 'uses-permission': permissions } = android.manifest.manifest;
    const granted = permissions
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].split('.').at(-1));
    expect(granted).toEqual(
      expect.arrayContaining(['INTERNET', 'ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'CHANGE_WIFI_MULTICAST_STATE']),
    );
    expect(granted.join()).not.toMatch(/READ_MEDIA|LOCATION|CAMERA/);
    expect(application[0].$['android:usesCleartextTraffic']).toBe('true');
    const [activity] = application[0].activity;
    expect(activity.$['android:screenOrientation']).toBe('unspecified');
    expect(JSON.stringify(activity['intent-filter'])).toContain('"android:scheme":"classroomscorer"');
  });
});

test('the generated projects start in a scene on iOS, and drop a replayed link on Android', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'native-'));
  function source(platform, name) {
    const path = filesUnder(join(folder, platform)).find((file) => file.endsWith(name));
    return readFileSync(path, 'utf8');
  }
  try {
    for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
      cpSync(join(ROOT, 'frontend', name), join(folder, name), { recursive: true });
    }
    symlinkSync(join(ROOT, 'node_modules'), join(folder, 'node_modules'), 'junction');
    await expo('prebuild', folder, '--no-install');
    expect(source('ios', 'AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
    expect(source('ios', 'AppDelegate.swift')).not.toContain('startReactNative');
    expect(source('android', 'MainActivity.kt')).toMatch(
      /setIntent\(intent\)[^]*intent\.data = null[^]*super\.onCreate/,
    );
  } finally {
    rmSync(folder, { recursive: true });
  }
});

test('both bundles are exported, with the in-app hub and nothing of Node or the browser', async () => {
  const folder = mkdtempSync(join(tmpdir(), 'native-'));
  try {
    const platforms = ['--platform', 'ios', '--platform', 'android'];
    await expo('export', ...platforms, '--source-maps', '--no-bytecode', '--no-minify', '--output-dir', folder);
    const maps = filesUnder(folder).filter((file) => file.endsWith('.map'));
    expect(maps).toHaveLength(2);
    for (const map of maps) {
      // The Hermes compiler is published for x64 only.
      if (process.arch === 'x64') await compileForHermes(map.replace(/\.map$/, ''));
      const { sources } = JSON.parse(readFileSync(map, 'utf8'));
      for (const part of ['sync/relay/relay.js', 'websocket-driver', 'shims/crypto.js', 'react-native-zeroconf']) {
        expect(sources).toContainEqual(expect.stringContaining(part));
      }
      expect(
        sources.filter((source) =>
          /frontend\/src.*\.web\.js|node_modules\/(ws|express|react-native-web)\/|node:/.test(source),
        ),
      ).toEqual([]);
    }
  } finally {
    rmSync(folder, { recursive: true });
  }
});
