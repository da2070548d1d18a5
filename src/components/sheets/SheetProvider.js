import { PortalProvider } from "@gorhom/portal";
import { createContext, useState } from "react";
import { View } from "react-native";
import { LayoutAnimationConfig } from "react-native-reanimated";

export const SetOpenSheetCountContext = createContext(null);

/** Renders open sheets above `children`, and hides `children` from screen readers meanwhile. */
export default function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    // skipExiting removes an open sheet at once when the provider unmounts, as it does on lock.
    <LayoutAnimationConfig skipExiting>
      <View collapsable={false} style={{ flex: 1 }}>
        <SetOpenSheetCountContext value={setOpenSheetCount}>
          <PortalProvider>
            <View collapsable={false} aria-hidden={openSheetCount > 0} className="flex-1">
              {children}
            </View>
          </PortalProvider>
        </SetOpenSheetCountContext>
      </View>
    </LayoutAnimationConfig>
  );
}
