import { fireEvent, screen } from "@testing-library/react-native";
import { StatusBar } from "react-native";
import { createOnboardedStorage, renderApp } from "../helpers/app";
import { pressButton } from "../helpers/interactions";

let storage;

beforeEach(async () => {
  storage = await createOnboardedStorage();
});

const getStatusBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;

test("selects a font weight by family alone", async () => {
  await renderApp(storage);
  const { style } = screen.getByText("Good morning").props;
  expect(style).toMatchObject({ fontFamily: "SourceSans3_700Bold" });
  expect(style).not.toHaveProperty("fontWeight");
});

test("gives cards continuous corners", async () => {
  await renderApp(storage);
  expect(screen.getByRole("button", { name: "New note" })).toHaveStyle({ borderRadius: 20, borderCurve: "continuous" });
});

test("dims a control while it is pressed", async () => {
  await renderApp(storage);
  const button = screen.getByRole("button", { name: "New note" });
  fireEvent(button, "pressIn");
  expect(button.props.style.opacity).toBeCloseTo(0.7);
});

test("uses a light status bar over the teal header", async () => {
  await renderApp(storage);
  expect(getStatusBarStyle()).toBe("light-content");
});

test("uses a dark status bar over a light screen", async () => {
  await renderApp(storage);
  await pressButton("New note");
  expect(getStatusBarStyle()).toBe("dark-content");
});

test("hides the screen behind an open sheet from screen readers", async () => {
  await renderApp(storage);
  await pressButton("Get help");
  expect(screen.getByRole("button")).toHaveAccessibleName("Close");
});
