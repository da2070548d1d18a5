import { screen } from "@testing-library/react-native";
import { BLANK_NOTE_VALUES, NEW_NOTE_ID } from "@/entities/note";
import de from "@/locales/de.json";
import en from "@/locales/en.json";
import { createOnboardedStorage, renderApp } from "../../helpers/app";
import { addNote } from "../../helpers/entries";
import { openTab, pressButton, typeText } from "../../helpers/interactions";
import { completeOnboarding } from "../../helpers/onboarding";

async function submitEraseWord(word, texts = en) {
  await openTab(texts.tabs.settings);
  await pressButton(texts.erase.title);
  await typeText(texts.erase.prompt.replace("{{word}}", texts.erase.word), word);
  await pressButton(texts.erase.confirm);
}

test("accepts the language's word without its case, accents or outer spaces", async () => {
  await renderApp(await createOnboardedStorage({ locale: "de" }));
  await submitEraseWord(" LOSCHEN ", de);
  expect(screen.getByText("Welcome to Tarn")).toBeOnTheScreen();
});

describe("with a note and an unsaved note", () => {
  let storage;

  beforeEach(async () => {
    storage = await createOnboardedStorage();
    await addNote(storage, { body: "Old saved text" });
    await storage.journal.saveEdit({ id: NEW_NOTE_ID, kind: "note", values: { ...BLANK_NOTE_VALUES, body: "Old unsaved text" } });
    await renderApp(storage);
  });

  test("erases nothing for another word", async () => {
    await submitEraseWord("yes");
    expect(screen.getByRole("alert")).toHaveTextContent(/Nothing has been erased/);
    expect(await storage.runRawSql("SELECT id FROM notes")).toHaveLength(1);
  });

  test("gives the next journal a different key", async () => {
    const previousKey = storage.keyStore.key;
    await submitEraseWord("erase");
    expect(storage.keyStore.key).toMatch(/^[0-9a-f]{64}$/);
    expect(storage.keyStore.key).not.toBe(previousKey);
  });

  test("carries no text from memory into the next journal", async () => {
    await submitEraseWord("erase");
    await completeOnboarding();
    expect(screen.queryByText(/^Old/)).toBeNull();
  });

  test("finishes a failed erase on Try again", async () => {
    jest.spyOn(storage.driver, "deleteFile").mockRejectedValueOnce(new Error("EBUSY"));
    await submitEraseWord("erase");
    expect(screen.getByText("Erasing didn’t finish")).toBeOnTheScreen();
    await pressButton("Try again");
    expect(screen.getByText("Welcome to Tarn")).toBeOnTheScreen();
  });
});
