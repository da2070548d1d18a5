const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const { ensureToolsAvailable, getMainApplicationOrThrow } = AndroidConfig.Manifest;

const PROVIDER_NAME = "androidx.startup.InitializationProvider";

// tools:node="merge" keeps the initializers that other libraries register with this provider.
const STARTUP_PROVIDER = {
  $: {
    "android:name": PROVIDER_NAME,
    "android:authorities": "${applicationId}.androidx-startup",
    "android:exported": "false",
    "tools:node": "merge",
  },
  "meta-data": [{ $: { "android:name": "androidx.emoji2.text.EmojiCompatInitializer", "tools:node": "remove" } }],
};

/** Removes EmojiCompatInitializer, which can make Google Play services download a font on behalf of the app. */
module.exports = function withEmojiCompatDisabled(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = getMainApplicationOrThrow(ensureToolsAvailable(modConfig.modResults));
    const otherProviders = (application.provider ?? []).filter((provider) => provider.$["android:name"] !== PROVIDER_NAME);
    application.provider = [...otherProviders, STARTUP_PROVIDER];
    return modConfig;
  });
};
