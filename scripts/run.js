// Usage: node scripts/run.js <entry> [arguments]
// Bundles an ES-module entry, so that it can import src/ and dev/ the way Metro resolves them, and
// calls its exported `main(arguments)`. The working directory is the project root.
const fs = require('node:fs');
const path = require('node:path');
const esbuild = require('esbuild');

async function runEntry([entryPath, ...args]) {
  process.chdir(path.join(__dirname, '..'));
  process.setSourceMapsEnabled(true);
  const outputPath = path.resolve('.cache/scripts', `${process.pid}.js`);
  await esbuild.build({
    entryPoints: [entryPath],
    outfile: outputPath,
    bundle: true,
    packages: 'external',
    platform: 'node',
    format: 'cjs',
    target: 'node20',
    loader: { '.js': 'jsx' },
    jsx: 'automatic',
    sourcemap: 'inline',
  });
  process.on('exit', () => fs.rmSync(outputPath, { force: true }));
  await require(outputPath).main(args);
}

runEntry(process.argv.slice(2)).catch((error) => {
  console.error(error);
  process.exit(1);
});
