import { api, invalidateOnSuccess } from "./api";

const MOOD_SOURCE_TAGS = ["Checkins", "Entries"];

const moodsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The result repeats its range, so a screen can keep showing the previous range while the next one loads.
    getDays: build.query({
      query: (range) => async (journal) => ({ range, daysByDate: await journal.getDays(range) }),
      providesTags: MOOD_SOURCE_TAGS,
    }),
    getDateBounds: build.query({
      query: () => (journal) => journal.getDateBounds(),
      providesTags: [...MOOD_SOURCE_TAGS, "Drafts"],
    }),
    getPatterns: build.query({
      query: (range) => (journal) => journal.getPatterns(range),
      providesTags: MOOD_SOURCE_TAGS,
    }),
    saveCheckin: build.mutation({
      query: (checkin) => (journal) => journal.saveCheckin(checkin),
      invalidatesTags: invalidateOnSuccess(["Checkins"]),
    }),
    deleteCheckin: build.mutation({
      query: (date) => (journal) => journal.deleteCheckin(date),
      invalidatesTags: invalidateOnSuccess(["Checkins"]),
    }),
  }),
});

export const { useGetDaysQuery, useGetDateBoundsQuery, useGetPatternsQuery, useSaveCheckinMutation, useDeleteCheckinMutation } = moodsApi;
