import { compareEntries } from "@/entities/entry";
import { api } from "./api";

function replaceEntry(pages, id, entry) {
  for (const page of pages) {
    const index = page.entries.findIndex((other) => other.id === id);
    if (index !== -1) page.entries.splice(index, 1);
  }
  if (!entry) return;
  // An entry beyond the last loaded page arrives with a later page.
  const page = pages.find(({ nextCursor }) => nextCursor === null || compareEntries(entry, nextCursor) <= 0);
  page?.entries.push(entry);
  page?.entries.sort(compareEntries);
}

/**
 * The onQueryStarted handler of each mutation that writes one entry. It updates that entry in every cached list,
 * because invalidating an infinite query would refetch all of its loaded pages.
 */
export async function refreshListedEntry(argument, { queryFulfilled, dispatch, getState, extra }) {
  const result = await queryFulfilled.catch(() => null);
  if (result === null) return;
  // A new note's id is known only from the result.
  const id = result.data ?? argument.id;

  for (const filter of api.util.selectCachedArgsForQuery(getState(), "listEntries")) {
    try {
      const { entries } = await extra.journal.listEntries({ ...filter, id });
      // A page that is still loading would overwrite the update.
      await dispatch(api.util.getRunningQueryThunk("listEntries", filter));
      dispatch(api.util.updateQueryData("listEntries", filter, (list) => replaceEntry(list.pages, id, entries[0])));
    } catch {
      // The refetch either repairs the list or puts it in its error state.
      dispatch(api.endpoints.listEntries.initiate(filter, { subscribe: false, forceRefetch: true }));
    }
  }
}
