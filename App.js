import "@/styles/global.css";
import * as SplashScreen from "expo-splash-screen";
import { useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider } from "react-redux";
import LanguageProvider from "@/components/providers/LanguageProvider";
import LayoutProvider from "@/components/providers/LayoutProvider";
import { ServicesContext } from "@/hooks/useServices";
import Router from "@/navigation/Router";
import { createStore } from "@/store/createStore";

SplashScreen.preventAutoHideAsync();

/** `services` is `{ databaseFile, crypto, device, haptics, logger }`, created by the entry point. */
export default function App({ services }) {
  const [store] = useState(() => createStore(services));
  return (
    <ServicesContext value={services}>
      <StoreProvider store={store}>
        <LanguageProvider>
          <GestureHandlerRootView>
            <SafeAreaProvider>
              <KeyboardProvider>
                <LayoutProvider>
                  <Router />
                </LayoutProvider>
              </KeyboardProvider>
            </SafeAreaProvider>
          </GestureHandlerRootView>
        </LanguageProvider>
      </StoreProvider>
    </ServicesContext>
  );
}
