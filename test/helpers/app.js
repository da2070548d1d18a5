import { render, screen } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { createPinFields } from "@/entities/lock";
import { DEFAULT_SETTINGS } from "@/entities/settings";
import App from "../../App";
import { createFakeDevice } from "../fakes/device";
import { nodeCrypto } from "../fakes/nodeCrypto";
import "./appState";
import { NOW, openTestStorage } from "./storage";
import { waitForIdle } from "./timers";

const PHONE_WINDOW = { width: 390, height: 844, scale: 3, fontScale: 1 };

const openConnections = new Set();

async function closeConnections() {
  for (const connection of openConnections) await connection.close();
}

function trackConnections(databaseFile) {
  async function openConnection() {
    const connection = await databaseFile.openConnection();
    const trackedConnection = {
      ...connection,
      async close() {
        openConnections.delete(trackedConnection);
        await connection.close();
      },
    };
    openConnections.add(trackedConnection);
    return trackedConnection;
  }
  return { ...databaseFile, openConnection };
}

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(NOW), doNotFake: ["nextTick", "queueMicrotask"] });
});

afterEach(closeConnections);

/** Creates the storage of a user who has finished onboarding, with an optional `pin` and other settings. */
export async function createOnboardedStorage({ pin = null, ...settings } = {}) {
  const storage = await openTestStorage();
  await storage.journal.createSettings({ ...DEFAULT_SETTINGS, ...settings, ...(await createPinFields(pin, nodeCrypto)) });
  return storage;
}

/** Renders the whole app over `storage`, and returns its services. The other options are those of `createFakeDevice`. */
export async function renderApp(storage, { windowSize, ...deviceOptions } = {}) {
  Dimensions.set({ window: { ...PHONE_WINDOW, ...windowSize } });
  const services = {
    databaseFile: trackConnections(storage.databaseFile),
    crypto: nodeCrypto,
    device: createFakeDevice(deviceOptions),
    haptics: { playLightImpact: jest.fn() },
    logger: storage.logger,
  };
  render(<App services={services} />);
  await waitForIdle();
  return services;
}

/** Ends the app as a killed process does, with no chance of a last write, and renders a new one over the same file. */
export async function restartApp(storage, options) {
  await closeConnections();
  screen.unmount();
  await waitForIdle();
  return renderApp(storage, options);
}
