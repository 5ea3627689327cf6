const { expo } = require('../app.json');

const APPLICATION_ID = 'com.example.valise.dev';

/** The release configuration under another identity, with no service settings and HTTP allowed. */
module.exports = () => {
  const config = JSON.parse(JSON.stringify(expo).replaceAll('"./', '"../'));
  return {
    ...config,
    name: `${config.name} Dev`,
    slug: `${config.slug}-dev`,
    platforms: [...config.platforms, 'web'],
    web: { output: 'single', favicon: config.icon },
    ios: {
      ...config.ios,
      bundleIdentifier: APPLICATION_ID,
      infoPlist: {
        ...config.ios.infoPlist,
        NSAppTransportSecurity: { NSAllowsLocalNetworking: true },
      },
    },
    android: { ...config.android, package: APPLICATION_ID },
  };
};
