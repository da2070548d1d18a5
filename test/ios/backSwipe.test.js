import { act, screen } from "@testing-library/react-native";
import { DeviceEventEmitter, Keyboard } from "react-native";
import { State, PanGestureHandler } from "react-native-gesture-handler";
import { createOnboardedStorage, renderApp } from "../helpers/app";
import { addRecord } from "../helpers/entries";
import { pressButton, pressRadio, typeText } from "../helpers/interactions";
import { waitForIdle } from "../helpers/timers";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

async function swipeBack() {
  const topCardHandler = screen.UNSAFE_getAllByType(PanGestureHandler).at(-1);
  const nativeEvent = { translationX: 350, velocityX: 800 };
  for (const state of [State.ACTIVE, State.END]) {
    await act(async () => topCardHandler.props.onHandlerStateChange({ nativeEvent: { ...nativeEvent, state } }));
  }
  await waitForIdle();
}

test("leaves a note without changes", async () => {
  await renderApp(storage);
  await pressButton("New note");
  await swipeBack();
  expect(screen.getByText("How are you today?")).toBeOnTheScreen();
});

test("asks before leaving a note with unsaved text", async () => {
  await renderApp(storage);
  await pressButton("New note");
  await typeText("Your note", "Unsaved");
  await swipeBack();
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});

test("closes a keyboard that opens again over the question", async () => {
  await renderApp(storage);
  await pressButton("New note");
  await typeText("Your note", "Unsaved");
  await swipeBack();
  const dismissKeyboard = jest.spyOn(Keyboard, "dismiss");
  await act(async () => DeviceEventEmitter.emit("keyboardWillShow", { endCoordinates: { height: 300 } }));
  expect(dismissKeyboard).toHaveBeenCalled();
});

test("asks before leaving a changed record", async () => {
  await addRecord(storage, { situation: "Saved" });
  await renderApp(storage);
  await pressButton(/^Saved/);
  await pressButton("Edit: Feeling");
  await pressRadio("Okay");
  await swipeBack();
  expect(screen.getByText("Discard changes?")).toBeOnTheScreen();
});
