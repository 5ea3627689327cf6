import path from 'node:path';
import { act, render } from '@testing-library/react-native';
import { ExpoRoot, router, usePathname } from 'expo-router';
import { requireContext } from 'expo-router/internal/testing';
import { Platform } from 'react-native';
import { ServicesProvider } from '../../src/hooks/ServicesProvider';
import { createTestDevice } from './createTestDevice';
import { holdLongTimers } from './longTimers';

const routeContext = requireContext(path.resolve('app'));

// The first run compiles every route, which must not count against the timeout of a test.
routeContext.keys().forEach(routeContext);

// Services update the stores from short timers and network responses, which `act` cannot wrap.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

holdLongTimers();

/**
 * Renders the real routes on a test device. `prepare(device)` runs after sign-in and before the
 * first render. Other options are those of `createTestDevice`.
 */
export async function launchApp({ isSignedIn = true, url = '/', prepare, ...options } = {}) {
  const device = await createTestDevice({ platformName: Platform.OS, ...options });
  let pathname = null;
  let rendering = null;

  function PathnameObserver({ children }) {
    pathname = usePathname();
    return children;
  }

  async function renderRoutes(location) {
    rendering = render(
      <ServicesProvider appServices={device.appServices}>
        <ExpoRoot context={routeContext} location={location} wrapper={PathnameObserver} />
      </ServicesProvider>,
    );
    await act(async () => {});
  }

  if (isSignedIn) {
    await device.signIn();
  }
  await prepare?.(device);
  await renderRoutes(url);

  return {
    ...device,
    getPathname: () => pathname,
    navigate: (href) => act(async () => router.navigate(href)),
    goBack: () => act(async () => router.back()),
    /** Kills and relaunches the app. `whileStopped(device)` runs in between. */
    async restart({ url: location = '/', whileStopped } = {}) {
      rendering.unmount();
      await device.stop();
      await whileStopped?.(device);
      await device.start();
      await renderRoutes(location);
    },
  };
}
