import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { DEFAULT_SETTINGS } from "@/entities/settings";
import { settingsApi } from "./settingsApi";

const { createSettings, updateSettings } = settingsApi.endpoints;

/** The settings row in memory. A successful write is applied here, and `applySettings` changes it without a write. */
export const settingsSlice = createSlice({
  name: "settings",
  initialState: DEFAULT_SETTINGS,
  reducers: {
    applySettings: (state, { payload: changes }) => ({ ...state, ...changes }),
  },
  extraReducers(builder) {
    builder.addMatcher(isAnyOf(createSettings.matchFulfilled, updateSettings.matchFulfilled), (state, { meta }) => ({
      ...state,
      ...meta.arg.originalArgs,
    }));
  },
  selectors: {
    selectLocale: (state) => state.locale,
    selectWeekStart: (state) => state.weekStart,
    selectLockDelaySec: (state) => state.lockDelaySec,
    selectHasPin: (state) => state.pinHash !== null,
    selectLockedUntil: (state) => state.lockedUntil,
  },
});

export const { applySettings } = settingsSlice.actions;
export const { selectLocale, selectWeekStart, selectLockDelaySec, selectHasPin, selectLockedUntil } = settingsSlice.selectors;
export const selectSettings = settingsSlice.selectSlice;
