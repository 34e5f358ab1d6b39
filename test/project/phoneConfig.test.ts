import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

const ROOT = path.resolve(__dirname, '../..');

function askExpo(script: string, ...args: string[]) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  const command = [path.join(ROOT, 'node_modules/expo/bin', script), ...args, '--json'];
  return JSON.parse(execFileSync(process.execPath, command, { cwd: ROOT, env }).toString());
}

const { android, ios } = askExpo('cli', 'config', '--type', 'introspect')._internal.modResults;
const { manifest } = android.manifest;
const [application] = manifest.application;
const nameOf = (element) => element.$['android:name'];

const resolved = {
  android: askExpo('autolinking', 'resolve', '-p', 'android'),
  apple: askExpo('autolinking', 'resolve', '-p', 'apple'),
};

/** The Android folders of every native library that the build links. */
const linked = [
  ...resolved.android.modules.flatMap(({ projects }) => projects),
  ...Object.values(askExpo('autolinking', 'react-native-config', '-p', 'android').dependencies).map(
    ({ platforms }) => platforms.android,
  ),
].flatMap((project) => project?.sourceDir ?? []);

test('the native libraries are linked, although they are development dependencies', () => {
  for (const name of ['expo-audio', 'expo-notifications', 'react-native-pdf', 'async-storage']) {
    assert.ok(
      linked.some((folder) => folder.includes(name)),
      name,
    );
  }
});

test('each patched native library is built from its source, not taken prebuilt', () => {
  const patched = readdirSync(path.join(ROOT, 'patches'))
    .filter((file) =>
      /^\+\+\+ .*\.(kt|swift)$/m.test(readFileSync(path.join(ROOT, 'patches', file), 'utf8')),
    )
    .map((file) => file.split('+')[0]);
  for (const { configuration } of Object.values(resolved)) {
    assert.deepEqual(configuration.buildFromSource, patched);
  }
  const projects = resolved.android.modules.flatMap(({ projects }) => projects);
  for (const name of patched)
    assert.ok(
      projects.some((project) => project.name === name),
      name,
    );
});

test("Android asks for nothing that the app does not use, the libraries' own manifests included", () => {
  const fromLibraries = linked
    .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
    .filter(existsSync)
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name]) => name);
  const declared = manifest['uses-permission'];
  const blocked = declared.filter(({ $ }) => $['tools:node'] === 'remove').map(nameOf);
  const asked = [...new Set([...declared.map(nameOf), ...fromLibraries])]
    .filter((name) => !blocked.includes(name))
    .map((name) => name.replace('android.permission.', ''));
  assert.deepEqual(asked.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_MEDIA_PLAYBACK',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
    'USE_EXACT_ALARM',
    'VIBRATE',
    'WAKE_LOCK',
  ]);
});

test("Android drops what Gradle's own dependencies ask for: push, install tracking and badges", () => {
  const blocked = manifest['uses-permission'].filter(({ $ }) => $['tools:node'] === 'remove');
  for (const name of [/c2dm/, /INSTALL_REFERRER/, /READ_APP_BADGE/]) {
    assert.match(blocked.map(nameOf).join(), name);
  }
});

test('Android plays in the background, keeps data out of the cloud, and has room for records', () => {
  const types = application.service.map(({ $ }) => $['android:foregroundServiceType']);
  assert.deepEqual(types, ['mediaPlayback']);
  assert.equal(application.$['android:allowBackup'], 'false');
  const room = android.gradleProperties.find(({ key }) => key === 'AsyncStorage_db_size_in_MB');
  assert.equal(room.value, '128');
});

test('iOS explains the location, and the motion API that comes linked with it, and has no push', () => {
  const asked = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(asked.sort(), [
    'NSLocationWhenInUseUsageDescription',
    'NSMotionUsageDescription',
  ]);
  assert.match(ios.infoPlist[asked[0]], /الفجر/);
  assert.match(ios.infoPlist[asked[1]], /الحركة/);
  assert.equal(ios.infoPlist.NSLocationDefaultAccuracyReduced, true);
  assert.deepEqual(ios.entitlements, {
    'com.apple.developer.usernotifications.time-sensitive': true,
  });
  assert.deepEqual(ios.infoPlist.UIBackgroundModes, ['audio']);
  assert.ok(!ios.infoPlist.UIFileSharingEnabled);
  assert.ok(!ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads);
});

test('both phones run right to left, rotate, and open durus:// links', () => {
  assert.equal(ios.infoPlist.ExpoLocalization_forcesRTL, true);
  const strings = android.strings.resources.string;
  assert.equal(strings.find(({ $ }) => $.name === 'ExpoLocalization_forcesRTL')._, 'true');
  assert.ok(
    ios.infoPlist.UISupportedInterfaceOrientations.includes('UIInterfaceOrientationLandscapeLeft'),
  );
  assert.equal(application.activity[0].$['android:screenOrientation'], 'unspecified');
  assert.ok(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes.includes('durus'));
  assert.match(
    JSON.stringify(application.activity[0]['intent-filter']),
    /"android:scheme":"durus"/,
  );
});
