import { encodeHex } from "@/utils/hex";
import { OpenError } from "./OpenError";

export const DATABASE_FILE_NAME = "tarn.db";

// The main file is first: once it is gone, the next start is a first run, whatever else remains.
const FILE_NAMES = ["", "-wal", "-shm", "-journal"].map((suffix) => DATABASE_FILE_NAME + suffix);

const KEY_BYTE_COUNT = 32;
const KEY_PATTERN = /^[0-9a-f]{64}$/;

/** Manages the SQLCipher file and its key. `driver` is the SQLite binding, and `keyStore` the platform keystore. */
export function createEncryptedFile({ driver, keyStore, crypto }) {
  async function assertCipherSupport() {
    // PRAGMA key succeeds without SQLCipher and leaves the file in plaintext, so check cipher_version.
    const connection = await driver.openConnection(":memory:");
    const versionRows = await connection.selectRows("PRAGMA cipher_version");
    await connection.close();
    if (versionRows.length === 0) throw new OpenError("noEncryption", "PRAGMA cipher_version returned no row");
  }

  async function erase() {
    for (const fileName of FILE_NAMES) {
      if (await driver.hasFile(fileName)) await driver.deleteFile(fileName);
    }
    await keyStore.deleteKey();
  }

  async function createKey() {
    // An interrupted erase or an uninstall can leave a key or a write-ahead log without a database.
    await erase();
    const key = encodeHex(await crypto.getRandomBytes(KEY_BYTE_COUNT));
    await keyStore.writeKey(key);
    // Android ignores a failed SecureStore write.
    if ((await keyStore.readKey()) !== key) throw new Error("The key store did not return the key that was written");
    return key;
  }

  async function loadKey() {
    const key = await keyStore.readKey();
    // SQLCipher would accept a malformed raw key as a passphrase.
    if (key === null || !KEY_PATTERN.test(key)) throw new OpenError("keyMissing", "The database exists and the key store holds no valid key");
    return key;
  }

  async function openConnection() {
    await assertCipherSupport();
    // Opening creates the file, so a first run is told from a lost key beforehand.
    const key = (await driver.hasFile(DATABASE_FILE_NAME)) ? await loadKey() : await createKey();
    const connection = await driver.openConnection(DATABASE_FILE_NAME);
    try {
      await connection.executeScript(`PRAGMA key = "x'${key}'"`);
      // A wrong key fails only at the first read.
      await connection.selectRows("SELECT count(*) FROM sqlite_schema");
      return connection;
    } catch (error) {
      await connection.close();
      throw error.message.includes("not a database") ? new OpenError("keyMissing", "The stored key does not decrypt the database") : error;
    }
  }

  return { openConnection, erase };
}
