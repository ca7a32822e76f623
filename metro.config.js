const { getSentryExpoConfig } = require('@sentry/react-native/metro');

// Expo's default config, plus the debug id that links a bundle to its uploaded source map.
module.exports = getSentryExpoConfig(__dirname);
