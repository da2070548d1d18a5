import { createPinFields } from "@/entities/lock";
import { DEFAULT_SETTINGS, findSupportedLocale } from "@/entities/settings";
import { api } from "./api";
import { selectStatus, setFailure, setStatus } from "./appSlice";
import { refreshClock } from "./clockSlice";
import { setStoredEdits } from "./editsSlice";
import { settingsApi } from "./settingsApi";
import { applySettings, selectSettings } from "./settingsSlice";

export const createInitialSettings = (device) => ({ ...DEFAULT_SETTINGS, locale: findSupportedLocale(device.getLanguageCodes()) });

function getStatusAfterOpening(settings) {
  if (settings === null) return "onboarding";
  return settings.pinHash === null ? "unlocked" : "locked";
}

export function openJournal() {
  return async (dispatch, getState, { journal, device, logger }) => {
    try {
      dispatch(refreshClock());
      await journal.open();
      const settings = await journal.getSettings();
      dispatch(applySettings(settings ?? createInitialSettings(device)));
      dispatch(setStoredEdits(await journal.listEdits()));
      dispatch(setStatus(getStatusAfterOpening(settings)));
    } catch (error) {
      logger.warn(`openJournal failed: ${error.message}`);
      dispatch(setFailure(error.reason ?? "openFailed"));
    }
  };
}

/** Writes the settings row, with `pin` unless it is null. Returns whether the write succeeded. */
export function finishOnboarding(pin) {
  return async (dispatch, getState, { crypto }) => {
    const settings = { ...selectSettings(getState()), ...(await createPinFields(pin, crypto)) };
    const { error } = await dispatch(settingsApi.endpoints.createSettings.initiate(settings, { track: false }));
    if (!error) dispatch(setStatus("unlocked"));
    return !error;
  };
}

export function eraseAllData() {
  return async (dispatch, getState, { journal, logger }) => {
    // This unmounts every screen that reads the journal. The recovery screen stays, to report another failure.
    if (selectStatus(getState()) !== "failed") dispatch(setStatus("starting"));
    // The edits go first, so that no pending autosave writes old text into the next journal.
    dispatch(setStoredEdits([]));
    try {
      await journal.erase();
    } catch (error) {
      logger.warn(`eraseAllData failed: ${error.message}`);
      dispatch(setFailure("eraseFailed"));
      return;
    }
    dispatch(api.util.resetApiState());
    await dispatch(openJournal());
  };
}
