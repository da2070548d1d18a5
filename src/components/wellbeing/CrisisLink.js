import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import { useTranslation } from "react-i18next";
import Button from "@/components/base/Button";
import { useSheet } from "@/hooks/useSheet";
import CrisisSheet from "./CrisisSheet";

export default function CrisisLink() {
  const { t } = useTranslation();
  const [openSheet, sheetProps] = useSheet();
  return (
    <>
      <Button variant="text" icon={HeartHandshake} label={t("help.link")} onPress={openSheet} className="-my-1.5" />
      <CrisisSheet {...sheetProps} />
    </>
  );
}
