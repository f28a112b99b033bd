import assert from 'node:assert/strict';
import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from './expo-cli';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_BYTE_COUNT = 5_500_000;
const MAX_ASSET_BYTE_COUNT = 1_500_000;

/** Source map paths start at the project root. */
const PHONE_ENTRY_SOURCE = '/index.ts';
const DEVELOPMENT_SOURCE_PATTERN =
  /^\/(dev|test|e2e|bench|scripts)\/|\.test\.tsx?$/;

type Platform = (typeof PLATFORMS)[number];

interface ExportMetadata {
  fileMetadata: Record<
    Platform,
    { bundle: string; assets: { path: string }[] }
  >;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1e6).toFixed(2)} MB`;
}

function checkSize(
  label: string,
  filePaths: string[],
  maxByteCount: number,
): void {
  const byteCount = filePaths.reduce(
    (total, filePath) => total + statSync(filePath).size,
    0,
  );
  const summary = `${label}: ${formatMegabytes(byteCount)}, limit ${formatMegabytes(maxByteCount)}`;
  assert.ok(byteCount <= maxByteCount, summary);
  console.log(summary);
}

function checkSources(sourceMapPath: string): void {
  const { sources }: { sources: string[] } = JSON.parse(
    readFileSync(sourceMapPath, 'utf8'),
  );
  // Fails if the path format changes, which would disable the next assertion.
  assert.ok(
    sources.includes(PHONE_ENTRY_SOURCE),
    `${sourceMapPath} must list ${PHONE_ENTRY_SOURCE}`,
  );
  assert.deepEqual(
    sources.filter(source => DEVELOPMENT_SOURCE_PATTERN.test(source)),
    [],
  );
}

function checkExport(outputDirectory: string): void {
  const { fileMetadata }: ExportMetadata = JSON.parse(
    readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'),
  );
  for (const platform of PLATFORMS) {
    const { bundle, assets } = fileMetadata[platform];
    const bundlePath = path.join(outputDirectory, bundle);
    const assetPaths = new Set(
      assets.map(asset => path.join(outputDirectory, asset.path)),
    );
    assert.equal(path.extname(bundlePath), '.hbc');
    checkSources(`${bundlePath}.map`);
    checkSize(`${platform} bytecode`, [bundlePath], MAX_BYTECODE_BYTE_COUNT);
    checkSize(`${platform} assets`, [...assetPaths], MAX_ASSET_BYTE_COUNT);
  }
}

export function checkBundles(): void {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'keyplate-export-'));
  try {
    // As in a release build, source maps move debug data out of the bytecode.
    runExpo([
      'export',
      ...PLATFORMS.flatMap(platform => ['--platform', platform]),
      '--source-maps',
      '--output-dir',
      outputDirectory,
    ]);
    checkExport(outputDirectory);
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}
