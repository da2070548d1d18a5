import Search from "lucide-react-native/icons/search";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Icon from "@/components/base/Icon";
import IconButton from "@/components/base/IconButton";
import Input from "@/components/base/Input";

export default function SearchField({ value, onChangeText }) {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center rounded-chip bg-surface pl-3.5">
      <Icon icon={Search} color="text-muted" size={20} />
      <Input
        label={t("journal.search")}
        placeholder={t("journal.search")}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        className="min-h-[46px] min-w-0 flex-1 px-2.5 text-input"
      />
      {value !== "" && <IconButton icon={X} size={20} color="text-muted" label={t("journal.clearSearch")} onPress={() => onChangeText("")} />}
    </View>
  );
}
