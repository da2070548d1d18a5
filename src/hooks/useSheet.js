import { useState } from "react";

/** Returns `[openSheet, sheetProps]`, where `sheetProps` are the `isOpen` and `onClose` of a Sheet. */
export function useSheet() {
  const [isOpen, setIsOpen] = useState(false);
  return [() => setIsOpen(true), { isOpen, onClose: () => setIsOpen(false) }];
}
