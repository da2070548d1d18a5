import { act } from "@testing-library/react-native";
import { AppState } from "react-native";
import { waitForIdle } from "./timers";

const listeners = new Set();

AppState.addEventListener.mockImplementation((eventName, listener) => {
  if (eventName === "change") listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
});

/** Emits an AppState change and flushes promises, without advancing any timer. */
export async function setAppState(appState) {
  await act(async () => listeners.forEach((listener) => listener(appState)));
}

/** Leaves the app and returns when the wall clock has moved by `durationMs`. Timers stay paused meanwhile, as on a phone. */
export async function backgroundApp(durationMs) {
  await setAppState("background");
  jest.setSystemTime(Date.now() + durationMs);
  await setAppState("active");
  await waitForIdle();
}
