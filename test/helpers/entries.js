import { BLANK_NOTE_VALUES, NEW_NOTE_ID } from "@/entities/note";
import { BLANK_RECORD_VALUES } from "@/entities/thoughtRecord";
import { nodeCrypto } from "../fakes/nodeCrypto";
import { TODAY } from "./storage";

export const RECORD_VALUES = {
  currentStep: 7,
  situation: "I lost my place in the team meeting",
  moodBefore: 2,
  emotionIntensityBefore: 70,
  automaticThought: "Everyone thinks I am not up to this job",
  beliefBefore: 80,
  traps: ["mind_reading"],
  evidenceFor: "I went quiet for a few seconds",
  evidenceAgainst: "Two people thanked me afterwards",
  balancedThought: "I stumbled once and the rest went well",
  moodAfter: 4,
  beliefAfter: 40,
};

/** Moves the clock to `date` and one second on, so that entries of one date keep the order in which they were added. */
function advanceClock(clock, date) {
  clock.timestamp = new Date(Date.parse(date + clock.timestamp.slice(10)) + 1000).toISOString();
}

export async function addTags({ journal }, names) {
  const tags = await Promise.all(names.map((name) => journal.findOrCreateTag({ name, locale: "en" })));
  return tags.map((tag) => tag.id);
}

export async function addNote(storage, { date = TODAY, tags = [], ...values } = {}) {
  advanceClock(storage.clock, date);
  const tagIds = await addTags(storage, tags);
  return storage.journal.saveNote({ id: NEW_NOTE_ID, values: { ...BLANK_NOTE_VALUES, body: "A note", tagIds, ...values }, locale: "en" });
}

export async function addRecord(storage, { date = TODAY, tags = [], ...values } = {}) {
  advanceClock(storage.clock, date);
  const id = await storage.journal.saveRecord({ id: nodeCrypto.createId(), values: { ...RECORD_VALUES, ...values } });
  await storage.journal.saveRecordTags({ id, values: { tagIds: await addTags(storage, tags), newTagName: "" }, locale: "en" });
  return id;
}

export async function addDraft(storage, { date = TODAY, ...values } = {}) {
  advanceClock(storage.clock, date);
  const id = nodeCrypto.createId();
  await storage.journal.saveDraft({ id, values: { ...BLANK_RECORD_VALUES, situation: "A draft", ...values } });
  return id;
}

export async function addCheckins({ journal }, moodsByDate) {
  for (const [date, mood] of Object.entries(moodsByDate)) await journal.saveCheckin({ date, mood });
}
