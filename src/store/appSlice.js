import { createSlice } from "@reduxjs/toolkit";

export const appSlice = createSlice({
  name: "app",
  initialState: {
    /** "starting", "failed", "onboarding", "locked" or "unlocked". */
    status: "starting",
    /** The reason of an OpenError, "openFailed" or "eraseFailed". */
    failureReason: null,
    isInForeground: true,
    backgroundedAtMs: null,
  },
  reducers: {
    setStatus(state, { payload: status }) {
      state.status = status;
      state.failureReason = null;
    },
    setFailure(state, { payload: failureReason }) {
      state.status = "failed";
      state.failureReason = failureReason;
    },
    leaveForeground(state) {
      state.isInForeground = false;
    },
    enterBackground(state, { payload: nowMs }) {
      state.backgroundedAtMs ??= nowMs;
    },
    enterForeground(state) {
      state.isInForeground = true;
      state.backgroundedAtMs = null;
    },
  },
  selectors: {
    selectStatus: (state) => state.status,
    selectFailureReason: (state) => state.failureReason,
    selectIsInForeground: (state) => state.isInForeground,
    selectBackgroundedAtMs: (state) => state.backgroundedAtMs,
  },
});

export const { setStatus, setFailure, leaveForeground, enterBackground, enterForeground } = appSlice.actions;
export const { selectStatus, selectFailureReason, selectIsInForeground, selectBackgroundedAtMs } = appSlice.selectors;
