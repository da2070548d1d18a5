import { act } from "@testing-library/react-native";

const STEP_COUNT = 8;

/** Advances the fake timers in several steps, so that React renders between one query's result and the next query. */
export async function advanceTime(durationMs) {
  for (let step = 0; step < STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(durationMs / STEP_COUNT));
  }
}

/** Lets queries and step transitions finish. It ends before the autosave delay does. */
export const waitForIdle = () => advanceTime(400);

export const waitForAutosave = () => advanceTime(800);
