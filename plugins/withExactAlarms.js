const { withAndroidManifest } = require('expo/config-plugins');

const PERMISSIONS = [
  { 'android:name': 'android.permission.USE_EXACT_ALARM' },
  { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
];

/** Without one of these permissions, Android 12 and later deliver reminders late. */
module.exports = function withExactAlarms(config) {
  return withAndroidManifest(config, (modConfig) => {
    const { manifest } = modConfig.modResults;
    const names = PERMISSIONS.map((attributes) => attributes['android:name']);
    manifest['uses-permission'] = [
      ...(manifest['uses-permission'] ?? []).filter(({ $ }) => !names.includes($['android:name'])),
      ...PERMISSIONS.map((attributes) => ({ $: attributes })),
    ];
    return modConfig;
  });
};
