// Generates both native projects in a temporary directory and checks their widgets and permissions, without compiling.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { difference, uniq } from 'es-toolkit';

const PROJECT_DIRECTORY = path.resolve(import.meta.dirname, '..');
const PREBUILD_INPUTS = ['app.config.js', 'package.json', 'assets', 'locales', 'plugins', 'targets'];
const ANDROID_SOURCE_DIRECTORY = 'android/app/src/main';

const WIDGET_NAMES = ['MemberCard', 'MobileBarcode'];
const APP_GROUP = 'group.tw.piaoji.app';
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'CAMERA',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'NFC',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);
const EXPECTED_IOS_USAGE_KEYS = ['NSCameraUsageDescription', 'NSPhotoLibraryUsageDescription'];
const EXPECTED_IOS_ENTITLEMENTS = ['com.apple.security.application-groups'];

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'piaoji-prebuild-'));

function generateProjects() {
  for (const name of PREBUILD_INPUTS) {
    cpSync(path.join(PROJECT_DIRECTORY, name), path.join(outputDirectory, name), { recursive: true });
  }
  symlinkSync(path.join(PROJECT_DIRECTORY, 'node_modules'), path.join(outputDirectory, 'node_modules'), 'junction');
  execFileSync(process.execPath, ['node_modules/expo/bin/cli', 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', APPLE_TEAM_ID: 'XXXXXXXXXX' },
    stdio: 'inherit',
  });
}

function readOutput(filePath) {
  return readFileSync(path.join(outputDirectory, filePath), 'utf8');
}

/** Returns the first capture group of each match of `pattern` in a generated file, sorted. */
function listMatches(filePath, pattern) {
  return [...readOutput(filePath).matchAll(pattern)].map(([, value]) => value).sort();
}

/** Gradle merges the libraries' manifests into the app's, and drops what the app marks with tools:node="remove". */
function listAndroidPermissions(appManifestPath) {
  const libraryManifestPaths = Object.keys(JSON.parse(readOutput('package.json')).dependencies)
    .map((packageName) => `node_modules/${packageName}/android/src/main/AndroidManifest.xml`)
    .filter((manifestPath) => existsSync(path.join(outputDirectory, manifestPath)));
  const declaredPermissions = [appManifestPath, ...libraryManifestPaths].flatMap((manifestPath) =>
    listMatches(manifestPath, /<uses-permission\s+android:name="([^"]+)"/g),
  );
  const blockedPermissions = listMatches(appManifestPath, /android:name="([^"]+)" tools:node="remove"/g);
  return difference(uniq(declaredPermissions), blockedPermissions).sort();
}

function assertIncludes(filePath, expectedText) {
  assert.ok(readOutput(filePath).includes(expectedText), `${filePath} must contain ${expectedText}`);
}

function checkAndroidProject() {
  const manifestPath = `${ANDROID_SOURCE_DIRECTORY}/AndroidManifest.xml`;
  const resourceDirectory = `${ANDROID_SOURCE_DIRECTORY}/res`;
  assert.deepEqual(listAndroidPermissions(manifestPath), EXPECTED_ANDROID_PERMISSIONS);
  assert.deepEqual(listMatches(manifestPath, /<receiver android:name="\.widget\.(\w+)"/g), WIDGET_NAMES);
  assertIncludes(manifestPath, '<data android:scheme="piaoji"/>');
  for (const name of WIDGET_NAMES) {
    assertIncludes(`${ANDROID_SOURCE_DIRECTORY}/java/tw/piaoji/app/widget/${name}.java`, 'extends RNWidgetProvider');
    assertIncludes(`${resourceDirectory}/xml/widgetprovider_${name.toLowerCase()}.xml`, 'android:previewImage');
    assertIncludes(`${resourceDirectory}/values/strings.xml`, `>@string/${name}_description<`);
    assertIncludes(`${resourceDirectory}/values/widget_strings.xml`, `"${name}_label"`);
    assertIncludes(`${resourceDirectory}/values-b+zh+Hant/widget_strings.xml`, `"${name}_label"`);
  }
}

function checkIosProject() {
  const entitlementsPath = 'ios/Piaoji/Piaoji.entitlements';
  const xcodeProjectPath = 'ios/Piaoji.xcodeproj/project.pbxproj';
  assert.deepEqual(listMatches('ios/Piaoji/Info.plist', /<key>(\w+UsageDescription)<\/key>/g), EXPECTED_IOS_USAGE_KEYS);
  assert.deepEqual(listMatches(entitlementsPath, /<key>(.+)<\/key>/g), EXPECTED_IOS_ENTITLEMENTS);
  assert.deepEqual(listMatches('targets/widgets/PiaojiWidgetBundle.swift', /kind: "(\w+)"/g), WIDGET_NAMES);
  assertIncludes('ios/Piaoji/Info.plist', '<string>piaoji</string>');
  assertIncludes(entitlementsPath, APP_GROUP);
  assertIncludes('ios/.targets/PiaojiWidgets/generated.entitlements', APP_GROUP);
  assertIncludes(xcodeProjectPath, 'PRODUCT_BUNDLE_IDENTIFIER = tw.piaoji.app.widgets;');
  assertIncludes(xcodeProjectPath, 'PiaojiWidgets.appex in Embed Foundation Extensions');
}

try {
  generateProjects();
  checkAndroidProject();
  checkIosProject();
  console.log('Both native projects have the expected widgets and permissions.');
} finally {
  rmSync(outputDirectory, { recursive: true });
}
