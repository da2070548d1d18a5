// In development, NativeWind throws when its runtime loads before the stylesheet, so this import is first.
import "@/styles/global.css";
import { registerRootComponent } from "expo";
import { use } from "react";
import { enableScreens } from "react-native-screens";
import App from "../App";
import { applyFontScale } from "./fontScale";
import { createScenarioServices } from "./scenarios";
import { browserCrypto } from "./standIns/browserCrypto";
import { createBrowserDevice } from "./standIns/browserDevice";
import { createPersistentFile } from "./standIns/persistentFile";

// A phone detaches inactive tabs by default. The browser needs this call to do the same.
enableScreens();

async function createServices({ scenario, locale, fontScale = "1" }) {
  const device = createBrowserDevice({ locale, fontScale: Number(fontScale) });
  applyFontScale(device.getFontScale());
  return {
    databaseFile: createPersistentFile(),
    crypto: browserCrypto,
    device,
    haptics: { playLightImpact() {} },
    logger: console,
    ...(scenario && (await createScenarioServices(scenario, device))),
  };
}

const servicesPromise = createServices(Object.fromEntries(new URLSearchParams(window.location.search)));

function Preview() {
  return <App services={use(servicesPromise)} />;
}

registerRootComponent(Preview);
