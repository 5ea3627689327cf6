import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { build } from 'esbuild';

// A running emulator restarts every function when a file in lib/ is written.
async function writeChangedFile({ path: filePath, contents }) {
  if (existsSync(filePath) && (await readFile(filePath)).equals(contents)) {
    return;
  }
  const temporaryPath = `${filePath}.${process.pid}.tmp`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, contents);
  await rename(temporaryPath, filePath);
}

/** Bundles functions/src and src/domain into functions/lib. Run it from the project root. */
export async function buildFunctions() {
  const { outputFiles } = await build({
    entryPoints: ['functions/src/index.js'],
    outdir: 'functions/lib',
    bundle: true,
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    external: ['firebase-admin', 'firebase-functions'],
    write: false,
  });
  await Promise.all(outputFiles.map(writeChangedFile));
}
