// Behind `npm run native`: all that can be checked of the iOS and Android builds without their SDKs.
import assert from 'node:assert/strict';
import { cpSync, existsSync, readFileSync, rmSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { basename, join } from 'node:path';
import { root, run, step } from './lib/run.js';

const BUNDLE_BUDGET = 6_000_000;
const ANDROID_PERMISSIONS = [
  ...['INTERNET', 'ACCESS_NETWORK_STATE', 'CAMERA', 'POST_NOTIFICATIONS', 'VIBRATE'],
  ...['USE_BIOMETRIC', 'USE_FINGERPRINT'],
  // NetInfo and expo-screen-capture use these as they start. Neither is put to the user.
  ...['ACCESS_WIFI_STATE', 'DETECT_SCREEN_CAPTURE'],
];
const IOS_QUESTIONS = ['NSCameraUsageDescription', 'NSFaceIDUsageDescription', 'NSPhotoLibraryUsageDescription'];

const app = join(root, 'apps/mobile');
const read = (...path) => readFileSync(join(...path), 'utf8');
const found = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);

/** What Gradle would merge from the libraries' own manifests. Those that it fetches from Maven are not here. */
function libraryManifests() {
  const folders = createRequire(join(app, 'package.json')).resolve.paths('expo');
  return Object.keys(JSON.parse(read(app, 'package.json')).dependencies)
    .flatMap((name) => folders.map((folder) => join(folder, name, 'android/src/main/AndroidManifest.xml')))
    .filter((path) => existsSync(path))
    .map((path) => read(path));
}

function checkAndroid(project) {
  const manifest = read(project, 'app/src/main/AndroidManifest.xml');
  const removed = found(manifest, /permission\.(\w+)" tools:node="remove"/g);
  const asked = found([manifest, ...libraryManifests()].join(), /<uses-permission[^>]*permission\.(\w+)"/g);
  assert.deepEqual(new Set(asked.filter((name) => !removed.includes(name))), new Set(ANDROID_PERMISSIONS));
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(manifest, /android:host="payables.example.com" android:pathPrefix="\/sign-up"/);
}

function checkIos(target) {
  assert.deepEqual(found(read(target, 'Info.plist'), /<key>(\w+UsageDescription)</g), IOS_QUESTIONS);
  const entitlements = found(read(target, 'Payables.entitlements'), /<key>(.+)<\/key>/g);
  assert.deepEqual(entitlements, ['com.apple.developer.associated-domains']);
  assert.match(read(target, 'AppDelegate.swift'), /isExcludedFromBackup = true/);
}

async function checkProjects() {
  // In a copy, since prebuild rewrites package.json and would replace a developer's own native projects.
  const copy = join(root, '.cache/prebuild');
  rmSync(copy, { recursive: true, force: true });
  cpSync(app, copy, { recursive: true, filter: (path) => !['android', 'ios', 'src'].includes(basename(path)) });
  const env = { CI: '1', EXPO_PUBLIC_SERVER_URL: 'https://payables.example.com' };
  await run('npx', ['expo', 'prebuild', '--no-install'], { cwd: copy, env });
  checkAndroid(join(copy, 'android'));
  checkIos(join(copy, 'ios/Payables'));
  rmSync(copy, { recursive: true });
}

async function checkBundles() {
  // Hermes has no compiler for Linux on Arm. The export still catches imports that only the web accepts.
  const compiles = process.platform !== 'linux' || process.arch === 'x64';
  const output = join(root, '.cache/phone-bundles');
  const options = ['--platform', 'ios', '--platform', 'android', ...(compiles ? [] : ['--no-bytecode'])];
  await run('npx', ['expo', 'export', ...options, '--output-dir', output], { cwd: app });
  if (!compiles) return;
  for (const [platform, { bundle }] of Object.entries(JSON.parse(read(output, 'metadata.json')).fileMetadata)) {
    const { size } = statSync(join(output, bundle));
    console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
    assert.ok(size <= BUNDLE_BUDGET, `The ${platform} bundle is over ${BUNDLE_BUDGET / 1e6} MB.`);
  }
}

await step('Native projects: permissions, backups and links', checkProjects);
await step('iOS and Android bundles', checkBundles);
