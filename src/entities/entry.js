import { findPassage, normalizeSearchText } from "@/utils/search";
import { collapseWhitespace, truncateText } from "@/utils/text";
import { RECORD_TEXT_FIELDS } from "./thoughtRecord";

// An entry is a note or a thought record, distinguished by `kind`.

const MAX_PREVIEW_LENGTH = 160;

// About as much of a title as a narrow card shows. A match beyond it needs its own passage.
const VISIBLE_TITLE_LENGTH = 40;

const formatPreview = (text) => collapseWhitespace(truncateText(text.trim(), MAX_PREVIEW_LENGTH));

export function getEntryText(entry) {
  return entry.kind === "note" ? entry.body : RECORD_TEXT_FIELDS.map((field) => entry[field]).join("\n");
}

/** Returns the title and the excerpt of an entry's card. A note's title is its first line, and a record's is its situation. */
export function getEntryPreview(entry) {
  if (entry.kind === "record") {
    return { title: formatPreview(entry.situation), excerpt: formatPreview(entry.balancedThought || entry.automaticThought) };
  }
  const [firstLine, ...otherLines] = entry.body.trim().split("\n");
  return { title: formatPreview(firstLine), excerpt: formatPreview(otherLines.join(" ")) };
}

/** Returns the preview of a search result, whose excerpt is the passage around a term that the title does not show. */
export function getSearchPreview(entry, terms) {
  const preview = getEntryPreview(entry);
  if (terms.length === 0) return preview;
  const visibleTitle = normalizeSearchText(truncateText(preview.title, VISIBLE_TITLE_LENGTH));
  const hiddenTerms = terms.filter((term) => !visibleTitle.includes(term));
  if (hiddenTerms.length === 0) return preview;
  return { ...preview, excerpt: findPassage(getEntryText(entry), hiddenTerms) ?? preview.excerpt };
}

/** Orders entries as the Journal lists them: by entryDate, then createdAt, then id, each descending. */
export function compareEntries(first, second) {
  const field = ["entryDate", "createdAt", "id"].find((name) => first[name] !== second[name]);
  if (!field) return 0;
  return first[field] > second[field] ? -1 : 1;
}
