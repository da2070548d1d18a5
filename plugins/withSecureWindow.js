const { withMainActivity } = require("expo/config-plugins");

const insertBeforeAnchor = require("./insertBeforeAnchor");

/**
 * Sets FLAG_SECURE, which blanks the app in Android's app switcher and blocks screenshots.
 * expo-screen-capture sets the same flag, but adds three permissions and crashes on Android 14 when they are blocked.
 */
module.exports = function withSecureWindow(config) {
  return withMainActivity(config, (modConfig) => {
    modConfig.modResults.contents = insertBeforeAnchor(modConfig.modResults.contents, {
      anchor: /super\.onCreate\(/,
      lines: ["    window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)"],
      tag: "tarn-secure-window",
    });
    return modConfig;
  });
};
