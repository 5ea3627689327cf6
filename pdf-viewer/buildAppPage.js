import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { bundleFiles } from './bundling';

function getHashSource(content) {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

function embedResource([name, bytes]) {
  const base64 = gzipSync(bytes, { level: 9 }).toString('base64');
  return `<script type="application/gzip" id="${name}">${base64}</script>`;
}

/** Returns the HTML that the app's web view runs. Its policy allows no network request. */
export async function buildAppPage(pdfResources) {
  const files = await bundleFiles({
    entryPoints: ['pdf-viewer/app/index.js', 'pdf-viewer/app/index.css'],
  });
  const script = files.get('index.js').toString();
  const style = files.get('index.css').toString();
  const policy = [
    "default-src 'none'",
    `script-src ${getHashSource(script)} 'wasm-unsafe-eval'`,
    `style-src ${getHashSource(style)}`,
    'worker-src blob:',
    'img-src blob:',
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');

  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta http-equiv="Content-Security-Policy" content="${policy}">
<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1, user-scalable=no">
<title>Valise</title>
<style>${style}</style>
</head>
<body>
<main class="stage"></main>
${[...pdfResources].map(embedResource).join('\n')}
<script>${script}</script>
</body>
</html>
`;
}
