import fs from 'node:fs';
import path from 'node:path';
import { buildAll } from './build';
import { runExpo } from './processes';
import { findForbiddenSources, readPlaceholderEnvironment } from './releaseBundle';

const OUTPUT_DIRECTORY = 'dist';

function checkBundle(platform, { bundle }) {
  const sourceMapPath = path.join(OUTPUT_DIRECTORY, `${bundle}.map`);
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const forbiddenSources = findForbiddenSources(sources);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} bundle contains ${forbiddenSources.join(', ')}`);
  }
  // Without its source map, the directory holds exactly what a phone receives.
  fs.rmSync(sourceMapPath);
  console.log(`The ${platform} bundle has ${sources.length} modules, none from dev/.`);
}

/** Exports the production entry for both platforms with placeholder configuration. */
export async function main(args) {
  await buildAll();
  const exportArguments = ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY, ...args];
  // The Hermes compiler has no build for Linux on Arm.
  if (process.platform === 'linux' && process.arch === 'arm64') {
    exportArguments.push('--no-bytecode');
  }
  await runExpo(exportArguments, { env: readPlaceholderEnvironment() });
  const metadataPath = path.join(OUTPUT_DIRECTORY, 'metadata.json');
  const { fileMetadata } = JSON.parse(fs.readFileSync(metadataPath, 'utf8'));
  Object.entries(fileMetadata).forEach(([platform, metadata]) => checkBundle(platform, metadata));
}
