import { hasChangedValues } from "@/entities/edit";
import { RECORD_VALUES } from "../helpers/entries";

test.each([
  [{ situation: "Another situation" }, true],
  [{ traps: ["labeling"] }, true],
  [{ traps: [...RECORD_VALUES.traps] }, false],
  [{ currentStep: 2 }, false],
])("hasChangedValues after setting %j is %s", (changes, expected) => {
  expect(hasChangedValues({ ...RECORD_VALUES, ...changes }, RECORD_VALUES)).toBe(expected);
});
