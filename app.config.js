const FUNCTIONS_REGION = 'us-central1';

function readSetting(name) {
  const value = process.env[name]?.trim();
  if (!value) {
    throw new Error(`Missing configuration: set ${name}. See .env.example.`);
  }
  return value;
}

function readHttpsUrl(name) {
  const value = readSetting(name);
  if (!URL.canParse(value) || new URL(value).protocol !== 'https:') {
    throw new Error(`Invalid configuration: ${name} must be an https:// URL.`);
  }
  return value.replace(/\/+$/, '');
}

/** Adds the settings of one deployment to app.json. */
module.exports = ({ config }) => {
  const applicationId = readSetting('VALISE_APPLICATION_ID');
  const projectId = readSetting('VALISE_FIREBASE_PROJECT_ID');
  return {
    ...config,
    // Google redirects to <applicationId>:/oauthredirect.
    scheme: [config.scheme, applicationId],
    ios: { ...config.ios, bundleIdentifier: applicationId },
    android: { ...config.android, package: applicationId },
    // The plugin adds source map upload to native builds, which fails without these settings.
    plugins: [...config.plugins, ...(process.env.SENTRY_ORG ? ['@sentry/react-native/expo'] : [])],
    extra: {
      firebase: { projectId, apiKey: readSetting('VALISE_FIREBASE_API_KEY') },
      functionsBaseUrl: process.env.VALISE_FUNCTIONS_URL
        ? readHttpsUrl('VALISE_FUNCTIONS_URL')
        : `https://${FUNCTIONS_REGION}-${projectId}.cloudfunctions.net`,
      googleClientIds: {
        ios: readSetting('VALISE_GOOGLE_IOS_CLIENT_ID'),
        android: readSetting('VALISE_GOOGLE_ANDROID_CLIENT_ID'),
      },
      sentryDsn: readHttpsUrl('VALISE_SENTRY_DSN'),
    },
  };
};
