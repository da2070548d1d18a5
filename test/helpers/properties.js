import * as fc from "fast-check";

const SEED = 20_270_128;

/** Checks `property` on the same `numRuns` inputs in every run. */
export const assertProperty = (property, numRuns = 200) => fc.assert(property, { seed: SEED, numRuns });

// Letters that normalization changes, expands or drops, and the characters that are special in LIKE, GLOB or SQL.
const CHARACTERS = [..."aAeEéoœsßiIıİłЁе😀 \n%_*?[]^-\\'’\"", "\u0301"];

export const createTextArbitrary = (maxLength) => fc.string({ unit: fc.constantFrom(...CHARACTERS), maxLength, size: "max" });
