import { useNavigation, usePreventRemove } from "@react-navigation/native";
import { useEffect, useState } from "react";

/**
 * While `isGuarded`, holds back every navigation action that would remove the screen, and opens `discardPrompt`.
 * `leaveScreen(action)` lifts the guard and then dispatches `action`.
 */
export function useLeaveGuard(isGuarded, onDiscard) {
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

  function handleDiscard() {
    onDiscard?.();
    leaveScreen(blockedAction);
  }

  const discardPrompt = { isOpen: blockedAction !== null, onDiscard: handleDiscard, onClose: () => setBlockedAction(null) };
  return { discardPrompt, leaveScreen, isLeaving: exitAction !== null };
}
