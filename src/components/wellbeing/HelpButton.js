import { clsx } from "clsx";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/base/AppText";
import Icon from "@/components/base/Icon";
import Touchable from "@/components/base/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { useSheet } from "@/hooks/useSheet";
import CrisisSheet from "./CrisisSheet";

function HelpButton({ isOnHeader = false }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const [openSheet, sheetProps] = useSheet();
  const color = isOnHeader ? "on-header" : "primary";

  return (
    <>
      <Touchable
        label={t("help.button")}
        onPress={openSheet}
        className={clsx("min-h-11 flex-row items-center gap-1.5 rounded-chip px-3", isOnHeader ? "bg-header-raised" : "bg-surface-muted")}
      >
        <Icon icon={HeartHandshake} color={color} size={20} />
        {!isCompact && (
          <AppText variant="detail" font="semibold" color={color}>
            {t("help.button")}
          </AppText>
        )}
      </Touchable>
      <CrisisSheet {...sheetProps} />
    </>
  );
}

export default memo(HelpButton);
