export const browserCrypto = {
  getRandomBytes: async (byteCount) => crypto.getRandomValues(new Uint8Array(byteCount)),
  computeSha256: async (bytes) => new Uint8Array(await crypto.subtle.digest("SHA-256", bytes)),
  createId: () => crypto.randomUUID(),
};
