import { buildFunctions } from '../functions/build';
import { buildViewer } from '../pdf-viewer/build';

/** Builds the generated files. The viewer comes first, because the functions serve its page. */
export async function buildAll() {
  await buildViewer();
  await buildFunctions();
}

export const main = buildAll;
