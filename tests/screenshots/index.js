// Usage: npm run screenshots -- [pattern] [--sheet] [--light]
// `pattern` is a regular expression for scene or area names, `--sheet` adds contact sheets and
// `--light` omits the dark theme. With VALISE_WEB_URL and the emulator variables set, the servers
// at those addresses are used. A scene with `hasSmallVariant` is also captured at 320x568 and with
// text at 200%.
import { parseArgs } from 'node:util';
import pLimit from 'p-limit';
import { launchBrowser } from '../../scripts/chromium';
import { PHONE_SCREEN, SMALL_PHONE_SCREEN } from '../support/browser/openApp';
import { startServers } from '../support/browser/startServers';
import { writeContactSheets } from './contactSheet';
import { createSceneRunner } from './createSceneRunner';
import { emulateFontScale } from './emulateFontScale';
import { loadScenes } from './loadScenes';

const OUTPUT_DIRECTORY = 'screenshots';
const SCALE = 2;
const CONCURRENT_SCENE_COUNT = 2;
const LARGE_FONT_SCALE = 2;
const VARIANT_SETTLING = { quietPeriodMs: 200, timeoutMs: 1500 };

async function captureScene(openScene, scene, colorSchemes) {
  const app = await openScene(scene);
  const paths = [];

  async function captureVariant(suffix, variantColorSchemes) {
    for (const colorScheme of variantColorSchemes) {
      await app.page.emulateMedia({ colorScheme });
      await app.waitUntilSettled(VARIANT_SETTLING);
      const path = `${OUTPUT_DIRECTORY}/${scene.name}${suffix}-${colorScheme}.png`;
      await app.page.screenshot({ path });
      paths.push(path);
    }
  }

  await captureVariant('', colorSchemes);
  if (scene.hasSmallVariant) {
    await app.setScreen(SMALL_PHONE_SCREEN);
    await captureVariant('-small', colorSchemes);
    await app.setScreen(PHONE_SCREEN);
    await app.waitUntilSettled(VARIANT_SETTLING);
    await emulateFontScale(app.page, LARGE_FONT_SCALE);
    await captureVariant('-large-text', ['light']);
  }
  await app.close();
  if (app.errors.length > 0 && !scene.isErrorExpected) {
    throw new Error(app.errors.join('\n'));
  }
  console.log(scene.name);
  return paths;
}

export async function main(args) {
  const { values, positionals } = parseArgs({
    args,
    options: { sheet: { type: 'boolean' }, light: { type: 'boolean' } },
    allowPositionals: true,
  });
  const [pattern = '.'] = positionals;
  const scenes = loadScenes(new RegExp(pattern));
  if (scenes.length === 0) {
    throw new Error(`No scene matches "${pattern}"`);
  }
  const servers = await startServers();
  const browser = await launchBrowser();
  const openScene = createSceneRunner(browser, { deviceScaleFactor: SCALE });
  const colorSchemes = values.light ? ['light'] : ['light', 'dark'];

  const runLimited = pLimit(CONCURRENT_SCENE_COUNT);
  const pathsByScene = await Promise.all(
    scenes.map((scene) =>
      runLimited(captureScene, openScene, scene, colorSchemes).catch((error) => {
        console.error(`${scene.name} failed: ${error.message}`);
        process.exitCode = 1;
        return [];
      }),
    ),
  );
  if (values.sheet) {
    const sheetName = pattern.match(/[\w-]+/)?.[0] ?? 'all';
    const pathPrefix = `${OUTPUT_DIRECTORY}/sheet-${sheetName}`;
    console.log((await writeContactSheets(pathsByScene.flat(), pathPrefix, SCALE)).join('\n'));
  }
  await browser.close();
  await Promise.all(servers.map((server) => server.stop()));
}
