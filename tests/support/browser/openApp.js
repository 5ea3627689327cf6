import { createIdToken } from '../../../dev/fakes/identityProvider';
import { HOME_TIME_ZONE } from '../../../dev/sampleData/items';

export const PHONE_SCREEN = {
  viewport: { width: 390, height: 844 },
  insets: { top: 47, bottom: 34 },
};
export const SMALL_PHONE_SCREEN = {
  viewport: { width: 320, height: 568 },
  insets: { top: 20, bottom: 0 },
};

const EMULATOR_URL_PATTERN = /^https?:\/\/[^/]+\/(functions|\w+\.googleapis\.com)\//;
const ACTION_TIMEOUT_MS = 60_000;
const NAVIGATION_TIMEOUT_MS = 120_000;

/** Runs in the page before the app does. */
function installTestHooks({ nowMs }) {
  Object.defineProperty(navigator, 'onLine', { get: () => !sessionStorage.getItem('isOffline') });
  let app;
  Object.defineProperty(globalThis, 'valise', {
    get: () => app,
    set(value) {
      app = value;
      if (nowMs) {
        app.dependencies.clock.setNowMs(nowMs);
      }
    },
  });
}

/**
 * Opens the dev entry on a new device: a browser context with a phone's screen. It is signed in as
 * `account` when given. `nowMs` sets the clock; other options go to `newContext`.
 */
export async function openApp(
  browser,
  { account, path = '/', nowMs, beforeLoad, ...contextOptions } = {},
) {
  const context = await browser.newContext({
    baseURL: process.env.VALISE_WEB_URL,
    viewport: PHONE_SCREEN.viewport,
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: HOME_TIME_ZONE,
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    ...contextOptions,
  });
  context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  context.setDefaultNavigationTimeout(NAVIGATION_TIMEOUT_MS);
  const page = await context.newPage();
  const devTools = await context.newCDPSession(page);
  const errors = [];
  let isOnline = true;

  function recordError(text) {
    const summary = text
      .replace(/ \(?https?:\S+/g, '')
      .split('\n')
      .slice(0, 4)
      .join('\n');
    if (!errors.includes(summary)) {
      errors.push(summary);
    }
  }
  page.on('pageerror', (error) => recordError(error.stack ?? error.message));
  page.on('console', (message) => {
    if (message.text().startsWith('Reported error:')) {
      recordError(message.text());
    }
  });
  await page.addInitScript(installTestHooks, { nowMs });
  await page.route(EMULATOR_URL_PATTERN, (route) =>
    isOnline ? route.fallback() : route.abort('internetdisconnected'),
  );
  // A dev server must not reload the page when a source file changes.
  await page.routeWebSocket(/\/(hot|message)/, () => {});

  /** Calls `callback(services, argument)` in the page, with the object of `useServices()`. */
  async function evaluate(callback, argument) {
    const servicesHandle = await page.evaluateHandle(() => globalThis.valise.getServices());
    return servicesHandle.evaluate(callback, argument);
  }

  async function waitUntilRendered() {
    await page.waitForFunction(() => document.querySelector('#root [role]'));
  }

  const app = {
    page,
    context,
    /** Uncaught and reported errors. */
    errors,
    evaluate,
    async navigate(href) {
      await page.evaluate((target) => globalThis.valise.router.navigate(target), href);
    },
    /** Restarts the app, at `restartPath` when given. Storage and connectivity remain. */
    async restart(restartPath) {
      await (restartPath ? page.goto(restartPath) : page.reload());
      await waitUntilRendered();
    },
    /** Signs in without the account chooser and waits for the first sync. */
    async signIn(identity) {
      await evaluate(async ({ identityProvider, session }, idToken) => {
        const { requestIdToken } = identityProvider;
        identityProvider.requestIdToken = async () => idToken;
        await session.signIn();
        identityProvider.requestIdToken = requestIdToken;
        const { recordStore, sync } = await session.waitForAccount();
        await recordStore.waitUntilLoaded();
        await sync.run();
      }, createIdToken(identity));
    },
    /** Disconnects or reconnects the emulators. The app's own bundle and assets stay reachable. */
    async setOnline(value) {
      isOnline = value;
      await page.evaluate((isConnected) => {
        sessionStorage.setItem('isOffline', isConnected ? '' : 'true');
        window.dispatchEvent(new Event(isConnected ? 'online' : 'offline'));
      }, value);
    },
    async setScreen({ viewport, insets }) {
      await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
      await page.setViewportSize(viewport);
    },
    close: () => context.close(),
  };

  await app.setScreen({ ...PHONE_SCREEN, viewport: page.viewportSize() });
  await beforeLoad?.(app);
  await app.restart(account ? '/' : path);
  if (account) {
    await app.signIn(account);
    if (path !== '/') {
      await app.navigate(path);
    }
  }
  return app;
}
