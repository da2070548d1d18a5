import { screen } from "@testing-library/react-native";
import { createOnboardedStorage, renderApp } from "../../helpers/app";
import { addTags } from "../../helpers/entries";
import { pressButton, typeText } from "../../helpers/interactions";

beforeEach(async () => {
  const storage = await createOnboardedStorage();
  await addTags(storage, ["работа"]);
  await renderApp(storage);
  await pressButton("New note");
  await typeText("Your note", "Tagged");
  await pressButton("New tag");
});

test("picks the existing tag when its name is typed in another case", async () => {
  await typeText("Tag name", " Работа ");
  await pressButton("Add tag");
  expect(screen.getByRole("checkbox")).toHaveAccessibleName("работа");
  expect(screen.getByRole("checkbox")).toBeChecked();
});

test("adds a name that was typed but not added on Save", async () => {
  await typeText("Tag name", "sleep");
  await pressButton("Save");
  expect(screen.getByRole("button", { name: /^Tagged.*sleep$/ })).toBeOnTheScreen();
});

test("asks for a name when it is empty", async () => {
  await pressButton("Add tag");
  expect(screen.getByRole("alert")).toHaveTextContent("Give the tag a name.");
});

test("holds Save while a typed name is too long", async () => {
  await typeText("Tag name", "x".repeat(31));
  await pressButton("Save");
  expect(screen.getByText("A tag name can have up to 30 characters.")).toBeOnTheScreen();
});
