import { readFile } from 'node:fs/promises';
import { gzipSync } from 'node:zlib';
import kebabCase from 'lodash/kebabCase';
import { darkColors, lightColors } from '../src/theme/colors';
import { bundleFiles } from './bundling';

const FONT_WEIGHTS = ['400Regular', '600SemiBold'];

function declareColors(colors) {
  const declarations = Object.entries(colors).map(
    ([name, value]) => `--${kebabCase(name)}:${value}`,
  );
  return `:root{${declarations.join(';')}}`;
}

/** Returns the public page's assets as a Map from file name to gzip bytes. */
export async function buildPublicAssets(pdfResources) {
  // Splitting keeps pdf.js out of the script that shows the preview.
  const scripts = await bundleFiles({
    entryPoints: { page: 'pdf-viewer/public/index.js' },
    format: 'esm',
    splitting: true,
  });
  const styles = await bundleFiles({
    entryPoints: { page: 'pdf-viewer/public/index.css' },
    external: ['*.ttf'],
    banner: {
      css: `${declareColors(lightColors)}@media(prefers-color-scheme:dark){${declareColors(darkColors)}}`,
    },
  });
  const assets = new Map([...scripts, ...styles, ...pdfResources]);
  for (const weight of FONT_WEIGHTS) {
    const name = `WorkSans_${weight}.ttf`;
    assets.set(name, await readFile(`node_modules/@expo-google-fonts/work-sans/${weight}/${name}`));
  }
  return new Map([...assets].map(([name, bytes]) => [name, gzipSync(bytes, { level: 9 })]));
}
