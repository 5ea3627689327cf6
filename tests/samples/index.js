// Usage: npm run check:samples -- <directory>
// The directory's manifest.json lists { file, mimeType, sizeBytes, pageCount, width, height,
// password, word }, with null for what does not apply. Sizes are those of the upright image.
import assert from 'node:assert/strict';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { launchBrowser } from '../../scripts/chromium';
import { detectMimeType } from '../../src/domain/fileType';
import { createAccountIdentity } from '../support/accounts';
import { openApp } from '../support/browser/openApp';
import { startServers } from '../support/browser/startServers';
import { checkSample } from './checkSample';

const SCREENSHOT_DIRECTORY = 'screenshots/samples';

/** Returns the line that reports the outcome for `sample`. */
async function runSample(app, directory, sample) {
  const buffer = await readFile(path.join(directory, sample.file));
  assert.equal(buffer.length, sample.sizeBytes);
  assert.equal(detectMimeType(buffer), sample.mimeType);
  try {
    await checkSample(app, sample, buffer);
    return `passed      ${sample.file}`;
  } finally {
    await app.page.screenshot({ path: path.join(SCREENSHOT_DIRECTORY, `${sample.file}.png`) });
    await app.restart('/');
  }
}

export async function main([directory]) {
  if (!directory) throw new Error('Usage: npm run check:samples -- <directory>');
  const samples = JSON.parse(await readFile(path.join(directory, 'manifest.json'), 'utf8'));
  const servers = await startServers();
  const browser = await launchBrowser();
  try {
    const app = await openApp(browser, { account: createAccountIdentity(), deviceScaleFactor: 2 });
    await app.setOnline(false);
    for (const sample of samples) {
      try {
        console.log(await runSample(app, directory, sample));
      } catch (error) {
        console.error(`FAILED      ${sample.file}: ${error.message}`);
        process.exitCode = 1;
      }
    }
    console.log(`The viewer's last screen for each file is in ${SCREENSHOT_DIRECTORY}/`);
  } finally {
    await browser.close();
    await Promise.all(servers.map((server) => server.stop()));
  }
}
