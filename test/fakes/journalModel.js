import { NEW_NOTE_ID } from "@/entities/note";

/** A synchronous in-memory model of the journal's writes, with the same method names and arguments. It compares tag names in English. */
export function createJournalModel(initialTags) {
  // An entry refers to its tags as objects, because the model cannot know the id that storage gives to a new tag.
  let tags = initialTags.map((tag) => ({ ...tag }));
  const entries = new Map();
  const editTexts = new Map();
  const checkinMoods = new Map();

  const findTag = (name) => tags.find((tag) => tag.name.toLowerCase() === name.toLowerCase());

  function findOrCreateTag({ name }) {
    if (!findTag(name)) tags.push({ name });
    return findTag(name);
  }

  function resolveTags({ tagIds, newTagName }) {
    const typedTag = newTagName ? findOrCreateTag({ name: newTagName }) : null;
    return tags.filter((tag) => tagIds.includes(tag.id) || tag === typedTag);
  }

  return {
    saveNote({ id, values }) {
      entries.set(id === NEW_NOTE_ID ? Symbol() : id, { type: "note", text: values.body, tags: resolveTags(values) });
      editTexts.delete(id);
    },
    saveRecord({ id, values }) {
      entries.set(id, { tags: [], ...entries.get(id), type: "complete", text: values.situation });
      editTexts.delete(id);
    },
    saveDraft({ id, values }) {
      if (entries.get(id)?.type !== "complete") entries.set(id, { tags: [], ...entries.get(id), type: "draft", text: values.situation });
    },
    saveEdit({ id, values }) {
      if (id === NEW_NOTE_ID || entries.has(id)) editTexts.set(id, values.body ?? values.situation);
    },
    deleteEdit: (id) => editTexts.delete(id),
    deleteDraft(id) {
      if (entries.get(id)?.type === "draft") entries.delete(id);
    },
    deleteEntry({ id }) {
      entries.delete(id);
      editTexts.delete(id);
    },
    findOrCreateTag,
    renameTag({ id, name }) {
      const renamedTag = tags.find((tag) => tag.id === id);
      if (renamedTag && [undefined, renamedTag].includes(findTag(name))) renamedTag.name = name;
    },
    deleteTag(id) {
      tags = tags.filter((tag) => tag.id !== id);
    },
    saveRecordTags({ id, values }) {
      if (entries.has(id)) entries.get(id).tags = resolveTags(values);
    },
    saveCheckin: ({ date, mood }) => checkinMoods.set(date, mood),
    deleteCheckin: (date) => checkinMoods.delete(date),

    getState: () => ({
      tagNames: tags.map((tag) => tag.name),
      entries: Array.from(entries.values(), (entry) => {
        const tagNames = tags.filter((tag) => entry.tags.includes(tag)).map((tag) => tag.name);
        return [entry.type, entry.text, tagNames];
      }).sort(),
      editTexts,
      checkinMoods,
    }),
  };
}
