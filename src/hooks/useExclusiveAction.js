import { useRef, useState } from "react";

/** Returns `[runAction, isRunning]`. A call is ignored until the previous one has settled, so a double tap acts once. */
export function useExclusiveAction(action) {
  // The second tap can arrive before the state has rendered, so the guard is a ref.
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  async function runAction() {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setIsRunning(true);
    try {
      await action();
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  }

  return [runAction, isRunning];
}
