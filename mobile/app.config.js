const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// A server on the shop's own network has no certificate. iOS allows that as it is.
const withPlainHttp = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    application.$['android:usesCleartextTraffic'] = 'true';
    return mod;
  });

module.exports = ({ config }) =>
  withPlainHttp({
    ...config,
    android: {
      ...config.android,
      // The sale queue and the customers must not be copied to a Google account.
      allowBackup: false,
      blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
    },
    locales: { ar: './i18n/permission-texts.ar.json' },
    extra: { ...config.extra, serverAddress: process.env.API_URL },
  });
