import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";
import Card from "@/components/base/Card";
import CardTitle from "@/components/base/CardTitle";
import Icon from "@/components/base/Icon";
import Touchable from "@/components/base/Touchable";

export default function Section({ title, onEdit, children }) {
  const { t } = useTranslation();
  return (
    <Card>
      <Touchable
        label={t("record.editSection", { section: title })}
        onPress={onEdit}
        className="-mx-4 -mb-4 -mt-3 min-h-11 flex-row items-center gap-3 px-4 py-2"
      >
        <CardTitle variant="detail" color="text-muted" className="flex-1">
          {title}
        </CardTitle>
        <Icon icon={Pencil} color="text-muted" size={16} />
      </Touchable>
      {children}
    </Card>
  );
}
