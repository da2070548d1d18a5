import { CryptoDigestAlgorithm, digest, getRandomBytesAsync, randomUUID } from "expo-crypto";

export const crypto = {
  // The synchronous getRandomBytes can fall back to Math.random in a debug build.
  getRandomBytes: (byteCount) => getRandomBytesAsync(byteCount),
  computeSha256: async (bytes) => new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes)),
  createId: () => randomUUID(),
};
