import { NOW, openTestStorage, TODAY } from "../helpers/storage";

const CURSOR = { entryDate: TODAY, createdAt: NOW, id: "id" };

/** Returns the query plans of the statements that `readJournal` runs, as one text. */
async function explainRead(readJournal) {
  const { journal, driver, runRawSql } = await openTestStorage();
  const recordCall = jest.fn();
  driver.setInterceptor(recordCall);
  await readJournal(journal);
  driver.clearFaults();

  const steps = [];
  for (const [sql, parameters] of recordCall.mock.calls) steps.push(...(await runRawSql(`EXPLAIN QUERY PLAN ${sql}`, parameters)));
  return steps.map((step) => step.detail).join("\n");
}

describe.each(["notes", "thought_records"])("in %s", (table) => {
  test.each([
    [{}, "by_date"],
    [{ date: TODAY }, "by_date"],
    [{ query: "long day" }, "for_search"],
  ])("a later page of the filter %j seeks in the %s index without sorting", async (filter, indexSuffix) => {
    const plan = await explainRead((journal) => journal.listEntries(filter, { cursor: CURSOR }));
    expect(plan).toContain(`SEARCH ${table} USING COVERING INDEX ${table}_${indexSuffix}`);
    expect(plan).not.toContain("TEMP B-TREE");
  });

  test("a range of days seeks in the by_date index", async () => {
    const plan = await explainRead((journal) => journal.getDays({ startDate: TODAY, endDate: TODAY }));
    expect(plan).toContain(`SEARCH ${table} USING INDEX ${table}_by_date`);
  });
});

test("drafts are listed from their partial index", async () => {
  expect(await explainRead((journal) => journal.listEntries({ kind: "record", status: "draft" }))).toContain("INDEX drafts_by_date");
});

test("finds Home's last edited draft through the partial index", async () => {
  expect(await explainRead((journal) => journal.getRecentEntries())).toContain("INDEX drafts_by_date");
});
