import { decodeHex, encodeHex } from "@/utils/hex";

export const MIN_PIN_LENGTH = 4;
export const MAX_PIN_LENGTH = 6;

const SALT_BYTE_COUNT = 16;
const HASH_ITERATION_COUNT = 10_000;
const FIRST_COOLDOWN_ATTEMPT = 5;
const FIRST_COOLDOWN_SEC = 30;
const MAX_COOLDOWN_SEC = 900;

/** SHA-256 of the salt's bytes followed by the PIN's, then of each digest, 10,000 times in all. */
export async function hashPin(pin, pinSalt, crypto) {
  let bytes = Uint8Array.of(...decodeHex(pinSalt), ...Array.from(pin, (digit) => digit.charCodeAt(0)));
  for (let iteration = 0; iteration < HASH_ITERATION_COUNT; iteration += 1) {
    bytes = await crypto.computeSha256(bytes);
  }
  return encodeHex(bytes);
}

/** Returns the settings fields that store `pin`, or that remove the PIN when it is null. */
export async function createPinFields(pin, crypto) {
  if (pin === null) return { pinHash: null, pinSalt: null };
  const pinSalt = encodeHex(await crypto.getRandomBytes(SALT_BYTE_COUNT));
  return { pinHash: await hashPin(pin, pinSalt, crypto), pinSalt };
}

export function getCooldownSeconds(failedAttempts) {
  if (failedAttempts < FIRST_COOLDOWN_ATTEMPT) return 0;
  return Math.min(FIRST_COOLDOWN_SEC * 2 ** (failedAttempts - FIRST_COOLDOWN_ATTEMPT), MAX_COOLDOWN_SEC);
}

/** Returns the settings fields for `failedAttempts` failures, with their cooldown starting at `nowMs`. */
export function createAttemptFields(failedAttempts, nowMs) {
  const cooldownSeconds = getCooldownSeconds(failedAttempts);
  return { failedAttempts, lockedUntil: cooldownSeconds > 0 ? new Date(nowMs + cooldownSeconds * 1000).toISOString() : null };
}

export function getRemainingSeconds(lockedUntil, nowMs) {
  return lockedUntil === null ? 0 : Math.max(0, Math.ceil((Date.parse(lockedUntil) - nowMs) / 1000));
}

/** A negative `elapsedMs` means that the clock was set back, so the real absence is unknown. */
export function isLockDelayExceeded(elapsedMs, lockDelaySec) {
  return elapsedMs < 0 || elapsedMs >= lockDelaySec * 1000;
}
