import { createSlice, isAnyOf } from "@reduxjs/toolkit";
import { entriesApi } from "./entriesApi";

const { saveNote, saveRecord, deleteEntry, storeEdit, storeDraft } = entriesApi.endpoints;

// Each of these removes the entry's unsaved edit in its own transaction.
const COMMIT_ENDPOINTS = [saveNote, saveRecord, deleteEntry];
const AUTOSAVE_ENDPOINTS = [storeEdit, storeDraft];

const createEdit = (edit) => ({ ...edit, revision: 0, storedRevision: 0, isCommitting: false, hasStoreFailed: false });

/** Adds a reducer that runs for the edit whose id is in the argument of one of `endpoints`. */
function addEditMatcher(builder, endpoints, matcherName, reduceEdit) {
  builder.addMatcher(isAnyOf(...endpoints.map((endpoint) => endpoint[matcherName])), (state, { meta }) => {
    const argument = meta.arg.originalArgs;
    if (argument.id in state) reduceEdit(state, argument);
  });
}

/**
 * Unsaved text and wizard drafts, keyed by entry id. `autosave` writes them to the database, and they stay here
 * through a failed write and through the lock. Null `values` mark an edit whose stored row is to be deleted.
 */
export const editsSlice = createSlice({
  name: "edits",
  initialState: {},
  reducers: {
    setStoredEdits: (state, { payload: edits }) => Object.fromEntries(edits.map((edit) => [edit.id, createEdit(edit)])),
    changeEdit(state, { payload: { id, kind, values } }) {
      state[id] ??= createEdit({ id, kind });
      state[id].values = values;
      state[id].revision += 1;
    },
  },
  extraReducers(builder) {
    addEditMatcher(builder, AUTOSAVE_ENDPOINTS, "matchFulfilled", (state, { id, revision }) => {
      state[id].storedRevision = revision;
      state[id].hasStoreFailed = false;
    });
    addEditMatcher(builder, AUTOSAVE_ENDPOINTS, "matchRejected", (state, { id }) => {
      state[id].hasStoreFailed = true;
    });
    addEditMatcher(builder, COMMIT_ENDPOINTS, "matchPending", (state, { id }) => {
      state[id].isCommitting = true;
    });
    addEditMatcher(builder, COMMIT_ENDPOINTS, "matchRejected", (state, { id }) => {
      state[id].isCommitting = false;
    });
    addEditMatcher(builder, COMMIT_ENDPOINTS, "matchFulfilled", (state, { id }) => {
      delete state[id];
    });
  },
  selectors: {
    selectEditValues: (state, id) => state[id]?.values ?? null,
    // An autosave queued behind a commit would bring the edit back after the commit removed it.
    selectUnstoredEdits: (state) => Object.values(state).filter((edit) => edit.revision !== edit.storedRevision && !edit.isCommitting),
    /** Returns "none", "pending", "stored" or "failed". */
    selectAutosaveStatus(state, id) {
      const edit = state[id];
      if (!edit?.values) return "none";
      if (edit.hasStoreFailed) return "failed";
      return edit.revision === edit.storedRevision ? "stored" : "pending";
    },
  },
});

export const { setStoredEdits, changeEdit } = editsSlice.actions;
export const { selectEditValues, selectUnstoredEdits, selectAutosaveStatus } = editsSlice.selectors;
export const selectEditsById = editsSlice.selectSlice;
