import { act, fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, DeviceEventEmitter, Platform } from "react-native";
import { advanceTime, waitForIdle } from "./timers";

async function pressElement(element) {
  await act(async () => fireEvent.press(element));
  await waitForIdle();
}

export const pressButton = (name) => pressElement(screen.getByRole("button", { name }));

export const pressRadio = (name) => pressElement(screen.getByRole("radio", { name }));

export const pressCheckbox = (name) => pressElement(screen.getByRole("checkbox", { name }));

export const openTab = (name) => pressElement(screen.getByRole(Platform.OS === "ios" ? "button" : "tab", { name }));

/** Replaces the text of the input whose label is `label`. */
export async function typeText(label, text) {
  await act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
  await waitForIdle();
}

/** Moves a slider to `value` with a screen reader's increment and decrement actions. */
export async function setSliderValue(name, value) {
  const slider = screen.getByRole("adjustable", { name });
  const getDistance = () => value - slider.props["aria-valuenow"];
  const direction = Math.sign(getDistance());
  const nativeEvent = { actionName: direction > 0 ? "increment" : "decrement" };
  while (getDistance() * direction > 0) await act(async () => fireEvent(slider, "accessibilityAction", { nativeEvent }));
}

export async function enterPin(pin) {
  for (const digit of pin) fireEvent.press(screen.getByRole("button", { name: digit }));
  await pressButton("Confirm");
}

export async function pressAndroidBack() {
  await act(async () => DeviceEventEmitter.emit("hardwareBackPress"));
  await waitForIdle();
}

/** Lists what VoiceOver was asked to speak. */
export const listAnnouncements = () => AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls.map(([message]) => message);

/** Presses a button twice, with `intervalMs` between the presses. */
export async function doubleTapButton(name, intervalMs = 120) {
  const button = screen.getByRole("button", { name });
  fireEvent.press(button);
  if (intervalMs > 0) await advanceTime(intervalMs);
  await pressElement(button);
}

export async function enterWrongPins(attemptCount) {
  for (let attempt = 0; attempt < attemptCount; attempt += 1) await enterPin("0000");
}
