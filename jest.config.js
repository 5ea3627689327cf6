const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const ES_MODULE_PACKAGES = ['@noble', 'image-dimensions', 'p-limit', 'yocto-queue'];
const PHONE_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@?firebase',
  '@gorhom',
  '@sentry',
  '@shopify',
  'standard-navigation',
];
const ADAPTER_TESTS = 'src/platform';
const REACT_TESTS = ['src/components', 'src/hooks'];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/(\\.cache|dist|functions/lib)/'],
};

function getTestPatterns(directories) {
  return directories.map((directory) => `<rootDir>/${directory}/**/*.test.js`);
}

function getTransformIgnorePattern(transformedPackages) {
  return `/node_modules/(?!${transformedPackages.join('|')})`;
}

function createNodeProject(displayName, directories, options) {
  return {
    ...sharedOptions,
    displayName,
    testMatch: getTestPatterns(directories),
    // Only module syntax and JSX are compiled, so functions passed to `page.evaluate` stay intact.
    transform: {
      '\\.js$': [
        'babel-jest',
        {
          configFile: false,
          plugins: [
            ['@babel/plugin-transform-react-jsx', { runtime: 'automatic' }],
            '@babel/plugin-transform-modules-commonjs',
          ],
        },
      ],
    },
    transformIgnorePatterns: [getTransformIgnorePattern(ES_MODULE_PACKAGES), '/functions/lib/'],
    ...options,
  };
}

function createPhoneProject(displayName, preset, directories) {
  const { watchPlugins, ...projectPreset } = preset;
  return {
    ...projectPreset,
    ...sharedOptions,
    displayName,
    testMatch: getTestPatterns(directories),
    testEnvironment: '<rootDir>/tests/support/jest/phoneEnvironment.js',
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      getTransformIgnorePattern([...PHONE_PACKAGES, ...ES_MODULE_PACKAGES]),
      ...preset.transformIgnorePatterns.slice(1),
    ],
    moduleNameMapper: {
      ...preset.moduleNameMapper,
      // Jest ignores the `react-native` field that Metro follows to this component's source.
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/tests/support/jest/setUpPhone.js'],
  };
}

module.exports = {
  testTimeout: 180_000,
  projects: [
    createNodeProject(
      'unit',
      ['src', 'dev', 'functions', 'pdf-viewer', 'scripts', 'benchmarks', 'tests/configuration'],
      { testPathIgnorePatterns: ['/node_modules/', ADAPTER_TESTS, ...REACT_TESTS] },
    ),
    createPhoneProject('ios', iosPreset, [
      ADAPTER_TESTS,
      ...REACT_TESTS,
      'tests/acceptance',
      'tests/screens',
    ]),
    createPhoneProject('android', androidPreset, [ADAPTER_TESTS, 'tests/acceptance']),
    createNodeProject('server', ['tests/server', 'tests/integration'], {
      // The build that phones run, which is the only one with AsyncStorage persistence.
      moduleNameMapper: {
        '^firebase/auth$': '<rootDir>/node_modules/@firebase/auth/dist/rn/index.js',
      },
    }),
    createNodeProject('browser', ['tests/browser'], {
      globalSetup: '<rootDir>/tests/support/jest/setUpBrowser.js',
      globalTeardown: '<rootDir>/tests/support/jest/tearDownBrowser.js',
    }),
    createNodeProject('simulation', ['tests/simulation']),
  ],
};
