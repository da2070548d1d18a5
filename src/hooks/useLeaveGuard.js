import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

/**
 * While `isGuarded`, holds back every navigation action that would remove the screen, as `blockedAction`.
 * `leaveScreen(action)` lifts the guard and then dispatches `action`.
 */
export function useLeaveGuard(isGuarded) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);
  const [exitAction, setExitAction] = useState(null);

  usePreventRemove(isGuarded && exitAction === null, ({ data }) => setBlockedAction(data.action));

  // usePreventRemove would intercept an action dispatched before the unguarded state has rendered.
  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [exitAction, navigation]);

  function leaveScreen(action) {
    setBlockedAction(null);
    setExitAction(action);
  }

  return { blockedAction, cancelLeaving: () => setBlockedAction(null), leaveScreen, isLeaving: exitAction !== null };
}
