import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

export default function PageDots({ pageIndex, pageCount }) {
  const { t } = useTranslation();
  return (
    <View
      accessible
      role="img"
      aria-label={t("onboarding.progress", { page: pageIndex + 1, total: pageCount })}
      className="flex-row justify-center gap-1.5 pb-2"
    >
      {Array.from({ length: pageCount }, (_, index) => (
        <View key={index} className={clsx("h-2 rounded-full", index === pageIndex ? "w-6 bg-primary" : "w-2 bg-border")} />
      ))}
    </View>
  );
}
