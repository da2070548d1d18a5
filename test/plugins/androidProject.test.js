import { AndroidConfig, XML } from "expo/config-plugins";

import { LOCALES } from "@/entities/settings";
import { THEME_COLORS } from "@/styles/tokens";

import { createNativeProject, findLibraryManifests } from "./nativeProject";

const { getMainApplicationMetaDataValue, getMainApplicationOrThrow, readAndroidManifestAsync } = AndroidConfig.Manifest;

let project;

beforeAll(() => {
  project = createNativeProject("android");
  project.runPrebuild();
});

afterAll(() => project.deleteDirectory());

const readManifest = (sourceSet) => readAndroidManifestAsync(project.resolvePath(`app/src/${sourceSet}/AndroidManifest.xml`));
const readApplication = async () => getMainApplicationOrThrow(await readManifest("main"));
const readResource = (filePath) => XML.parseXMLAsync(project.readFile(`app/src/main/res/${filePath}`));
const getName = (element) => element.$["android:name"];
const getPermissions = ({ manifest }) => [...(manifest["uses-permission"] ?? []), ...(manifest["uses-permission-sdk-23"] ?? [])];
const isRemoved = (element) => element.$["tools:node"] === "remove";

async function readRemovedPermissionNames() {
  const manifest = await readManifest("main");
  return getPermissions(manifest).filter(isRemoved).map(getName);
}

async function readLibraryPermissionNames() {
  const manifests = await Promise.all(findLibraryManifests().map((manifestPath) => XML.readXMLAsync({ path: manifestPath })));
  return manifests.flatMap(getPermissions).map(getName);
}

describe("permissions", () => {
  test("requests none in the main manifest", async () => {
    const permissions = getPermissions(await readManifest("main"));

    expect(permissions.filter((permission) => !isRemoved(permission)).map(getName)).toEqual([]);
  });

  test("removes every permission that a library declares", async () => {
    const removedNames = await readRemovedPermissionNames();
    const declaredNames = await readLibraryPermissionNames();

    expect(declaredNames).not.toHaveLength(0);
    expect(declaredNames.filter((name) => !removedNames.includes(name))).toEqual([]);
  });

  // Gradle downloads androidx.biometric for expo-secure-store, so its manifest is not in node_modules.
  test.each(["USE_BIOMETRIC", "USE_FINGERPRINT"])("removes %s, which androidx.biometric declares", async (name) => {
    expect(await readRemovedPermissionNames()).toContain(`android.permission.${name}`);
  });

  test.each(["debug", "debugOptimized"])("restores INTERNET in the %s manifest", async (buildType) => {
    const permissions = getPermissions(await readManifest(buildType));

    expect(permissions).toContainEqual({ $: { "android:name": "android.permission.INTERNET", "tools:node": "replace" } });
  });
});

describe("backups", () => {
  test("disables allowBackup", async () => {
    const application = await readApplication();

    expect(application.$["android:allowBackup"]).toBe("false");
  });

  test("references the data extraction rules in the manifest", async () => {
    const application = await readApplication();

    expect(application.$["android:dataExtractionRules"]).toBe("@xml/data_extraction_rules");
  });

  test.each(["cloud-backup", "device-transfer"])("excludes the domains of the database and the key from %s", async (section) => {
    const { "data-extraction-rules": rules } = await readResource("xml/data_extraction_rules.xml");

    expect(rules[section][0].exclude).toContainEqual({ $: { domain: "file", path: "." } });
    expect(rules[section][0].exclude).toContainEqual({ $: { domain: "sharedpref", path: "." } });
  });
});

test("sets FLAG_SECURE in MainActivity.onCreate, before the content view exists", () => {
  const source = project.readFile("app/src/main/java/app/tarn/journal/MainActivity.kt");

  expect(source).toMatch(/fun onCreate\([^}]*window\.addFlags\([\w.]*FLAG_SECURE\)[^}]*super\.onCreate\(/);
});

test("removes EmojiCompatInitializer", async () => {
  const application = await readApplication();
  const provider = application.provider.find((element) => getName(element) === "androidx.startup.InitializationProvider");

  expect(provider["meta-data"].filter(isRemoved).map(getName)).toEqual(["androidx.emoji2.text.EmojiCompatInitializer"]);
});

test("disables over-the-air updates", async () => {
  expect(getMainApplicationMetaDataValue(await readManifest("main"), "expo.modules.updates.ENABLED")).toBe("false");
});

test("disables predictive back", async () => {
  const application = await readApplication();

  expect(application.$["android:enableOnBackInvokedCallback"]).toBe("false");
});

test("builds expo-sqlite with SQLCipher", () => {
  expect(project.readFile("gradle.properties")).toContain("expo.sqlite.useSQLCipher=true");
});

test("declares each locale that the app supports", async () => {
  const { "locale-config": localeConfig } = await readResource("xml/locales_config.xml");

  expect(localeConfig.locale.map(getName)).toEqual(LOCALES);
});

test.each([
  ["light", "values"],
  ["dark", "values-night"],
])("uses the %s background token for the splash screen", async (theme, resourceDirectory) => {
  const { resources } = await readResource(`${resourceDirectory}/colors.xml`);

  expect(resources.color).toContainEqual({ $: { name: "splashscreen_background" }, _: THEME_COLORS[theme].background });
});
