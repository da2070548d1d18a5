/** An in-memory key store. A test sets `key` to null to lose the key, or `readError` to make reading throw. */
export function createFakeKeyStore(initialKey = null) {
  const keyStore = {
    key: initialKey,
    readError: null,
    async readKey() {
      if (keyStore.readError) throw keyStore.readError;
      return keyStore.key;
    },
    async writeKey(key) {
      keyStore.key = key;
    },
    async deleteKey() {
      keyStore.key = null;
    },
  };
  return keyStore;
}
