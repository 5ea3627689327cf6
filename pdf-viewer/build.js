import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { buildAppPage } from './buildAppPage';
import { buildPublicAssets } from './buildPublicAssets';
import { collectPdfResources } from './bundling';

const APP_OUTPUT_DIRECTORY = 'pdf-viewer/generated';
const PUBLIC_OUTPUT_DIRECTORY = 'functions/generated/publicPage';
const INPUT_HASH_PATH = path.join(APP_OUTPUT_DIRECTORY, 'inputs.sha256');
const EXTERNAL_INPUT_PATHS = [
  'package-lock.json',
  'src/domain/limits.js',
  'src/domain/viewerProtocol.js',
  'src/i18n/locales/en/documents.js',
  'src/theme/colors.js',
];

export const VIEWER_HTML_PATH = path.join(APP_OUTPUT_DIRECTORY, 'viewer.html');

function computeInputHash() {
  const sourcePaths = readdirSync('pdf-viewer', { recursive: true })
    .filter((name) => /\.(js|css)$/.test(name))
    .map((name) => path.join('pdf-viewer', name));
  const hash = createHash('sha256');
  for (const inputPath of [...sourcePaths.sort(), ...EXTERNAL_INPUT_PATHS]) {
    hash.update(readFileSync(inputPath));
  }
  return hash.digest('hex');
}

function hasContent(filePath, bytes) {
  return existsSync(filePath) && readFileSync(filePath).equals(bytes);
}

/** Makes `directory` hold exactly `files`. Unchanged files stay untouched for file watchers. */
function writeDirectory(directory, files) {
  mkdirSync(directory, { recursive: true });
  for (const name of readdirSync(directory).filter((candidate) => !files.has(candidate))) {
    rmSync(path.join(directory, name));
  }
  for (const [name, bytes] of files) {
    const filePath = path.join(directory, name);
    if (!hasContent(filePath, bytes)) writeFileSync(filePath, bytes);
  }
}

/** Generates the app's viewer page and the public page's assets, unless they are up to date. */
export async function buildViewer() {
  const inputHash = Buffer.from(computeInputHash());
  if (hasContent(INPUT_HASH_PATH, inputHash) && existsSync(PUBLIC_OUTPUT_DIRECTORY)) return;

  const pdfResources = await collectPdfResources();
  const html = Buffer.from(await buildAppPage(pdfResources));
  writeDirectory(PUBLIC_OUTPUT_DIRECTORY, await buildPublicAssets(pdfResources));
  writeDirectory(APP_OUTPUT_DIRECTORY, new Map([[path.basename(VIEWER_HTML_PATH), html]]));
  writeFileSync(INPUT_HASH_PATH, inputHash);
}
