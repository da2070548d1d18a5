import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";
import TabScreen from "@/components/layout/TabScreen";
import { useTagsQuery } from "@/hooks/useTagsQuery";
import EntryList from "./EntryList";
import JournalFilters from "./JournalFilters";
import NewNoteButton from "./NewNoteButton";
import SearchField from "./SearchField";

// Short enough to feel immediate, and long enough that a burst of keys starts one scan.
const SEARCH_DELAY_MS = 40;

export default function JournalScreen() {
  const { t } = useTranslation();
  const { data: tags = [] } = useTagsQuery();
  const [searchText, setSearchText] = useState("");
  const [kind, setKind] = useState(null);
  const [selectedTagId, setSelectedTagId] = useState(null);

  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS);
  // The selected tag can be deleted in Settings while this tab stays mounted.
  const tagId = tags.some((tag) => tag.id === selectedTagId) ? selectedTagId : null;
  const filter = useMemo(() => ({ query, kind, tagId }), [query, kind, tagId]);

  const clearFilter = useCallback(() => {
    setSearchText("");
    setKind(null);
    setSelectedTagId(null);
  }, []);

  return (
    <TabScreen title={t("tabs.journal")} headerContent={<SearchField value={searchText} onChangeText={setSearchText} />}>
      <JournalFilters tags={tags} kind={kind} tagId={tagId} onChangeKind={setKind} onChangeTagId={setSelectedTagId} />
      <EntryList filter={filter} onClearFilter={clearFilter} />
      <NewNoteButton />
    </TabScreen>
  );
}
