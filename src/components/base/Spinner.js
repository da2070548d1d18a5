import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";
import { useThemeColors } from "@/hooks/useThemeColors";

const APPEARANCE_DELAY_MS = 400;

/** Appears after a delay, so that a fast operation shows no flicker. */
export default function Spinner({ color = "primary" }) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const [isVisible, setIsVisible] = useState(false);

  useEffect(() => {
    const timeoutId = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timeoutId);
  }, []);

  return isVisible ? <ActivityIndicator aria-label={t("common.loading")} color={colors[color]} /> : null;
}
