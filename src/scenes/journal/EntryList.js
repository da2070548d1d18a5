import { useScrollToTop } from "@react-navigation/native";
import { memo, useRef } from "react";
import { FlatList } from "react-native";
import QueryResult from "@/components/layout/QueryResult";
import { useChangeEffect } from "@/hooks/useChangeEffect";
import { useDeferredQuery } from "@/hooks/useDeferredQuery";
import { useTabContentStyle } from "@/hooks/useTabContentStyle";
import { useTagsQuery } from "@/hooks/useTagsQuery";
import { useListEntriesInfiniteQuery } from "@/store/entriesApi";
import { MAX_QUERY_LENGTH } from "@/utils/search";
import { countCodePoints } from "@/utils/text";
import EntryRow from "./EntryRow";
import JournalEmptyState from "./JournalEmptyState";
import JournalFilters from "./JournalFilters";
import NewNoteButton, { NEW_NOTE_BUTTON_CLEARANCE } from "./NewNoteButton";

const getEntryId = (entry) => entry.id;

function EntryList({ filter, onChangeSelection, onClearFilter }) {
  const listRef = useRef(null);
  const contentStyle = useTabContentStyle(NEW_NOTE_BUTTON_CLEARANCE);
  const isQueryTooLong = countCodePoints(filter.query) > MAX_QUERY_LENGTH;
  const entriesQuery = useDeferredQuery(useListEntriesInfiniteQuery(filter, { skip: isQueryTooLong }));
  const tagsQuery = useTagsQuery();
  const pages = entriesQuery.data?.pages;
  const tags = tagsQuery.data;

  // The previous filter's entries stay on screen while the next ones load, but not after that load fails.
  const loadedFilter = pages?.[0].filter ?? filter;
  const hasFirstPageFailed = entriesQuery.isError && entriesQuery.currentData === undefined;
  const isListShown = pages !== undefined && tags !== undefined && !hasFirstPageFailed && !isQueryTooLong;
  const entries = isListShown ? pages.flatMap((page) => page.entries) : [];

  useScrollToTop(listRef);
  useChangeEffect(filter, () => listRef.current.scrollToOffset({ offset: 0, animated: false }));

  function handleEndReached() {
    if (entriesQuery.hasNextPage && !entriesQuery.isFetching && !entriesQuery.isError) entriesQuery.fetchNextPage();
  }

  const renderEntry = ({ item: entry, index }) => (
    <EntryRow entry={entry} tags={tags} query={loadedFilter.query} isFirstOfDay={entry.entryDate !== entries[index - 1]?.entryDate} />
  );

  const footer = isQueryTooLong ? (
    <JournalEmptyState filter={filter} isQueryTooLong onClearFilter={onClearFilter} />
  ) : (
    <QueryResult queries={[entriesQuery, tagsQuery]}>
      {() => entries.length === 0 && !entriesQuery.hasNextPage && <JournalEmptyState filter={loadedFilter} onClearFilter={onClearFilter} />}
    </QueryResult>
  );

  return (
    <>
      <FlatList
        ref={listRef}
        testID="entry-list"
        data={entries}
        keyExtractor={getEntryId}
        renderItem={renderEntry}
        ListHeaderComponent={<JournalFilters tags={tags} kind={filter.kind} tagId={filter.tagId} onChange={onChangeSelection} />}
        ListFooterComponent={footer}
        onEndReached={handleEndReached}
        initialNumToRender={4}
        maxToRenderPerBatch={5}
        windowSize={5}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={contentStyle}
      />
      {/* On a small screen the button would cover an empty state's own action. */}
      {(entries.length > 0 || entriesQuery.isError) && <NewNoteButton />}
    </>
  );
}

export default memo(EntryList);
