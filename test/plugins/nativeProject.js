import { execFileSync } from "node:child_process";
import fs from "node:fs";
import os from "node:os";
import path from "node:path";

const PROJECT_ROOT = path.resolve(__dirname, "../..");
const NODE_MODULES_DIRECTORY = path.join(PROJECT_ROOT, "node_modules");
const PREBUILD_INPUTS = ["app.json", "package.json", "plugins", "assets/images"];

function runExpoScript(scriptName, args, workingDirectory) {
  return execFileSync(process.execPath, [path.join(NODE_MODULES_DIRECTORY, "expo/bin", scriptName), ...args], {
    cwd: workingDirectory,
    env: { ...process.env, CI: "1", EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
    stdio: "pipe",
  });
}

/** Copies the prebuild inputs to a temporary directory. File paths are relative to the `platform` directory that `runPrebuild` generates there. */
export function createNativeProject(platform) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), "tarn-prebuild-"));
  for (const input of PREBUILD_INPUTS) {
    fs.cpSync(path.join(PROJECT_ROOT, input), path.join(directory, input), { recursive: true });
  }
  fs.symlinkSync(NODE_MODULES_DIRECTORY, path.join(directory, "node_modules"), "junction");

  const resolvePath = (filePath) => path.join(directory, platform, filePath);
  return {
    resolvePath,
    readFile: (filePath) => fs.readFileSync(resolvePath(filePath), "utf8"),
    runPrebuild: () => runExpoScript("cli", ["prebuild", "--no-install", "--platform", platform], directory),
    deleteDirectory: () => fs.rmSync(directory, { recursive: true }),
  };
}

function queryAutolinking(command) {
  return JSON.parse(runExpoScript("autolinking", [command, "--platform", "android", "--json"], PROJECT_ROOT));
}

/** Returns the path of each source manifest of React Native, the Expo modules and the other autolinked libraries. */
export function findLibraryManifests() {
  const { modules } = queryAutolinking("resolve");
  const { dependencies, reactNativePath } = queryAutolinking("react-native-config");
  const libraryDirectories = new Set([
    path.join(reactNativePath, "ReactAndroid"),
    ...modules.flatMap((expoModule) => expoModule.projects).map((project) => project.sourceDir),
    ...Object.values(dependencies).map((dependency) => dependency.platforms.android.sourceDir),
  ]);
  return [...libraryDirectories]
    .flatMap((directory) => fs.readdirSync(directory, { recursive: true }).map((filePath) => path.join(directory, filePath)))
    .filter((filePath) => path.basename(filePath).match(/^AndroidManifest.*\.xml$/));
}
