import { useEffect } from "react";
import { AppState } from "react-native";
import { useDispatch } from "react-redux";
import { refreshClock } from "@/store/clockSlice";
import { handleAppStateChange } from "@/store/lifecycle";
import { openJournal } from "@/store/startup";

const MINUTE_MS = 60_000;

/** Opens the journal, and keeps the store in step with AppState and the wall clock. */
export function useAppLifecycle() {
  const dispatch = useDispatch();

  useEffect(() => {
    dispatch(openJournal());
    const subscription = AppState.addEventListener("change", (appState) => dispatch(handleAppStateChange(appState)));
    return () => subscription.remove();
  }, [dispatch]);

  // Midnight falls on a minute boundary in every time zone.
  useEffect(() => {
    let timeoutId;
    function scheduleRefresh() {
      timeoutId = setTimeout(handleMinuteChange, MINUTE_MS - (Date.now() % MINUTE_MS));
    }
    function handleMinuteChange() {
      dispatch(refreshClock());
      scheduleRefresh();
    }
    scheduleRefresh();
    return () => clearTimeout(timeoutId);
  }, [dispatch]);
}
