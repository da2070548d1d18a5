import { createHash, randomBytes, randomUUID } from "node:crypto";

/** Implements the interface of src/services/crypto.js on Node's crypto module. */
export const nodeCrypto = {
  getRandomBytes: async (byteCount) => randomBytes(byteCount),
  computeSha256: async (bytes) => createHash("sha256").update(bytes).digest(),
  createId: () => randomUUID(),
};
