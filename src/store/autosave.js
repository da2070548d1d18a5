import { selectIsInForeground } from "./appSlice";
import { changeEdit, selectUnstoredEdits } from "./editsSlice";
import { entriesApi } from "./entriesApi";

const AUTOSAVE_DELAY_MS = 500;

/** Writes every edit that the database does not hold yet, including those whose last write failed. */
export function storeEdits() {
  return (dispatch, getState) => {
    for (const edit of selectUnstoredEdits(getState())) {
      const endpoint = edit.kind === "draft" ? entriesApi.endpoints.storeDraft : entriesApi.endpoints.storeEdit;
      dispatch(endpoint.initiate(edit, { track: false }));
    }
  };
}

export const autosaveListener = {
  actionCreator: changeEdit,
  async effect(action, { cancelActiveListeners, delay, dispatch, getState }) {
    cancelActiveListeners();
    // Timers pause in the background, where a closing keyboard can still deliver its last word.
    if (selectIsInForeground(getState())) await delay(AUTOSAVE_DELAY_MS);
    dispatch(storeEdits());
  },
};
