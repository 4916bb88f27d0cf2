/** Exports the iOS and Android release bundles, and checks their sources and the Android size. */
import { execFileSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

type PlatformMetadata = { bundle: string; assets: { path: string }[] };

const OUTPUT_DIRECTORY = 'dist';
const MAX_ANDROID_BYTE_COUNT = 6_600_000;
const NON_PRODUCTION_SOURCE_PATTERN = /^\/?(dev|test|e2e|bench)\//;

// Hermes ships no compiler for Linux on Arm. The size limit applies to bytecode only.
const canCompileBytecode = process.platform !== 'linux' || process.arch === 'x64';

function readJson<Value>(relativePath: string): Value {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Value;
}

function assertProductionSources(platform: string, { bundle }: PlatformMetadata): void {
  const { sources } = readJson<{ sources: string[] }>(`${bundle}.map`);
  if (!sources.some((source) => /^\/?src\/App\.tsx$/.test(source))) {
    throw new Error(`The ${platform} source map does not list src/App.tsx`);
  }
  const unexpectedSources = sources.filter((source) => NON_PRODUCTION_SOURCE_PATTERN.test(source));
  if (unexpectedSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${unexpectedSources.join(', ')}`);
  }
}

function measureByteCount({ bundle, assets }: PlatformMetadata): number {
  const filePaths = new Set([bundle, ...assets.map((asset) => asset.path)]);
  return [...filePaths].reduce(
    (total, filePath) => total + statSync(path.join(OUTPUT_DIRECTORY, filePath)).size,
    0,
  );
}

const exportOptions = ['--platform', 'ios', '--platform', 'android', '--source-maps'];
if (!canCompileBytecode) exportOptions.push('--no-bytecode');
execFileSync('npx', ['expo', 'export', ...exportOptions], { stdio: 'inherit' });

const { fileMetadata } = readJson<{ fileMetadata: Record<string, PlatformMetadata> }>(
  'metadata.json',
);
for (const [platform, metadata] of Object.entries(fileMetadata)) {
  assertProductionSources(platform, metadata);
  const byteCount = measureByteCount(metadata);
  console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of code and assets`);
  if (platform === 'android' && canCompileBytecode && byteCount > MAX_ANDROID_BYTE_COUNT) {
    throw new Error(`Android is ${byteCount} bytes; expected at most ${MAX_ANDROID_BYTE_COUNT}`);
  }
}
