import path from "node:path";

import insertBeforeAnchor from "../../plugins/insertBeforeAnchor";
import withAndroidBackupExclusion from "../../plugins/withAndroidBackupExclusion";
import withDebugInternetPermission from "../../plugins/withDebugInternetPermission";
import withEmojiCompatDisabled from "../../plugins/withEmojiCompatDisabled";
import withIosBackupExclusion from "../../plugins/withIosBackupExclusion";
import withSecureWindow from "../../plugins/withSecureWindow";

const getMods = (plugin) => plugin({ name: "Tarn", slug: "tarn" }).mods;
const runMod = (mod, modResults) => mod({ modResults, modRequest: { platformProjectRoot: path.join(__dirname, "missing") } });

test("withSecureWindow throws when MainActivity has no super.onCreate call", async () => {
  const { mainActivity } = getMods(withSecureWindow).android;

  await expect(runMod(mainActivity, { contents: "class MainActivity {}" })).rejects.toThrow(/Failed to match.*onCreate/);
});

test("withIosBackupExclusion throws when AppDelegate creates no ReactNativeDelegate", async () => {
  const { appDelegate } = getMods(withIosBackupExclusion).ios;

  await expect(runMod(appDelegate, { contents: "class AppDelegate {}" })).rejects.toThrow(/Failed to match.*ReactNativeDelegate/);
});

test.each([
  ["withAndroidBackupExclusion", withAndroidBackupExclusion],
  ["withEmojiCompatDisabled", withEmojiCompatDisabled],
])("%s throws when the manifest has no application element", async (_name, plugin) => {
  const { manifest } = getMods(plugin).android;

  await expect(runMod(manifest, { manifest: { $: {} } })).rejects.toThrow("missing the required MainApplication element");
});

test("withDebugInternetPermission throws when a debug manifest is missing", async () => {
  const { dangerous } = getMods(withDebugInternetPermission).android;

  await expect(runMod(dangerous)).rejects.toThrow(/debug.AndroidManifest\.xml/);
});

test("insertBeforeAnchor is idempotent", () => {
  const options = { anchor: /start\(\)/, lines: ["configure()"], tag: "example" };
  const source = insertBeforeAnchor("start()", options);

  expect(insertBeforeAnchor(source, options)).toBe(source);
});
