import EntryFallbackScreen from "@/components/entries/EntryFallbackScreen";
import { NEW_NOTE_ID } from "@/entities/note";
import { useGetEntrySnapshotQuery } from "@/store/entriesApi";
import NoteEditor from "./NoteEditor";

export default function NoteScreen({ route }) {
  const id = route.params?.id ?? NEW_NOTE_ID;
  const isNew = id === NEW_NOTE_ID;
  const noteQuery = useGetEntrySnapshotQuery({ kind: "note", id, routeKey: route.key }, { skip: isNew });

  // Null data means an invalid row. The editor still opens, so that its unsaved edit can be saved or discarded.
  if (!isNew && noteQuery.data === undefined) return <EntryFallbackScreen entryQuery={noteQuery} />;
  return <NoteEditor id={id} note={noteQuery.data} />;
}
