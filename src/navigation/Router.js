import * as SplashScreen from "expo-splash-screen";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useDispatch, useSelector } from "react-redux";
import SheetProvider from "@/components/sheets/SheetProvider";
import { useAppFonts } from "@/hooks/useAppFonts";
import { useAppLifecycle } from "@/hooks/useAppLifecycle";
import LockScreen from "@/scenes/lock/LockScreen";
import PrivacyCover from "@/scenes/lock/PrivacyCover";
import OnboardingScreen from "@/scenes/onboarding/OnboardingScreen";
import CrashScreen from "@/scenes/recovery/CrashScreen";
import RecoveryScreen from "@/scenes/recovery/RecoveryScreen";
import { selectStatus } from "@/store/appSlice";
import { resetLockedCache } from "@/store/lock";
import JournalNavigator from "./JournalNavigator";

const SCREENS_BY_STATUS = { failed: RecoveryScreen, onboarding: OnboardingScreen, locked: LockScreen, unlocked: JournalNavigator };

/** Mounts only the screens of the app's status, so the lock has no journal screen, sheet or back stack beneath it. */
export default function Router() {
  const dispatch = useDispatch();
  const status = useSelector(selectStatus);
  const areFontsSettled = useAppFonts();
  const isReady = areFontsSettled && status !== "starting";
  const Screen = SCREENS_BY_STATUS[status];
  useAppLifecycle();

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  // This runs after the journal's screens have unmounted. Mounted queries would fill the cache again.
  useEffect(() => {
    if (status === "locked") dispatch(resetLockedCache());
  }, [status, dispatch]);

  return (
    <PrivacyCover>
      {isReady && (
        <ErrorBoundary key={status} FallbackComponent={CrashScreen}>
          <SheetProvider>
            <Screen />
          </SheetProvider>
        </ErrorBoundary>
      )}
    </PrivacyCover>
  );
}
