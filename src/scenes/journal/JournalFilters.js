import { memo } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import Chip from "@/components/base/Chip";
import SegmentedControl from "@/components/base/SegmentedControl";

const KINDS = [null, "note", "record"];

/** `onChange` receives the changed field of `{ kind, tagId }`. */
function JournalFilters({ tags = [], kind, tagId, onChange }) {
  const { t } = useTranslation();
  const kindOptions = KINDS.map((value) => ({ value, title: t(`journal.kinds.${value ?? "all"}`) }));
  return (
    <View className="gap-1.5 pb-2">
      <SegmentedControl label={t("journal.kindFilter")} options={kindOptions} selectedValue={kind} onSelect={(value) => onChange({ kind: value })} />
      {tags.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} keyboardShouldPersistTaps="handled" className="-mx-4">
          <View role="group" aria-label={t("journal.tagFilter")} className="flex-row gap-2 px-4">
            {tags.map(({ id, name }) => (
              <Chip key={id} role="checkbox" label={name} isChecked={id === tagId} onPress={() => onChange({ tagId: id === tagId ? null : id })} />
            ))}
          </View>
        </ScrollView>
      )}
    </View>
  );
}

export default memo(JournalFilters);
