import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

const PDFJS_DIRECTORY = 'node_modules/pdfjs-dist';
// The oldest browsers that the legacy build of pdf.js supports.
const BROWSER_TARGETS = ['safari16.4', 'chrome110'];
const RESOURCE_PATTERNS = {
  cmaps: /\.bcmap$/,
  standard_fonts: /\.(pfb|ttf)$/,
  wasm: /^(jbig2|openjpeg)\.wasm$/,
};

/** Bundles for a browser in memory. Returns a Map from file name to Buffer. */
export async function bundleFiles(options) {
  const { outputFiles } = await build({
    bundle: true,
    minify: true,
    format: 'iife',
    target: BROWSER_TARGETS,
    outdir: 'generated',
    write: false,
    // pdf.js reads `import.meta` only in Node.
    logOverride: { 'empty-import-meta': 'silent' },
    ...options,
  });
  return new Map(outputFiles.map((file) => [path.basename(file.path), Buffer.from(file.contents)]));
}

/** Returns everything that pdf.js loads on demand, as a Map from file name to Buffer. */
export async function collectPdfResources() {
  const resources = await bundleFiles({
    entryPoints: { 'pdf.worker': `./${PDFJS_DIRECTORY}/legacy/build/pdf.worker.mjs` },
  });
  for (const [directory, pattern] of Object.entries(RESOURCE_PATTERNS)) {
    const names = await readdir(path.join(PDFJS_DIRECTORY, directory));
    for (const name of names.filter((candidate) => pattern.test(candidate))) {
      resources.set(name, await readFile(path.join(PDFJS_DIRECTORY, directory, name)));
    }
  }
  return resources;
}
