import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

const PROJECT_ROOT = path.join(__dirname, '../..');
const PREBUILD_INPUTS = ['app.json', 'package.json', 'assets', 'plugins'];
const PREBUILD_TIMEOUT_MS = 300_000;

let outputDirectory: string;

function readOutput(relativePath: string) {
  return fs.readFileSync(path.join(outputDirectory, relativePath), 'utf8');
}

// Prebuild edits package.json and creates android/ and ios/, so it runs in a temporary copy.
beforeAll(() => {
  outputDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'evenkeel-prebuild-'));
  for (const name of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, name), path.join(outputDirectory, name), { recursive: true });
  }
  const modulesDirectory = path.join(PROJECT_ROOT, 'node_modules');
  fs.symlinkSync(modulesDirectory, path.join(outputDirectory, 'node_modules'), 'junction');

  const cliPath = path.join(modulesDirectory, 'expo/bin/cli');
  execFileSync(process.execPath, [cliPath, 'prebuild', '--no-install'], {
    cwd: outputDirectory,
    env: {
      ...process.env,
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
    },
    stdio: 'pipe',
    timeout: PREBUILD_TIMEOUT_MS,
  });
}, PREBUILD_TIMEOUT_MS);

afterAll(() => fs.rmSync(outputDirectory, { recursive: true, force: true }));

describe('Android', () => {
  const readManifest = (variant: string) =>
    readOutput(`android/app/src/${variant}/AndroidManifest.xml`);

  test('disables backup', () => {
    expect(readManifest('main')).toContain('android:allowBackup="false"');
  });

  test.each(['cloud-backup', 'device-transfer'])('excludes all app data from %s', (tagName) => {
    const rules = readOutput('android/app/src/main/res/xml/data_extraction_rules.xml');
    const section = rules.split(tagName)[1];

    expect(readManifest('main')).toContain('dataExtractionRules="@xml/data_extraction_rules"');
    for (const domain of ['root', 'file', 'database', 'sharedpref', 'external']) {
      expect(section).toContain(`<exclude domain="${domain}" path="."/>`);
    }
  });

  test('removes INTERNET from the release manifest', () => {
    expect(readManifest('release')).toContain('"android.permission.INTERNET" tools:node="remove"');
  });

  test('raises the database cap', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=200$/m);
  });

  test('removes the microphone permission', () => {
    expect(readManifest('main').match(/RECORD_AUDIO[^>]*/g)).toEqual([
      'RECORD_AUDIO" tools:node="remove"/',
    ]);
  });
});

describe('iOS', () => {
  test('has no microphone permission', () => {
    expect(readOutput('ios/Evenkeel/Info.plist')).not.toContain('NSMicrophoneUsageDescription');
  });

  test('has no push entitlement', () => {
    expect(readOutput('ios/Evenkeel/Evenkeel.entitlements')).not.toContain('aps-environment');
  });

  test('uses Vision instead of ML Kit', () => {
    expect(readOutput('ios/Podfile')).toMatch(/^ENV\['EXPO_MLKIT_OCR_DISABLE_MLKIT'\] = '1'$/m);
  });
});
