import { enterBackground, enterForeground, leaveForeground } from "./appSlice";
import { storeEdits } from "./autosave";
import { refreshClock } from "./clockSlice";
import { lockIfDelayExceeded } from "./lock";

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
