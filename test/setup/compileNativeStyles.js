const { execFileSync } = require("node:child_process");
const { cssToReactNativeRuntime } = require("react-native-css-interop/css-to-rn");

/** Compiles the Tailwind classes as Metro does for a phone, once a run, and passes the result to the workers. */
module.exports = function compileNativeStyles({ rootDir }) {
  const css = execFileSync(process.execPath, [require.resolve("tailwindcss/lib/cli"), "--input", "src/styles/global.css"], {
    cwd: rootDir,
    env: { ...process.env, NATIVEWIND_OS: "ios" },
    stdio: "pipe",
  });
  process.env.NATIVE_STYLES_JSON = JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16, ignorePropertyWarningRegex: ["^--tw-"] }));
};
