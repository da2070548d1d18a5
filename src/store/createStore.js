import { combineSlices, configureStore, createListenerMiddleware } from "@reduxjs/toolkit";
import { createJournal } from "@/storage/journal";
import { getLocalDate } from "@/utils/date";
import { api } from "./api";
import { appSlice } from "./appSlice";
import { autosaveListener } from "./autosave";
import { clockSlice } from "./clockSlice";
import { editsSlice } from "./editsSlice";
import { settingsSlice } from "./settingsSlice";
import { createInitialSettings } from "./startup";

/** Thunks and endpoints receive `services`, the clock and the journal as their extra argument. */
export function createStore(services) {
  const clock = {
    getTimestamp: () => new Date().toISOString(),
    getToday: () => getLocalDate(Date.now(), services.device.getTimeZone()),
  };
  const extraArgument = { ...services, clock, journal: createJournal({ ...services, clock }) };

  const listeners = createListenerMiddleware();
  listeners.startListening(autosaveListener);

  return configureStore({
    reducer: combineSlices(api, appSlice, clockSlice, editsSlice, settingsSlice),
    preloadedState: { settings: createInitialSettings(services.device) },
    // The state holds journal text, which the development tools and checks would print.
    devTools: false,
    middleware: (getDefaultMiddleware) =>
      getDefaultMiddleware({ thunk: { extraArgument }, immutableCheck: false, serializableCheck: false })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });
}
