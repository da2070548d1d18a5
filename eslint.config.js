const { readdirSync } = require("node:fs");
const path = require("node:path");
const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const i18next = require("eslint-plugin-i18next");
const jest = require("eslint-plugin-jest");
const globals = require("globals");

// A layer imports only the layers after it. Route names are the one exception.
const LAYERS = ["navigation", "scenes", "components", "hooks", "store", "storage", "entities", "utils"];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: LAYERS.slice(index + 1).map((lowerLayer) => `src/${lowerLayer}`),
  from: `src/${layer}`,
  except: ["./routes.js"],
}));

const sceneZones = readdirSync(path.join(__dirname, "src/scenes")).map((scene) => ({
  target: `src/scenes/${scene}`,
  from: "src/scenes",
  except: [`./${scene}`],
}));

const IMPORT_ZONES = [
  ...layerZones,
  ...sceneZones,
  { target: ["src/navigation", "src/scenes", "src/components", "src/hooks"], from: "src/storage" },
  { target: ["src", "App.js"], from: "src/services" },
  { target: ["src", "assets", "App.js", "index.js"], from: ["dev", "test", "bench"] },
];

const NETWORK_GLOBALS = ["fetch", "XMLHttpRequest", "WebSocket", "EventSource"];
const NETWORK_MESSAGE = "Tarn makes no network request.";
const HERMES_MESSAGE = "Hermes does not implement this.";

const ITERATOR_HELPER_SELECTOR =
  "MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]" +
  "[object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name='Object'])";

const TEXT_PROPS = [
  "aria-label",
  "accessibilityHint",
  "placeholder",
  "caption",
  "description",
  "hint",
  "text",
  ".*[lL]abel",
  ".*[tT]itle",
  ".*[mM]essage",
];

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "android/", "ios/", "coverage/", "test-results/"]),
  expoConfig,
  {
    settings: { "import/resolver": { typescript: { project: path.join(__dirname, "jsconfig.json") } } },
    rules: {
      eqeqeq: "error",
      "prefer-const": "error",
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", "internal", "parent", "sibling"],
          pathGroups: [
            { pattern: "@assets/**", group: "internal", position: "before" },
            { pattern: "@/**", group: "internal" },
          ],
          pathGroupsExcludedImportTypes: [],
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ["src/**/*.js", "assets/**/*.js", "App.js", "index.js"],
    plugins: { i18next },
    rules: {
      "no-console": "error",
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      "i18next/no-literal-string": [
        "error",
        { mode: "jsx-only", "jsx-attributes": { include: TEXT_PROPS }, callees: { exclude: ["t", "format.*", "includes"] } },
      ],
      "no-restricted-globals": ["error", ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE }))],
      "no-restricted-imports": [
        "error",
        { name: "react-native", importNames: ["Modal", "Alert"], message: "These are separate windows above the lock screen. Use Sheet." },
        { name: "lucide-react-native", message: "Import from lucide-react-native/icons/<name>, or the bundle holds every icon." },
        { name: "expo/fetch", message: NETWORK_MESSAGE },
      ],
      "no-restricted-properties": [
        "error",
        ...NETWORK_GLOBALS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        { property: "toSorted", message: HERMES_MESSAGE },
        { property: "groupBy", message: HERMES_MESSAGE },
        { object: "RegExp", property: "escape", message: HERMES_MESSAGE },
        { object: "Intl", allowProperties: ["Collator", "DateTimeFormat", "NumberFormat"], message: HERMES_MESSAGE },
      ],
      "no-restricted-syntax": [
        "error",
        { selector: "Literal[regex.flags=/v/]", message: HERMES_MESSAGE },
        { selector: "Property[key.name='signDisplay']", message: HERMES_MESSAGE },
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  {
    files: ["*.config.js", "dev/*.config.js", "plugins/**/*.js", "bench/**/*.js", "test/**/*.js"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["test/**/*.js"],
    ignores: ["test/e2e/**"],
    extends: [jest.configs["flat/recommended"]],
  },
]);
