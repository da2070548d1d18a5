import { api, invalidateOnSuccess } from "./api";

const tagsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listTags: build.query({
      query: (locale) => async (journal) => {
        const collator = new Intl.Collator(locale);
        const tags = await journal.listTags();
        return tags.sort((first, second) => collator.compare(first.name, second.name));
      },
      providesTags: ["Tags"],
    }),
    countEntriesByTag: build.query({
      query: () => (journal) => journal.countEntriesByTag(),
      providesTags: ["Tags", "Entries"],
    }),
    findOrCreateTag: build.mutation({
      query: (tag) => (journal) => journal.findOrCreateTag(tag),
      invalidatesTags: invalidateOnSuccess(["Tags"]),
    }),
    renameTag: build.mutation({
      query: (tag) => (journal) => journal.renameTag(tag),
      invalidatesTags: invalidateOnSuccess(["Tags"]),
    }),
    deleteTag: build.mutation({
      query: (id) => (journal) => journal.deleteTag(id),
      invalidatesTags: invalidateOnSuccess(["Tags", "Entries"]),
    }),
  }),
});

export const { useListTagsQuery, useCountEntriesByTagQuery, useFindOrCreateTagMutation, useRenameTagMutation, useDeleteTagMutation } = tagsApi;
