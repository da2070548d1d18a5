import { isLockDelayExceeded } from "@/entities/lock";
import { api } from "./api";
import { enterBackground, enterForeground, leaveForeground, selectBackgroundedAtMs, selectStatus, setStatus } from "./appSlice";
import { storeEdits } from "./autosave";
import { refreshClock } from "./clockSlice";
import { selectHasPin, selectLockDelaySec } from "./settingsSlice";

function lockIfDelayExceeded() {
  return (dispatch, getState) => {
    const state = getState();
    const backgroundedAtMs = selectBackgroundedAtMs(state);
    if (backgroundedAtMs === null || selectStatus(state) !== "unlocked" || !selectHasPin(state)) return;
    // Timers and performance.now() stop while the phone sleeps, so the delay is measured in wall-clock time.
    if (isLockDelayExceeded(Date.now() - backgroundedAtMs, selectLockDelaySec(state))) dispatch(setStatus("locked"));
  };
}

export function resetLockedCache() {
  return async (dispatch, getState) => {
    // resetApiState rejects a running mutation, although SQLite still commits it.
    await Promise.all(dispatch(api.util.getRunningMutationsThunk()));
    if (selectStatus(getState()) === "locked") dispatch(api.util.resetApiState());
  };
}

/** Responds to React Native's AppState: "active", "inactive" or "background". */
export function handleAppStateChange(appState) {
  return (dispatch) => {
    if (appState === "background") dispatch(enterBackground(Date.now()));
    // The lock precedes enterForeground, which removes the privacy cover.
    dispatch(lockIfDelayExceeded());
    if (appState === "active") {
      dispatch(refreshClock());
      dispatch(enterForeground());
    } else {
      dispatch(leaveForeground());
      dispatch(storeEdits());
    }
  };
}
