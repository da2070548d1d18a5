import { useCallback, useSyncExternalStore } from "react";
import { useDispatch, useSelector } from "react-redux";
import { getRemainingSeconds } from "@/entities/lock";
import { limitCooldown } from "@/store/pin";
import { selectLockedUntil } from "@/store/settingsSlice";

const POLL_INTERVAL_MS = 250;

/** Returns the seconds until the next PIN may be tried, and renders again as they count down. */
export function useCooldownSeconds() {
  const dispatch = useDispatch();
  const lockedUntil = useSelector(selectLockedUntil);

  const subscribeToClock = useCallback(
    (onTick) => {
      dispatch(limitCooldown());
      const intervalId = setInterval(() => {
        dispatch(limitCooldown());
        onTick();
      }, POLL_INTERVAL_MS);
      return () => clearInterval(intervalId);
    },
    [dispatch],
  );

  return useSyncExternalStore(subscribeToClock, () => getRemainingSeconds(lockedUntil, Date.now()));
}
