import { createAttemptFields, createPinFields, getCooldownSeconds, getRemainingSeconds, hashPin, isLockDelayExceeded } from "@/entities/lock";
import { nodeCrypto } from "../fakes/nodeCrypto";

const NOW_MS = Date.parse("2027-01-28T17:30:00.000Z");

describe("PIN hash", () => {
  test("matches the reference vector", async () => {
    const pinHash = await hashPin("1234", "000102030405060708090a0b0c0d0e0f", nodeCrypto);
    expect(pinHash).toBe("c6f5e586ddd55ce6834787a19560c1f72be7e04c4dfc6bef856451b090b76d85");
  });

  test("is stored with the salt that reproduces it", async () => {
    const { pinHash, pinSalt } = await createPinFields("004321", nodeCrypto);
    expect(await hashPin("004321", pinSalt, nodeCrypto)).toBe(pinHash);
  });

  test("takes a new 16-byte salt each time", async () => {
    const first = await createPinFields("1234", nodeCrypto);
    const second = await createPinFields("1234", nodeCrypto);
    expect(first.pinSalt).toMatch(/^[0-9a-f]{32}$/);
    expect(second.pinSalt).not.toBe(first.pinSalt);
  });

  test("is removed by a null PIN", async () => {
    expect(await createPinFields(null, nodeCrypto)).toEqual({ pinHash: null, pinSalt: null });
  });
});

describe("cooldown", () => {
  test.each([
    [4, 0],
    [5, 30],
    [6, 60],
    [7, 120],
    [8, 240],
    [9, 480],
    [10, 900],
    [2000, 900],
  ])("after %i failures lasts %i seconds", (failedAttempts, expected) => {
    expect(getCooldownSeconds(failedAttempts)).toBe(expected);
  });

  test.each([
    [4, null],
    [5, "2027-01-28T17:30:30.000Z"],
  ])("after %i failures at 17:30 sets lockedUntil to %s", (failedAttempts, lockedUntil) => {
    expect(createAttemptFields(failedAttempts, NOW_MS)).toEqual({ failedAttempts, lockedUntil });
  });

  test.each([
    [null, 0],
    ["2027-01-28T17:29:00.000Z", 0],
    ["2027-01-28T17:30:00.001Z", 1],
    ["2027-01-28T17:30:30.000Z", 30],
  ])("until %s has %i seconds left at 17:30", (lockedUntil, expected) => {
    expect(getRemainingSeconds(lockedUntil, NOW_MS)).toBe(expected);
  });
});

test.each([
  [59_999, 60, false],
  [60_000, 60, true],
  [0, 0, true],
  [-300_000, 900, true],
])("isLockDelayExceeded after %i ms with a delay of %i seconds is %s", (elapsedMs, lockDelaySec, expected) => {
  expect(isLockDelayExceeded(elapsedMs, lockDelaySec)).toBe(expected);
});
