import { clampNumber, computeMean } from "@/utils/math";

test.each([
  [[2, 5], 0, 4],
  [[2, 3], 0, 3],
  [[1, 1, 2], 0, 1],
  [[1, 2, 2], 1, 1.7],
  [[3, 3, 3, 4], 1, 3.3],
  [[-40, -25], 0, -32],
])("computeMean of %j to %i decimals is %d", (values, decimalCount, expected) => {
  expect(computeMean(values, decimalCount)).toBe(expected);
});

test("computeMean rounds a small negative mean to 0, not to -0", () => {
  expect(computeMean([-1, 0, 0], 0)).toBe(0);
});

test.each([
  [-1, 0],
  [40, 40],
  [101, 100],
])("clampNumber limits %i to %i in the range 0-100", (value, expected) => {
  expect(clampNumber(value, 0, 100)).toBe(expected);
});
