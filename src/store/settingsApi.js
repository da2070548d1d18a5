import { api } from "./api";

export const settingsApi = api.injectEndpoints({
  endpoints: (build) => ({
    createSettings: build.mutation({ query: (settings) => (journal) => journal.createSettings(settings) }),
    updateSettings: build.mutation({ query: (changes) => (journal) => journal.updateSettings(changes) }),
  }),
});

export const { useUpdateSettingsMutation } = settingsApi;
