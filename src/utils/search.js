import { collapseWhitespace, truncateText } from "./text";

export const MAX_QUERY_LENGTH = 200;

const PASSAGE_LEAD_LENGTH = 24;
const PASSAGE_LENGTH = 160;

// Combining accents, variation selectors, the soft hyphen, the zero-width space and NUL.
const IGNORED_CHARACTER_PATTERN = /[\u0300-\u036f]|[\ufe0e\ufe0f]|[\u00ad\u200b\0]/g;

// Characters that Unicode decomposition does not reduce to what a plain keyboard types.
const REPLACEMENTS = [
  [/ł/, "l"],
  [/ı/, "i"],
  [/ß/, "ss"],
  [/œ/, "oe"],
  [/æ/, "ae"],
  [/ø/, "o"],
  [/[‘’‚ʼ´`]/, "'"],
  [/[“”„«»]/, '"'],
  [/[‐‑–—−]/, "-"],
];

// On Android, normalize() and toLowerCase() cross JNI, so each distinct character is converted only once.
const normalizedCharacters = new Map();

function normalizeCharacter(character) {
  if (!normalizedCharacters.has(character)) {
    const lowercase = character.toLowerCase();
    const replacement = REPLACEMENTS.find(([pattern]) => pattern.test(lowercase))?.[1];
    normalizedCharacters.set(character, replacement ?? lowercase.normalize("NFKD").toLowerCase().replace(IGNORED_CHARACTER_PATTERN, ""));
  }
  return normalizedCharacters.get(character);
}

/** Removes case, accents and typographic variants. The result is stored, so changing this function needs a migration. */
export function normalizeSearchText(text) {
  return text.replace(/[^a-z0-9 ]/gu, normalizeCharacter);
}

export function parseSearchTerms(query) {
  return [...new Set(normalizeSearchText(query).match(/\S+/g))];
}

/** Splits `text` into `{ text, isMatch }` segments, where a match is an occurrence of one of the normalized `terms`. */
export function splitByMatches(text, terms) {
  const characters = Array.from(text);
  const normalizedText = normalizeSearchText(text);
  const isMatchedUnit = new Array(normalizedText.length).fill(false);
  for (const term of terms) {
    for (let index = normalizedText.indexOf(term); index !== -1; index = normalizedText.indexOf(term, index + 1)) {
      isMatchedUnit.fill(true, index, index + term.length);
    }
  }

  const segments = [];
  let normalizedIndex = 0;
  for (const character of characters) {
    const normalizedLength = normalizeCharacter(character).length;
    const lastSegment = segments.at(-1);
    const isMatch = isMatchedUnit.slice(normalizedIndex, normalizedIndex + normalizedLength).includes(true);
    // A combining accent has no normalized length, and stays with its letter.
    if (lastSegment && (normalizedLength === 0 || lastSegment.isMatch === isMatch)) lastSegment.text += character;
    else segments.push({ text: character, isMatch });
    normalizedIndex += normalizedLength;
  }
  return segments;
}

/** Returns a short passage of `text` that begins a few words before the first of `terms`, or null when none occurs. */
export function findPassage(text, terms) {
  const singleLine = collapseWhitespace(text).trim();
  const segments = splitByMatches(singleLine, terms);
  if (!segments.some((segment) => segment.isMatch)) return null;

  const matchIndex = segments[0].isMatch ? 0 : segments[0].text.length;
  if (matchIndex <= PASSAGE_LEAD_LENGTH) return truncateText(singleLine, PASSAGE_LENGTH);

  const leadingWords = singleLine.slice(matchIndex - PASSAGE_LEAD_LENGTH, matchIndex).replace(/^\S*\s?/, "");
  return `…${truncateText(leadingWords + singleLine.slice(matchIndex), PASSAGE_LENGTH)}`;
}
