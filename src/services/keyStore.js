import * as SecureStore from "expo-secure-store";

const KEY_NAME = "tarn.databaseKey";

// The default iOS keychain class migrates to other devices through backups.
const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY };

export const keyStore = {
  /** Resolves to null when the key is gone, and rejects for a transient failure, such as a locked iPhone. */
  readKey: () => SecureStore.getItemAsync(KEY_NAME, OPTIONS),
  writeKey: (key) => SecureStore.setItemAsync(KEY_NAME, key, OPTIONS),
  deleteKey: () => SecureStore.deleteItemAsync(KEY_NAME, OPTIONS),
};
