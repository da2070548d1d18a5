const androidPreset = require("jest-expo/android/jest-preset");
const iosPreset = require("jest-expo/ios/jest-preset");

const PATH_ALIASES = {
  "^@/(.*)$": "<rootDir>/src/$1",
  "^@assets/(.*)$": "<rootDir>/assets/$1",
};

// Name prefixes of the packages that ship ES modules or JSX.
const TRANSFORMED_PACKAGES = [
  "react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "@gorhom",
  "@miblanchard",
  "@reduxjs",
  "immer",
  "react-redux",
  "react-error-boundary",
  "lucide-react-native",
];

function createScreenProject(platform, { watchPlugins, ...preset }, testDirectories) {
  return {
    ...preset,
    displayName: platform,
    testMatch: testDirectories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
    clearMocks: true,
    resolver: "react-native-worklets/jest/resolver",
    transform: { ...preset.transform, "\\.mjs$": "babel-jest" },
    transformIgnorePatterns: [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join("|")}))`],
    moduleNameMapper: {
      "\\.css$": "<rootDir>/test/setup/registerNativeStyles.js",
      // The worklets in these two packages work only when Babel compiles them from source.
      "^(@gorhom/bottom-sheet|react-native-reanimated)$": "<rootDir>/node_modules/$1/src",
      ...preset.moduleNameMapper,
    },
    globalSetup: "<rootDir>/test/setup/compileNativeStyles.js",
    setupFiles: [...preset.setupFiles, "react-native-gesture-handler/jestSetup"],
    setupFilesAfterEnv: ["<rootDir>/test/setup/nativeModules.js", "<rootDir>/test/setup/guards.js"],
  };
}

module.exports = {
  testTimeout: 60_000,
  // A worker's heap grows with each file that loads React Native.
  workerIdleMemoryLimit: "700MB",
  projects: [
    {
      displayName: "node",
      testMatch: ["<rootDir>/test/{entities,faults,locales,plugins,storage,utils}/**/*.test.js"],
      transform: { "\\.js$": ["babel-jest", { configFile: false, plugins: ["@babel/plugin-transform-modules-commonjs"] }] },
      moduleNameMapper: PATH_ALIASES,
    },
    createScreenProject("ios", iosPreset, ["acceptance", "app", "scenes", "ios"]),
    createScreenProject("android", androidPreset, ["acceptance", "android"]),
  ],
};
