import { CommonActions } from "@react-navigation/native";
import { useEffect, useRef, useState } from "react";
import { useDispatch, useSelector, useStore } from "react-redux";
import { hasChangedValues } from "@/entities/edit";
import { BLANK_RECORD_VALUES } from "@/entities/thoughtRecord";
import { storeEdits } from "@/store/autosave";
import { changeEdit, selectAutosaveStatus, selectEditValues } from "@/store/editsSlice";
import { announceMessage } from "./useAnnouncement";
import { useLeaveGuard } from "./useLeaveGuard";

/**
 * The state of the note editor and of the wizard. Values that differ from `savedValues` are autosaved as an edit of `kind`.
 * The editor starts from an earlier unsaved edit when there is one, with `initialOverrides` applied.
 */
export function useEditor({ id, kind, savedValues, initialOverrides }) {
  const store = useStore();
  const dispatch = useDispatch();
  const autosaveStatus = useSelector((state) => selectAutosaveStatus(state, id));

  // The screen keeps its own copy, because the store drops the edit on Save while the screen is still sliding away.
  const [values, setValues] = useState(() => ({ ...savedValues, ...selectEditValues(store.getState(), id), ...initialOverrides }));
  const latestValuesRef = useRef(values);
  const [hasCommitFailed, setHasCommitFailed] = useState(false);

  const discardEdit = () => dispatch(changeEdit({ id, kind, values: null }));
  const { discardPrompt, leaveScreen, isLeaving } = useLeaveGuard(kind !== "draft" && hasChangedValues(values, savedValues), discardEdit);

  useEffect(() => () => dispatch(storeEdits()), [dispatch]);

  function updateValues(changes) {
    if (isLeaving) return;
    const nextValues = { ...latestValuesRef.current, ...changes };
    latestValuesRef.current = nextValues;
    setValues(nextValues);
    // An edit that matches the saved entry is removed, and so is a blank draft.
    const baselineValues = kind === "draft" ? BLANK_RECORD_VALUES : savedValues;
    dispatch(changeEdit({ id, kind, values: hasChangedValues(nextValues, baselineValues) ? nextValues : null }));
  }

  /** Runs the mutation that saves or deletes the entry, and returns whether it succeeded. */
  async function commitAndLeave(runMutation, successMessage, exitAction = CommonActions.goBack()) {
    if (isLeaving) return false;
    setHasCommitFailed(false);
    const { error } = await runMutation();
    if (error) {
      setHasCommitFailed(true);
      dispatch(storeEdits());
    } else {
      announceMessage(successMessage);
      leaveScreen(exitAction);
    }
    return !error;
  }

  return {
    values,
    updateValues,
    commitAndLeave,
    isStored: autosaveStatus === "stored",
    hasWriteFailed: hasCommitFailed || autosaveStatus === "failed",
    discardPrompt,
  };
}
