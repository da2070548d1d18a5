import { expect, test } from "./support/fixtures";

const MAX_MOUNTED_ROW_COUNT = 60;

const getScrollOffset = (list) => list.evaluate((element) => element.scrollTop);

/** Scrolls `list` down a screen at a time until it passes `offset`. Returns the number of mounted rows after each step. */
async function scrollPastOffset(app, list, offset) {
  const rowCounts = [];
  while ((await getScrollOffset(list)) < offset) {
    await list.evaluate((element) => (element.scrollTop += element.clientHeight));
    await app.waitUntilStable();
    rowCounts.push(await list.getByRole("button").count());
  }
  return rowCounts;
}

/** Returns the first note that starts below the top edge of `list`. */
async function findVisibleNote(list, t) {
  const notes = list.getByRole("button", { name: `${t("entry.note")} ·` });
  const { y: listTop } = await list.boundingBox();
  const noteTops = await notes.evaluateAll((elements) => elements.map((element) => element.getBoundingClientRect().top));
  return notes.nth(noteTops.findIndex((top) => top >= listTop));
}

test("keeps its scroll position after an edit deep in the list", async ({ page, app, t }) => {
  const list = page.getByTestId("entry-list");
  await app.openPreview("demo");
  await app.openTab(t("tabs.journal"));
  await scrollPastOffset(app, list, 15_000);
  const note = await findVisibleNote(list, t);
  const { y: expectedTop } = await note.boundingBox();

  await app.pressControl(note);
  await app.fillField(t("note.bodyLabel"), "Edited deep in the list");
  await app.pressButton(t("common.save"));

  const editedNote = app.getButton("Edited deep in the list");
  await expect(editedNote).toBeInViewport();
  await expect.poll(async () => (await editedNote.boundingBox()).y).toBeCloseTo(expectedTop, 0);
});

test("keeps a bounded number of rows mounted while scrolling a journal of 10,000 entries", async ({ page, app, t }) => {
  await app.openPreview("large");
  await app.openTab(t("tabs.journal"));

  const rowCounts = await scrollPastOffset(app, page.getByTestId("entry-list"), 30_000);

  expect(Math.min(...rowCounts)).toBeGreaterThan(0);
  expect(Math.max(...rowCounts)).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});
