import { moodInputSchema } from "@/entities/fields";

const UPSERT_CHECKIN_SQL = `
  INSERT INTO checkins (id, date, mood, createdAt, updatedAt) VALUES (?, ?, ?, ?, ?)
  ON CONFLICT (date) DO UPDATE SET mood = excluded.mood, updatedAt = excluded.updatedAt`;

export function createCheckinRepository({ database, clock, createId }) {
  function saveCheckin({ date, mood }) {
    const timestamp = clock.getTimestamp();
    return database.write((connection) =>
      connection.runStatement(UPSERT_CHECKIN_SQL, [createId(), date, moodInputSchema.parse(mood), timestamp, timestamp]),
    );
  }

  function deleteCheckin(date) {
    return database.write((connection) => connection.runStatement("DELETE FROM checkins WHERE date = ?", [date]));
  }

  return { saveCheckin, deleteCheckin };
}
