import { useTranslation } from "react-i18next";
import Sheet from "@/components/sheets/Sheet";
import CrisisText from "./CrisisText";

export default function CrisisSheet(sheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t("help.title")} {...sheetProps}>
      <CrisisText />
    </Sheet>
  );
}
