const REGULAR_VIEWPORT = { width: 390, height: 844 };
const SMALL_VIEWPORT = { width: 320, height: 568 };

// A variant is a name, and the fixture options under which the tours run.
export const THEME_VARIANTS = ["light", "dark"].map((colorScheme) => ({ name: colorScheme, options: { colorScheme, viewport: REGULAR_VIEWPORT } }));

export function createSmallScreenVariant(language) {
  return { name: `${language}-small`, options: { language, viewport: SMALL_VIEWPORT } };
}

export function createLargeTextVariant(language) {
  return { name: `${language}-large-text`, options: { language, viewport: REGULAR_VIEWPORT, fontScale: 2 } };
}
