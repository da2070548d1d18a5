const { CodeGenerator } = require("expo/config-plugins");

/**
 * Returns the Kotlin or Swift `source` with `lines` inserted above the first line that matches the `anchor` pattern.
 * `tag` marks the inserted block, so that a repeated prebuild does not duplicate it. Throws if no line matches.
 */
module.exports = function insertBeforeAnchor(source, { anchor, lines, tag }) {
  return CodeGenerator.mergeContents({ src: source, newSrc: lines.join("\n"), anchor, offset: 0, tag, comment: "//" }).contents;
};
