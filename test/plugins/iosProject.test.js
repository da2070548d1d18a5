import { LOCALES } from "@/entities/settings";

import { createNativeProject } from "./nativeProject";

let project;

beforeAll(() => {
  project = createNativeProject("ios");
  project.runPrebuild();
});

afterAll(() => project.deleteDirectory());

const readMinifiedPlist = (filePath) => project.readFile(filePath).replace(/>\s+</g, "><");

test("declares no usage description", () => {
  expect(project.readFile("Tarn/Info.plist")).not.toContain("UsageDescription");
});

test("declares no entitlement", () => {
  expect(project.readFile("Tarn/Tarn.entitlements")).not.toContain("<key>");
});

test("does not expose the Documents directory through file sharing", () => {
  expect(readMinifiedPlist("Tarn/Info.plist")).not.toContain("<key>UIFileSharingEnabled</key><true/>");
});

test("excludes the database directory from backups before React Native starts", () => {
  const source = project.readFile("Tarn/AppDelegate.swift");

  expect(source).toMatch(/didFinishLaunchingWithOptions.*"SQLite".*isExcludedFromBackup = true.*setResourceValues.*startReactNative/s);
});

test("disables over-the-air updates", () => {
  expect(readMinifiedPlist("Tarn/Supporting/Expo.plist")).toContain("<key>EXUpdatesEnabled</key><false/>");
});

test("builds expo-sqlite with SQLCipher", () => {
  const properties = JSON.parse(project.readFile("Podfile.properties.json"));

  expect(properties["expo.sqlite.useSQLCipher"]).toBe("true");
});

test("declares each locale that the app supports", () => {
  const expectedItems = LOCALES.map((locale) => `<string>${locale}</string>`).join("");

  expect(readMinifiedPlist("Tarn/Info.plist")).toContain(`<key>CFBundleLocalizations</key><array>${expectedItems}</array>`);
});
