export const STROKE_WIDTH = 2.6;

// Values for strokeDasharray. Round line caps turn the near-zero dash of DOTTED into a dot.
export const DOTTED = [0.1, 6.5];
export const DASHED = [5, 7];
