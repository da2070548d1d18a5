import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import Chip from "@/components/base/Chip";

const KINDS = [null, "note", "record"];

export default function JournalFilters({ tags, kind, tagId, onChangeKind, onChangeTagId }) {
  const { t } = useTranslation();
  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="items-center gap-2.5 px-4 pb-1 pt-3"
      >
        <View role="radiogroup" aria-label={t("journal.kindFilter")} className="flex-row gap-1.5">
          {KINDS.map((value) => (
            <Chip
              key={value ?? "all"}
              role="radio"
              label={t(`journal.kinds.${value ?? "all"}`)}
              isChecked={value === kind}
              onPress={() => onChangeKind(value)}
            />
          ))}
        </View>
        {tags.length > 0 && <View className="h-6 w-px bg-border" />}
        <View role="group" aria-label={t("journal.tagFilter")} className="flex-row gap-1.5">
          {tags.map(({ id, name }) => (
            <Chip key={id} role="checkbox" label={name} isChecked={id === tagId} onPress={() => onChangeTagId(id === tagId ? null : id)} />
          ))}
        </View>
      </ScrollView>
    </View>
  );
}
