import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import {
  cpSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { after, before, test } from 'node:test';

import { SKIP_SEC } from '@/domain/playback/rules';

import { PROJECT_DIR, makeScratchFolder } from './support/processes';

const root = makeScratchFolder();
const read = (...parts: string[]) => readFileSync(path.join(root, ...parts), 'utf8');
const env = {
  ...process.env,
  EXPO_PUBLIC_API_URL: undefined,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  CI: '1',
};
const kotlin = (file: string) =>
  read('node_modules/expo-audio/android/src/main/java/expo/modules/audio', file);
let xcodeName: string;

/** A project whose patched libraries are copies, and whose other packages are links. */
function copyProject() {
  for (const name of ['app.config.ts', 'package.json', 'assets', 'patches', 'plugins']) {
    cpSync(path.join(PROJECT_DIR, name), path.join(root, name), { recursive: true });
  }
  const patched = readdirSync(path.join(root, 'patches')).map((file) => file.split('+')[0]);
  mkdirSync(path.join(root, 'node_modules'));
  for (const name of readdirSync(path.join(PROJECT_DIR, 'node_modules'))) {
    const [from, to] = [PROJECT_DIR, root].map((folder) => path.join(folder, 'node_modules', name));
    if (patched.includes(name)) cpSync(from, to, { recursive: true });
    else if (!name.startsWith('.')) symlinkSync(from, to, 'junction');
  }
}

before(() => {
  copyProject();
  // As after an install that skipped its scripts.
  spawnSync(process.execPath, [require.resolve('patch-package/index.js'), '--reverse'], {
    cwd: root,
  });
  assert.doesNotMatch(kotlin('AudioPlayer.kt'), /BecomingNoisy/);
  const expo = path.join(PROJECT_DIR, 'node_modules/expo');
  const template = ['--template', path.join(expo, 'template.tgz')];
  const command = [path.join(expo, 'bin/cli'), 'prebuild', '--no-install', ...template];
  const { status, stdout, stderr } = spawnSync(process.execPath, command, { cwd: root, env });
  assert.equal(status, 0, `${stdout}${stderr}`);
  assert.doesNotMatch(`${stdout}${stderr}`, /version mismatch/);
  xcodeName = path.parse(readdirSync(`${root}/ios`).find((n) => n.endsWith('.xcodeproj'))).name;
});
after(() => rmSync(root, { recursive: true, force: true }));

test('expo-audio is patched to pause when unplugged, keep its focus, and skip as the app does', () => {
  const swift = read('node_modules/expo-audio/ios/MediaController.swift');
  assert.match(kotlin('AudioPlayer.kt'), /setHandleAudioBecomingNoisy\(true\)/);
  assert.doesNotMatch(kotlin('AudioModule.kt'), /DO_NOT_MIX\) {\s+\S+GAIN_TRANSIENT\s/);
  assert.match(kotlin('AudioModule.kt'), /!player\.ref\.playWhenReady && shouldReleaseFocus/);
  for (const [way, seconds] of Object.entries(SKIP_SEC)) {
    const constant = new RegExp(`val SEEK_${way}_MS(: Long)? = ${seconds}_?000`, 'i');
    assert.match(kotlin('AudioPlayer.kt'), constant);
    assert.match(kotlin('service/AudioControlsService.kt'), constant);
    assert.match(
      swift,
      new RegExp(`skip${way}\\w+\\.preferredIntervals = \\[${seconds}\\.0]`, 'i'),
    );
  }
});

test('expo-notifications is patched to give an alarm its category', () => {
  const folder = 'node_modules/expo-notifications/android/src/main/java/expo/modules/notifications';
  const builder = read(folder, 'notifications/presentation/builders/ExpoNotificationBuilder.kt');
  assert.match(builder, /setCategory\(NotificationCompat\.CATEGORY_ALARM\)/);
});

test('both apps hold the alarm tone, which is short enough for iOS', () => {
  const tone = readFileSync(path.join(root, 'android/app/src/main/res/raw/fajr_alarm.wav'));
  const seconds = tone.readUInt32LE(40) / tone.readUInt32LE(28);
  assert.ok(seconds > 20 && seconds < 30);
  assert.match(read(`ios/${xcodeName}.xcodeproj/project.pbxproj`), /fajr_alarm.wav in Resources/);
});

test('iOS starts in a scene', () => {
  assert.match(read('ios', xcodeName, 'Info.plist'), /UIApplicationSceneManifest/);
  assert.doesNotMatch(read('ios', xcodeName, 'AppDelegate.swift'), /UIWindow\(frame/);
});

test("Gradle's release builds wait for the check of the server's address", () => {
  const gradle = read('android/app/build.gradle');
  assert.match(gradle, /commandLine "node", "plugins\/checkServerAddress.js"/);
  const guarded = new RegExp(`^${/task.name ==~ \/(.*)\//.exec(gradle)[1]}$`);
  assert.deepEqual(
    ['preReleaseBuild', 'preDebugBuild', 'preBuild'].map((task) => guarded.test(task)),
    [true, false, false],
  );
});

test("Xcode's release builds need an address", { skip: process.platform === 'win32' }, () => {
  const project = read(`ios/${xcodeName}.xcodeproj/project.pbxproj`);
  assert.match(project, /buildPhases = \(\s+\w+ \/\* Check the server's address/);
  const script = JSON.parse(/shellScript = (".*checkServerAddress.*");/.exec(project)[1]);
  const build = (CONFIGURATION: string, more = {}) =>
    spawnSync('sh', ['-c', script], {
      env: { ...env, ...more, CONFIGURATION, PROJECT_DIR: path.join(root, 'ios') },
      encoding: 'utf8',
    });

  assert.equal(build('Debug').status, 0);
  const refused = build('Release');
  assert.equal(refused.status, 1);
  assert.match(refused.stderr, /^error: EXPO_PUBLIC_API_URL is not set/);
  const mistyped = build('Release', { EXPO_PUBLIC_API_URL: 'durus.example.org' });
  assert.match(mistyped.stderr, /not a web address/);
  writeFileSync(path.join(root, '.env'), 'EXPO_PUBLIC_API_URL=https://durus.example.org\n');
  assert.equal(build('Release').status, 0);
});
