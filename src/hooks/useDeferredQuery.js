import { useDeferredValue } from "react";

/** Defers the data of `query`, so that a tap or a keystroke paints before a costly list, grid or chart renders it. */
export function useDeferredQuery(query) {
  return { ...query, data: useDeferredValue(query.data) };
}
