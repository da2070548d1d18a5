// The design tokens. Tailwind, SVG drawings and navigation all read them from here.

const SHARED_COLORS = {
  "on-header": "#FFFFFF",
  "on-header-muted": "#D5E7EA",
  "on-header-danger": "#FFCFC9",
  "mood-1": "#F08D80",
  "mood-2": "#F6B06E",
  "mood-3": "#F7DA72",
  "mood-4": "#B9E092",
  "mood-5": "#63C28E",
  "on-mood": "#12343B",
};

export const THEME_COLORS = {
  light: {
    ...SHARED_COLORS,
    background: "#F3F8F8",
    surface: "#FFFFFF",
    "surface-muted": "#E4EFF1",
    border: "#D3E2E4",
    text: "#12343B",
    "text-muted": "#4C686E",
    primary: "#1F5560",
    "on-primary": "#FFFFFF",
    header: "#1F5560",
    "header-raised": "#376F7B",
    accent: "#FBEBD7",
    "on-accent": "#5C3D14",
    danger: "#A8322A",
    "danger-surface": "#FBE9E6",
    "mood-none": "#E1E6E7",
  },
  dark: {
    ...SHARED_COLORS,
    background: "#0D1B1E",
    surface: "#16292D",
    "surface-muted": "#1F383D",
    border: "#2B474D",
    text: "#E6F1F2",
    "text-muted": "#A0BABE",
    primary: "#8FD0DB",
    "on-primary": "#0B2A30",
    header: "#153B43",
    "header-raised": "#2A5A64",
    accent: "#3A3022",
    "on-accent": "#F6DDB8",
    danger: "#F2A199",
    "danger-surface": "#3B2626",
    "mood-none": "#2C393B",
  },
};

// One family a weight: Android falls back to the system font when a loaded font is given a fontWeight.
export const FONT_FAMILIES = {
  regular: "SourceSans3_400Regular",
  italic: "SourceSans3_400Regular_Italic",
  semibold: "SourceSans3_600SemiBold",
  bold: "SourceSans3_700Bold",
};

// Below a line height of 1.26 em, iOS clips the accents of this font's capitals, such as İ and Š.
export const TEXT_SIZES = {
  figure: { fontSize: 36, lineHeight: 46 },
  title: { fontSize: 28, lineHeight: 36 },
  question: { fontSize: 24, lineHeight: 31 },
  heading: { fontSize: 19, lineHeight: 26 },
  writing: { fontSize: 18, lineHeight: 27 },
  input: { fontSize: 17, lineHeight: 22 },
  body: { fontSize: 16, lineHeight: 22 },
  detail: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 18 },
};

export const BORDER_RADII = { sheet: 24, card: 20, chip: 16, cell: 12 };

export const FLOATING_SHADOW = "0 6px 16px rgba(11, 42, 48, 0.22)";
