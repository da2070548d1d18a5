import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDebounce } from "use-debounce";
import TabScreen from "@/components/layout/TabScreen";
import { useChangeEffect } from "@/hooks/useChangeEffect";
import { useTagsQuery } from "@/hooks/useTagsQuery";
import EntryList from "./EntryList";
import SearchField from "./SearchField";

// The first key searches at once. Keys that follow within this delay share one more scan.
const SEARCH_DELAY_MS = 100;

const EMPTY_SELECTION = { kind: null, tagId: null };

export default function JournalScreen({ route }) {
  const { t } = useTranslation();
  const { data: tags = [] } = useTagsQuery();
  const [searchText, setSearchText] = useState("");
  const [selection, setSelection] = useState(EMPTY_SELECTION);

  const [query] = useDebounce(searchText.trim(), SEARCH_DELAY_MS, { leading: true });
  // The selected tag can be deleted in Settings while this tab stays mounted.
  const tagId = tags.some((tag) => tag.id === selection.tagId) ? selection.tagId : null;
  const filter = useMemo(() => ({ query, kind: selection.kind, tagId }), [query, selection.kind, tagId]);

  const changeSelection = useCallback((changes) => setSelection((previous) => ({ ...previous, ...changes })), []);
  const clearFilter = useCallback(() => {
    setSearchText("");
    setSelection(EMPTY_SELECTION);
  }, []);
  useChangeEffect(route.params?.filterResetKey, clearFilter);

  return (
    <TabScreen title={t("tabs.journal")} headerContent={<SearchField value={searchText} onChangeText={setSearchText} />}>
      <EntryList filter={filter} onChangeSelection={changeSelection} onClearFilter={clearFilter} />
    </TabScreen>
  );
}
