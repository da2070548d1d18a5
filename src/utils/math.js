/** Returns the mean of the integers in `values`, with `decimalCount` decimals and halves rounded up. */
export function computeMean(values, decimalCount) {
  const scale = 10 ** decimalCount;
  const sum = values.reduce((total, value) => total + value, 0);
  // Scaling before the division keeps a half exact: 63 / 20 is stored as 3.1499…, while 630 / 20 is 31.5.
  const mean = Math.round((sum * scale) / values.length) / scale;
  // Math.round gives -0 for a small negative mean, which Intl.NumberFormat prints with its sign.
  return Object.is(mean, -0) ? 0 : mean;
}

export const clampNumber = (value, minimum, maximum) => Math.min(Math.max(value, minimum), maximum);
