import { fireEvent, screen } from "@testing-library/react-native";
import { getEntryPreview } from "@/entities/entry";
import { renderApp } from "./app";
import { openTab } from "./interactions";
import { waitForIdle } from "./timers";

export async function renderJournal(storage) {
  await renderApp(storage);
  await openTab("Journal");
}

/** Returns the titles of all loaded entries. Without native layout, the list mounts only its first rows. */
export const listLoadedTitles = () => screen.getByTestId("entry-list").props.data.map((entry) => getEntryPreview(entry).title);

export async function scrollToListEnd() {
  fireEvent(screen.getByTestId("entry-list"), "endReached");
  await waitForIdle();
}
