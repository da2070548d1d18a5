const { writeSync } = require("node:fs");
const { requireModule } = require("../helpers/requireModule");

const { NEW_NOTE_ID } = requireModule("@/entities/note");
const { createStandaloneStorage } = requireModule("./test/helpers/standaloneStorage");

// The write is synchronous, so a kill cannot drop a line. It throws once the parent has exited, which ends this process.
const printLine = (line) => writeSync(1, `${line}\n`);

/** Prints "ready", then saves notes with two tags until it is killed, and prints each body after its save has resolved. */
async function writeNotes(directory, key, runNumber) {
  const { journal } = createStandaloneStorage(directory, key);
  printLine("ready");
  await journal.open();
  const tag = await journal.findOrCreateTag({ name: "work", locale: "en" });
  for (let noteNumber = 1; ; noteNumber += 1) {
    const values = { body: `Note ${noteNumber} of run ${runNumber}`, mood: 3, tagIds: [tag.id], newTagName: `run ${runNumber}` };
    await journal.saveNote({ id: NEW_NOTE_ID, values, locale: "en" });
    printLine(values.body);
  }
}

writeNotes(...process.argv.slice(2));
