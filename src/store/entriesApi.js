import { api, invalidateOnSuccess } from "./api";
import { refreshListedEntry } from "./entryListCache";

export const entriesApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Each page repeats its filter, so a screen can keep showing the previous results while the next ones load.
    listEntries: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.nextCursor },
      query:
        ({ queryArg: filter, pageParam: cursor }) =>
        async (journal) => ({ filter, ...(await journal.listEntries(filter, { cursor, pageSize: filter.pageSize })) }),
    }),
    getRecentEntries: build.query({
      query: () => (journal) => journal.getRecentEntries(),
      providesTags: ["Entries", "Drafts"],
    }),
    getEntry: build.query({
      query: (entryKey) => (journal) => journal.getEntry(entryKey),
      providesTags: ["Entries"],
    }),
    // An editor reads its entry once. `routeKey` is part of the argument only to give each editor its own cache entry.
    getEntrySnapshot: build.query({
      query:
        ({ kind, id }) =>
        (journal) =>
          journal.getEntry({ kind, id }),
    }),
    saveNote: build.mutation({
      query: (note) => (journal) => journal.saveNote(note),
      invalidatesTags: invalidateOnSuccess(["Entries", "Tags"]),
      onQueryStarted: refreshListedEntry,
    }),
    saveRecord: build.mutation({
      query: (record) => (journal) => journal.saveRecord(record),
      invalidatesTags: invalidateOnSuccess(["Entries"]),
      onQueryStarted: refreshListedEntry,
    }),
    saveRecordTags: build.mutation({
      query: (record) => (journal) => journal.saveRecordTags(record),
      invalidatesTags: invalidateOnSuccess(["Entries", "Tags"]),
      onQueryStarted: refreshListedEntry,
    }),
    deleteEntry: build.mutation({
      query: (entryKey) => (journal) => journal.deleteEntry(entryKey),
      invalidatesTags: invalidateOnSuccess(["Entries"]),
      onQueryStarted: refreshListedEntry,
    }),
    storeDraft: build.mutation({
      query: (edit) => (journal) => (edit.values ? journal.saveDraft(edit) : journal.deleteDraft(edit.id)),
      invalidatesTags: invalidateOnSuccess(["Drafts"]),
      onQueryStarted: refreshListedEntry,
    }),
    storeEdit: build.mutation({
      query: (edit) => (journal) => (edit.values ? journal.saveEdit(edit) : journal.deleteEdit(edit.id)),
    }),
  }),
});

export const {
  useListEntriesInfiniteQuery,
  useGetRecentEntriesQuery,
  useGetEntryQuery,
  useGetEntrySnapshotQuery,
  useSaveNoteMutation,
  useSaveRecordMutation,
  useSaveRecordTagsMutation,
  useDeleteEntryMutation,
} = entriesApi;
