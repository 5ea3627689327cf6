import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import omit from 'lodash/omit';
import createAppConfig from '../../app.config';
import appJson from '../../app.json';
import { readPlaceholderEnvironment } from '../../scripts/releaseBundle';

const PLACEHOLDERS = readPlaceholderEnvironment();
const REQUIRED_NAMES = Object.keys(PLACEHOLDERS).filter((name) => name.startsWith('VALISE_'));

function evaluateConfig(environment) {
  jest.replaceProperty(process, 'env', environment);
  return createAppConfig({ config: appJson.expo });
}

afterEach(() => jest.restoreAllMocks());

describe('settings', () => {
  test.each(REQUIRED_NAMES)('a missing %s fails with its name', (name) => {
    expect(() => evaluateConfig(omit(PLACEHOLDERS, name))).toThrow(`set ${name}`);
  });

  test.each(['VALISE_FUNCTIONS_URL', 'VALISE_SENTRY_DSN'])('%s must use TLS', (name) => {
    expect(() => evaluateConfig({ ...PLACEHOLDERS, [name]: 'http://example.com' })).toThrow(
      `${name} must be an https:// URL`,
    );
  });

  test('the functions default to the TLS address of the Firebase project', () => {
    expect(evaluateConfig(PLACEHOLDERS).extra.functionsBaseUrl).toBe(
      'https://us-central1-placeholder-project.cloudfunctions.net',
    );
  });

  test('every referenced asset exists', () => {
    const assetPaths = JSON.stringify(appJson).match(/\.\/assets\/[\w.-]+/g);
    expect(assetPaths.filter((assetPath) => !fs.existsSync(assetPath))).toEqual([]);
  });
});

describe('generated native projects', () => {
  let ios;
  let android;
  let extra;

  beforeAll(() => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
      { env: { ...process.env, ...PLACEHOLDERS, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
    );
    const config = JSON.parse(output);
    ({ ios, android } = config._internal.modResults);
    ({ extra } = config);
  });

  const getApplication = () => android.manifest.manifest.application[0];
  const findPermission = (name) =>
    android.manifest.manifest['uses-permission'].find(
      ({ $ }) => $['android:name'] === `android.permission.${name}`,
    )?.$;

  test('iOS may deliver time-sensitive notifications', () => {
    expect(ios.entitlements['com.apple.developer.usernotifications.time-sensitive']).toBe(true);
  });

  test.each(['Camera', 'PhotoLibrary', 'FaceID'])('iOS explains the %s permission', (name) => {
    expect(ios.infoPlist[`NS${name}UsageDescription`]).toMatch(/^Valise /);
  });

  test('iOS does not ask for the microphone', () => {
    expect(ios.infoPlist).not.toHaveProperty('NSMicrophoneUsageDescription');
  });

  test('iOS allows only TLS', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });

  test('iOS runs the background task', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  });

  test('iOS uses the scene lifecycle', () => {
    expect(ios.infoPlist).toHaveProperty('UIApplicationSceneManifest.UISceneConfigurations');
  });

  test('Android allows only TLS', () => {
    expect(getApplication().$['android:usesCleartextTraffic']).toBe('false');
  });

  test('Android makes no backup, which could not be decrypted', () => {
    expect(getApplication().$['android:allowBackup']).toBe('false');
  });

  test('Android schedules exact alarms on every version', () => {
    expect(findPermission('USE_EXACT_ALARM')).toBeDefined();
    expect(findPermission('SCHEDULE_EXACT_ALARM')['android:maxSdkVersion']).toBe('32');
  });

  test.each(['READ_MEDIA_IMAGES', 'RECORD_AUDIO', 'SYSTEM_ALERT_WINDOW', 'WRITE_SETTINGS'])(
    'Android blocks %s',
    (name) => {
      expect(findPermission(name)['tools:node']).toBe('remove');
    },
  );

  test('Android keeps DETECT_SCREEN_CAPTURE, which expo-screen-capture needs at start-up', () => {
    expect(findPermission('DETECT_SCREEN_CAPTURE')).toBeUndefined();
  });

  test('Android raises the size of AsyncStorage', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '2048',
    });
  });

  test('the router has no /_sitemap route', () => {
    expect(extra.router.sitemap).toBe(false);
  });

  test('a right-to-left system language does not mirror the English screens', () => {
    expect(ios.infoPlist.ExpoLocalization_supportsRTL).toBe(false);
    expect(android.strings.resources.string).toContainEqual(
      expect.objectContaining({
        $: expect.objectContaining({ name: 'ExpoLocalization_supportsRTL' }),
        _: 'false',
      }),
    );
  });

  test('both platforms receive the Google redirect', () => {
    const applicationId = PLACEHOLDERS.VALISE_APPLICATION_ID;
    const intentFilters = getApplication().activity[0]['intent-filter'];
    expect(intentFilters.flatMap(({ data = [] }) => data)).toContainEqual({
      $: { 'android:scheme': applicationId },
    });
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(applicationId);
  });
});

describe.each(['.', 'dev'])('autolinking in %s', (projectDirectory) => {
  test.each(['apple', 'android'])('links the launch shortcut module on %s', (platform) => {
    const output = execFileSync(
      process.execPath,
      [require.resolve('expo/bin/autolinking'), 'resolve', '--platform', platform, '--json'],
      { cwd: projectDirectory },
    );
    const packageNames = JSON.parse(output).modules.map(({ packageName }) => packageName);
    expect(packageNames).toEqual(expect.arrayContaining(['launch-shortcut', 'expo-quick-actions']));
  });
});
