const { withAppDelegate } = require("expo/config-plugins");

const insertBeforeAnchor = require("./insertBeforeAnchor");

// The attribute needs an existing directory. A failure is only logged: a backup would hold ciphertext, and the next launch retries.
const SWIFT_LINES = [
  "    do {",
  "      let documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]",
  '      var databaseDirectoryURL = documentsURL.appendingPathComponent("SQLite", isDirectory: true)',
  "      try FileManager.default.createDirectory(at: databaseDirectoryURL, withIntermediateDirectories: true)",
  "      var resourceValues = URLResourceValues()",
  "      resourceValues.isExcludedFromBackup = true",
  "      try databaseDirectoryURL.setResourceValues(resourceValues)",
  "    } catch {",
  '      NSLog("Failed to set isExcludedFromBackup on Documents/SQLite: %@", error.localizedDescription)',
  "    }",
];

/** Excludes Documents/SQLite, expo-sqlite's default directory, from iOS backups. No JavaScript API sets this attribute. */
module.exports = function withIosBackupExclusion(config) {
  return withAppDelegate(config, (modConfig) => {
    modConfig.modResults.contents = insertBeforeAnchor(modConfig.modResults.contents, {
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      lines: SWIFT_LINES,
      tag: "tarn-backup-exclusion",
    });
    return modConfig;
  });
};
