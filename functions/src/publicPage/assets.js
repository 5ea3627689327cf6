import { readFile, readdir } from 'node:fs/promises';
import path from 'node:path';

// Relative to the functions source directory, the working directory of a function.
const ASSET_DIRECTORY = 'generated/publicPage';

/** Sends one of the gzip files that `buildViewer` generates. */
export async function sendAsset(response, name) {
  const assetNames = await readdir(ASSET_DIRECTORY);
  if (!assetNames.includes(name)) {
    response.sendStatus(404);
    return;
  }
  response
    .type(path.extname(name))
    // Assets hold no user data, so a browser may keep them and revalidate.
    .set({ 'Content-Encoding': 'gzip', 'Cache-Control': 'no-cache' })
    .send(await readFile(path.join(ASSET_DIRECTORY, name)));
}
