import { launchBrowser } from '../../scripts/chromium';
import { createSceneRunner } from '../screenshots/createSceneRunner';
import { findAccessibilityIssues } from '../screenshots/findAccessibilityIssues';
import { loadScenes } from '../screenshots/loadScenes';

let browser;
let openScene;

beforeAll(async () => {
  browser = await launchBrowser();
  openScene = createSceneRunner(browser);
});

afterAll(() => browser.close());

test.each(loadScenes())(
  '$name has roles, labels, 44 pt targets and 4.5:1 contrast',
  async (scene) => {
    const app = await openScene(scene);
    const issues = await findAccessibilityIssues(app);
    await app.close();
    expect(issues).toEqual([]);
  },
);
