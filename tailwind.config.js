const path = require("node:path");
const plugin = require("tailwindcss/plugin");
const { BORDER_RADII, FONT_FAMILIES, TEXT_SIZES, THEME_COLORS } = require("./src/styles/tokens");

const mapEntries = (object, mapEntry) => Object.fromEntries(Object.entries(object).map(mapEntry));

const formatRgbChannels = (hexColor) => [1, 3, 5].map((index) => parseInt(hexColor.slice(index, index + 2), 16)).join(" ");

const createColorVariables = (colors) => mapEntries(colors, ([name, hexColor]) => [`--${name}`, formatRgbChannels(hexColor)]);

const themePlugin = plugin(({ addBase, addUtilities }) => {
  addBase({
    ":root": createColorVariables(THEME_COLORS.light),
    "@media (prefers-color-scheme: dark)": { ":root": createColorVariables(THEME_COLORS.dark) },
  });
  addUtilities(mapEntries(BORDER_RADII, ([name]) => [`.rounded-${name}`, { "-rn-border-curve": "continuous" }]));
});

module.exports = {
  // The paths are absolute because the preview runs Tailwind from dev/.
  content: ["App.js", "src/**/*.js"].map((pattern) => path.join(__dirname, pattern)),
  presets: [require("nativewind/preset")],
  // Without the fontWeight plugin, font-bold and font-semibold select a family only.
  corePlugins: { fontWeight: false },
  theme: {
    colors: {
      transparent: "transparent",
      ...mapEntries(THEME_COLORS.light, ([name]) => [name, `rgb(var(--${name}) / <alpha-value>)`]),
    },
    fontFamily: FONT_FAMILIES,
    fontSize: mapEntries(TEXT_SIZES, ([name, { fontSize, lineHeight }]) => [name, [`${fontSize}px`, `${lineHeight}px`]]),
    extend: {
      borderRadius: mapEntries(BORDER_RADII, ([name, radius]) => [name, `${radius}px`]),
    },
  },
  plugins: [themePlugin],
};
