import { createApi } from "@reduxjs/toolkit/query/react";

/** Each endpoint's `query` returns a function of the journal, which this base query runs. */
async function runJournalOperation(operation, { extra, endpoint }) {
  try {
    return { data: (await operation(extra.journal)) ?? null };
  } catch (error) {
    extra.logger.warn(`${endpoint} failed: ${error.message}`);
    return { error: { message: error.message } };
  }
}

// "Entries" covers everything that is read from notes and records, except the paged lists, which `entryListCache` updates in place.
export const api = createApi({
  baseQuery: runJournalOperation,
  tagTypes: ["Entries", "Drafts", "Checkins", "Tags"],
  keepUnusedDataFor: 0,
  endpoints: () => ({}),
});

/** RTK Query invalidates static tags after a failed mutation too. */
export const invalidateOnSuccess = (tags) => (result, error) => (error ? [] : tags);
