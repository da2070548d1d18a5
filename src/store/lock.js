import { isLockDelayExceeded } from "@/entities/lock";
import { api } from "./api";
import { selectBackgroundedAtMs, selectStatus, setStatus } from "./appSlice";
import { selectHasPin, selectLockDelaySec } from "./settingsSlice";

export function lockIfDelayExceeded() {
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
