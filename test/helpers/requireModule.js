const path = require("node:path");
const { createJiti } = require("jiti");

const ROOT_DIRECTORY = path.join(__dirname, "../..");

/** Loads the app's ES modules in plain Node, outside Metro and Jest. A relative path starts at the project root. */
exports.requireModule = createJiti(path.join(ROOT_DIRECTORY, "index.js"), { alias: { "@": path.join(ROOT_DIRECTORY, "src") } });
