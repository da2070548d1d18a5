import { memo } from "react";
import { View } from "react-native";
import SectionHeading from "@/components/base/SectionHeading";
import EntryCard from "@/components/entries/EntryCard";
import { useFormatters } from "@/hooks/useFormatters";

function EntryRow({ entry, tags, query, isFirstOfDay }) {
  const { formatRelativeDay } = useFormatters();
  return (
    <View className="gap-3 pb-3">
      {isFirstOfDay && <SectionHeading>{formatRelativeDay(entry.entryDate)}</SectionHeading>}
      <EntryCard entry={entry} tags={tags} query={query} />
    </View>
  );
}

export default memo(EntryRow);
