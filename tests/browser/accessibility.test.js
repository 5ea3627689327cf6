import { launchBrowser } from '../../scripts/chromium';
import { createSceneRunner } from '../screenshots/createSceneRunner';
import { findAccessibilityIssues } from '../screenshots/findAccessibilityIssues';
import { loadScenes } from '../screenshots/loadScenes';

const SEEDING_TIMEOUT_MS = 300_000;

// Every scene takes about two seconds, so by default only the main screens are checked: those that
// are also captured on a small phone. VALISE_ALL_SCENES=1 checks every state of every screen.
const scenes = loadScenes().filter(
  (scene) => process.env.VALISE_ALL_SCENES || scene.hasSmallVariant,
);

let browser;
let openScene;

async function auditScene(scene) {
  const app = await openScene(scene);
  const issues = await findAccessibilityIssues(app);
  await app.close();
  return issues;
}

beforeAll(async () => {
  browser = await launchBrowser();
  openScene = createSceneRunner(browser);
  const firstApp = await openScene({ name: 'sample-data' });
  await firstApp.close();
}, SEEDING_TIMEOUT_MS);

afterAll(() => browser.close());

test('the audit finds faint text, a missing label, a missing role and a small target', async () => {
  const faultyHtml = `
    <div style="position: fixed; top: 0; background: #fff">
      <p style="color: #bbb">Faint text</p>
      <button style="width: 20px; height: 20px"></button>
      <div tabindex="0">Press</div>
    </div>`;
  const issues = await auditScene({
    account: 'signedOut',
    prepare: ({ page }) =>
      page.evaluate((html) => document.body.insertAdjacentHTML('beforeend', html), faultyHtml),
  });
  expect(new Set(issues.map((issue) => issue.split(':')[0]))).toEqual(
    new Set(['color-contrast', 'button-name', 'control-role', 'target-size']),
  );
});

test.each(scenes)('$name has roles, labels, 44 pt targets and 4.5:1 contrast', async (scene) => {
  expect(await auditScene(scene)).toEqual([]);
});
