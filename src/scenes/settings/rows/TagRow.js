import Pencil from "lucide-react-native/icons/pencil";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import IconButton from "@/components/base/IconButton";
import RowText from "@/components/base/RowText";
import ConfirmSheet from "@/components/sheets/ConfirmSheet";
import { useSheet } from "@/hooks/useSheet";

export default function TagRow({ name, entryCount, onRename, onDelete }) {
  const { t } = useTranslation();
  const [openDeleteSheet, deleteSheetProps] = useSheet();
  return (
    <View className="-mr-2 flex-row items-center py-2.5">
      <RowText title={name} description={t("tags.entryCount", { count: entryCount })} />
      <IconButton icon={Pencil} size={20} color="primary" label={t("tags.renameLabel", { name })} onPress={onRename} />
      <IconButton icon={Trash} size={20} color="danger" label={t("tags.deleteLabel", { name })} onPress={openDeleteSheet} />
      <ConfirmSheet title={t("tags.deleteTitle")} message={t("tags.deleteMessage", { name })} onConfirm={onDelete} {...deleteSheetProps} />
    </View>
  );
}
