const fs = require("node:fs");
const path = require("node:path");

const { AndroidConfig, withDangerousMod } = require("expo/config-plugins");

const { ensureToolsAvailable, readAndroidManifestAsync, writeAndroidManifestAsync } = AndroidConfig.Manifest;

const DEBUG_BUILD_TYPES = ["debug", "debugOptimized"];
const INTERNET_PERMISSION = "android.permission.INTERNET";

async function addInternetPermission(manifestPath) {
  if (!fs.existsSync(manifestPath)) throw new Error(`Expected a debug manifest at ${manifestPath}`);
  const { manifest } = ensureToolsAvailable(await readAndroidManifestAsync(manifestPath));
  const otherPermissions = (manifest["uses-permission"] ?? []).filter((permission) => permission.$["android:name"] !== INTERNET_PERMISSION);
  // tools:node="replace" overrides the main manifest's tools:node="remove".
  manifest["uses-permission"] = [...otherPermissions, { $: { "android:name": INTERNET_PERMISSION, "tools:node": "replace" } }];
  await writeAndroidManifestAsync(manifestPath, { manifest });
}

/** Restores the blocked INTERNET permission in debug builds, which load their bundle from Metro. Throws if a debug manifest is missing. */
module.exports = function withDebugInternetPermission(config) {
  return withDangerousMod(config, [
    "android",
    async (modConfig) => {
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(modConfig.modRequest.platformProjectRoot, "app/src", buildType, "AndroidManifest.xml"));
      }
      return modConfig;
    },
  ]);
};
