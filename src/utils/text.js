const SURROGATE_PAIR_PATTERN = /[\uD800-\uDBFF][\uDC00-\uDFFF]/g;

export function countCodePoints(text) {
  return text.length - (text.match(SURROGATE_PAIR_PATTERN)?.length ?? 0);
}

/** expo-sqlite truncates a bound string at its first NUL character. */
export function removeNulCharacters(text) {
  return text.replaceAll("\0", "");
}

export function cleanText(text) {
  return removeNulCharacters(text).trim();
}

export function collapseWhitespace(text) {
  return text.replace(/\s+/g, " ");
}

/** Returns at most `maxLength` code points of `text`, followed by an ellipsis when some were dropped. */
export function truncateText(text, maxLength) {
  // A code point takes at most two UTF-16 units, so the rest of a long text is never split.
  const prefix = Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join("");
  return prefix.length < text.length ? `${prefix.trimEnd()}…` : text;
}
