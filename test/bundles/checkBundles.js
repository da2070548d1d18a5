// Checks the output of `npm run build:native -- --source-maps`.
const assert = require("node:assert/strict");
const { readFileSync, statSync } = require("node:fs");
const path = require("node:path");

const PROJECT_DIRECTORY = path.join(__dirname, "../..");
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "dist");
const MAX_BUNDLE_BYTES = 7_000_000;
const FORBIDDEN_SOURCE_PATTERNS = [/^(dev|test|bench)\//, /node_modules\/(sql\.js|@signalapp)\//];

const readJson = (filePath) => JSON.parse(readFileSync(filePath, "utf8"));

/** Returns the path of each module in the bundle, relative to the project. */
function listSources(bundlePath) {
  return readJson(`${bundlePath}.map`).sources.map((source) => source.replace(`${PROJECT_DIRECTORY}/`, "").replace(/^\//, ""));
}

function checkBundle(platform) {
  const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, "metadata.json"));
  const bundlePath = path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle);
  const sources = listSources(bundlePath);
  const forbiddenSources = sources.filter((source) => FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source)));
  const byteCount = statSync(bundlePath).size;

  // The patterns would match nothing if the source map wrote its paths in another form.
  assert.ok(sources.includes("App.js"), `The ${platform} source map must list App.js relative to the project`);
  assert.equal(forbiddenSources.length, 0, `The ${platform} bundle contains development code: ${forbiddenSources.join(", ")}`);
  assert.equal(path.extname(bundlePath), ".hbc", `The ${platform} bundle must be Hermes bytecode, received ${bundlePath}`);
  assert.ok(byteCount < MAX_BUNDLE_BYTES, `The ${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, received ${byteCount}`);
  console.log(`${platform}: ${byteCount} bytes, ${sources.length} modules, no development code`);
}

checkBundle("android");
checkBundle("ios");
