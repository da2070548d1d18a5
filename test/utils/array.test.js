import { toggleItem } from "@/utils/array";

test("toggleItem appends an absent item", () => {
  expect(toggleItem(["a"], "b")).toEqual(["a", "b"]);
});

test("toggleItem removes a present item", () => {
  expect(toggleItem(["a", "b"], "a")).toEqual(["b"]);
});
