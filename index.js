import { registerRootComponent } from "expo";
import { crypto } from "@/services/crypto";
import { device } from "@/services/device";
import { haptics } from "@/services/haptics";
import { keyStore } from "@/services/keyStore";
import { sqliteDriver } from "@/services/sqliteDriver";
import { createEncryptedFile } from "@/storage/encryptedFile";
import App from "./App";

const services = {
  databaseFile: createEncryptedFile({ driver: sqliteDriver, keyStore, crypto }),
  crypto,
  device,
  haptics,
  logger: console,
};

registerRootComponent(() => <App services={services} />);
