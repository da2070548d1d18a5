import { addCheckins } from "../../helpers/entries";
import { openTestStorage, TODAY } from "../../helpers/storage";

const selectCheckins = ({ runRawSql }) => runRawSql("SELECT date, mood FROM checkins ORDER BY date");

test("a second check-in on one date replaces the first", async () => {
  const storage = await openTestStorage();
  await storage.journal.saveCheckin({ date: TODAY, mood: 4 });
  await storage.journal.saveCheckin({ date: TODAY, mood: 2 });
  expect(await selectCheckins(storage)).toEqual([{ date: TODAY, mood: 2 }]);
});

test("deleteCheckin keeps the other dates", async () => {
  const storage = await openTestStorage();
  await addCheckins(storage, { "2027-01-27": 3, "2027-01-28": 4 });
  await storage.journal.deleteCheckin("2027-01-28");
  expect(await selectCheckins(storage)).toEqual([{ date: "2027-01-27", mood: 3 }]);
});

test.each(["2027-02-30", "2027-1-5", "today"])("rejects the date %s", async (date) => {
  const { journal } = await openTestStorage();
  await expect(journal.saveCheckin({ date, mood: 3 })).rejects.toThrow("CHECK constraint failed");
});
