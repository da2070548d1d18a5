import { createAttemptFields, createPinFields, getCooldownSeconds, getRemainingSeconds, hashPin } from "@/entities/lock";
import { settingsApi } from "./settingsApi";
import { applySettings, selectSettings } from "./settingsSlice";

const writeSettings = (changes) => settingsApi.endpoints.updateSettings.initiate(changes, { track: false });

function setFailedAttempts(failedAttempts) {
  return async (dispatch) => {
    const attemptFields = createAttemptFields(failedAttempts, Date.now());
    await dispatch(writeSettings(attemptFields));
    // The count applies in memory even when the write failed.
    dispatch(applySettings(attemptFields));
  };
}

/** Returns whether `pin` is the current PIN. A failure is stored before the caller can show it. */
export function verifyPin(pin) {
  return async (dispatch, getState, { crypto }) => {
    const { pinHash, pinSalt, failedAttempts, lockedUntil } = selectSettings(getState());
    if (getRemainingSeconds(lockedUntil, Date.now()) > 0) return false;
    const isCorrect = (await hashPin(pin, pinSalt, crypto)) === pinHash;
    await dispatch(setFailedAttempts(isCorrect ? 0 : failedAttempts + 1));
    return isCorrect;
  };
}

/** Restarts a cooldown that would last longer than its own length, as it does after the clock is set back. */
export function limitCooldown() {
  return (dispatch, getState) => {
    const { failedAttempts, lockedUntil } = selectSettings(getState());
    if (getRemainingSeconds(lockedUntil, Date.now()) > getCooldownSeconds(failedAttempts)) dispatch(setFailedAttempts(failedAttempts));
  };
}

/** Sets the PIN, or removes it when `pin` is null. Returns whether the write succeeded. */
export function savePin(pin) {
  return async (dispatch, getState, { crypto }) => {
    const { error } = await dispatch(writeSettings(await createPinFields(pin, crypto)));
    return !error;
  };
}
