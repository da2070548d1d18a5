import { registerRootComponent } from "expo";
import { use } from "react";
import App from "../App";
import { applyFontScale } from "./fontScale";
import { createScenarioFile } from "./scenarios";
import { browserCrypto } from "./standIns/browserCrypto";
import { createBrowserDevice } from "./standIns/browserDevice";
import { createPersistentFile } from "./standIns/persistentFile";

async function createServices({ scenario, locale, fontScale = "1" }) {
  const device = createBrowserDevice({ locale, fontScale: Number(fontScale) });
  applyFontScale(device.getFontScale());
  return {
    databaseFile: scenario ? await createScenarioFile(scenario, device) : createPersistentFile(),
    crypto: browserCrypto,
    device,
    haptics: { playLightImpact() {} },
    logger: console,
  };
}

const servicesPromise = createServices(Object.fromEntries(new URLSearchParams(window.location.search)));

function Preview() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(Preview);
