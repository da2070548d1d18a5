import { decodeHex, encodeHex } from "@/utils/hex";

test("encodeHex writes two lowercase digits a byte", () => {
  expect(encodeHex(Uint8Array.of(0, 15, 171, 255))).toBe("000fabff");
});

test("decodeHex reads two digits a byte", () => {
  expect(decodeHex("000fabff")).toEqual(Uint8Array.of(0, 15, 171, 255));
});
