import * as fc from "fast-check";
import { findPassage, normalizeSearchText, parseSearchTerms, splitByMatches } from "@/utils/search";
import { assertProperty, createTextArbitrary } from "../helpers/properties";

test.each([
  ["Бабушка, ещё", "бабушка, еще"],
  ["Ačiū Łódź", "aciu lodz"],
  ["IŞIK ışık İyi", "isik isik iyi"],
  ["Straße STRAẞE", "strasse strasse"],
  ["Cœur ŒUF", "coeur oeuf"],
  ["don’t „so“ – «so»", `don't "so" - "so"`],
  ["cafe\u0301", "cafe"],
  ["ﬁne", "fine"],
  ["100% 😀", "100% 😀"],
])("normalizeSearchText converts %j to %j", (text, expected) => {
  expect(normalizeSearchText(text)).toBe(expected);
});

test.each([
  ["  Work\nLONG ", ["work", "long"]],
  ["ačiū aciu", ["aciu"]],
  ["wo\0rk", ["work"]],
  ["   ", []],
])("parseSearchTerms splits %j into %j", (query, expected) => {
  expect(parseSearchTerms(query)).toEqual(expected);
});

describe("splitByMatches", () => {
  test.each([
    ["work long", "Long day at work", "<Long> day at <work>"],
    ["angst", "Prüfungsangst", "Prüfungs<angst>"],
    ["strasse leer", "Die Straße war leer", "Die <Straße> war <leer>"],
    ["iyi", "😀 İyi", "😀 <İyi>"],
    ["cafe", "cafe\u0301 noir", "<cafe\u0301> noir"],
    ["ana", "bananas", "b<anana>s"],
    ["eur", "cœur", "c<œur>"],
  ])("for %j, marks %j as %j", (query, text, expected) => {
    const segments = splitByMatches(text, parseSearchTerms(query));
    expect(segments.map((segment) => (segment.isMatch ? `<${segment.text}>` : segment.text)).join("")).toBe(expected);
  });

  test("keeps any text unchanged", () => {
    assertProperty(
      fc.property(fc.oneof(createTextArbitrary(40), fc.string({ unit: "binary" })), createTextArbitrary(3), (text, query) => {
        const segments = splitByMatches(text, parseSearchTerms(query));
        expect(segments.map((segment) => segment.text).join("")).toBe(text);
      }),
    );
  });

  test("marks a segment exactly when a term occurs", () => {
    assertProperty(
      fc.property(createTextArbitrary(20), createTextArbitrary(2), (text, query) => {
        const terms = parseSearchTerms(query);
        const hasTerm = terms.some((term) => normalizeSearchText(text).includes(term));
        expect(splitByMatches(text, terms).some((segment) => segment.isMatch)).toBe(hasTerm);
      }),
    );
  });
});

describe("findPassage", () => {
  test("returns null when no term occurs", () => {
    expect(findPassage("Long day at work", ["sleep"])).toBeNull();
  });

  test("starts at the beginning when the match is near it", () => {
    expect(findPassage("Long day\n\nat work", ["work"])).toBe("Long day at work");
  });

  test("starts at a whole word shortly before a later match", () => {
    expect(findPassage("It rained through the entire afternoon and then my sister called", ["sister"])).toBe("…afternoon and then my sister called");
  });

  test("ends after 160 characters", () => {
    expect(findPassage("a".repeat(500), ["a"])).toBe(`${"a".repeat(160)}…`);
  });
});
