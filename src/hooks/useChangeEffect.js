import { useEffect, useRef } from "react";

/** Calls `onChange` after a render in which `value` changed, and not after the first render. */
export function useChangeEffect(value, onChange) {
  const previousValueRef = useRef(value);
  useEffect(() => {
    if (previousValueRef.current !== value) onChange();
    previousValueRef.current = value;
  });
}
