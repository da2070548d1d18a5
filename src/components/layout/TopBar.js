import { clsx } from "clsx";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import Heading from "@/components/base/Heading";
import IconButton from "@/components/base/IconButton";
import { useLayout } from "@/hooks/useLayout";

/** Shows a Back button for `onBack` or a Close button for `onClose`, and `action` at the other end. */
export default function TopBar({ title, subtitle, onBack, onClose, action }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  // Equal sides keep the title centred beside a labelled action.
  const sideClassName = action && !isCompact ? "min-w-[100px]" : "min-w-11";

  return (
    <View className="min-h-14 flex-row items-center gap-1 px-3 py-1">
      <View className={clsx("items-start", sideClassName)}>
        {onBack && <IconButton icon={ChevronLeft} size={24} label={t("common.back")} onPress={onBack} />}
        {onClose && <IconButton icon={X} size={24} label={t("common.close")} onPress={onClose} />}
      </View>
      <View className="flex-1">
        {Boolean(title) && (
          <Heading variant="body" font="semibold" className="text-center">
            {title}
          </Heading>
        )}
        {Boolean(subtitle) && (
          <AppText variant="caption" color="text-muted" className="text-center">
            {subtitle}
          </AppText>
        )}
      </View>
      <View className={clsx("items-end", sideClassName)}>{action}</View>
    </View>
  );
}
