import { createContext, useContext } from "react";

export const LayoutContext = createContext(null);

/** Returns `{ isCompact, isLargeText, isShort }`, which `LayoutProvider` defines. */
export const useLayout = () => useContext(LayoutContext);
