import { SourceSans3_400Regular } from "@expo-google-fonts/source-sans-3/400Regular";
import { SourceSans3_400Regular_Italic } from "@expo-google-fonts/source-sans-3/400Regular_Italic";
import { SourceSans3_600SemiBold } from "@expo-google-fonts/source-sans-3/600SemiBold";
import { SourceSans3_700Bold } from "@expo-google-fonts/source-sans-3/700Bold";
import { useFonts } from "expo-font";

/** Loads the bundled families of FONT_FAMILIES, and returns whether loading has ended. A failure does not block the journal. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts({ SourceSans3_400Regular, SourceSans3_400Regular_Italic, SourceSans3_600SemiBold, SourceSans3_700Bold });
  return isLoaded || error !== null;
}
