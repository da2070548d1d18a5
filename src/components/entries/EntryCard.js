import { useNavigation } from "@react-navigation/native";
import { clsx } from "clsx";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import BadgeList from "@/components/base/BadgeList";
import { CARD_CLASSES } from "@/components/base/Card";
import Touchable from "@/components/base/Touchable";
import { getSearchPreview } from "@/entities/entry";
import { getEntryMood } from "@/entities/mood";
import { listTagNames } from "@/entities/tag";
import { computeMoodDelta } from "@/entities/thoughtRecord";
import { useFormatters } from "@/hooks/useFormatters";
import { useLayout } from "@/hooks/useLayout";
import { ROUTES } from "@/navigation/routes";
import { joinDetails, joinLabels } from "@/utils/labels";
import { parseSearchTerms } from "@/utils/search";
import EntryIcon from "./EntryIcon";
import HighlightedText from "./HighlightedText";

const ROUTES_BY_TYPE = { note: ROUTES.note, record: ROUTES.record, draft: ROUTES.wizard };

/** `tags` holds every tag of the journal. Occurrences of `query` are highlighted. */
export default function EntryCard({ entry, tags, query = "", isDateShown = false }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useLayout();
  const { formatRelativeDay, formatTime, formatDelta } = useFormatters();

  const type = entry.status === "draft" ? "draft" : entry.kind;
  const mood = getEntryMood(entry);
  const terms = parseSearchTerms(query);
  const preview = getSearchPreview(entry, terms);
  const title = preview.title || t("entry.untitled");
  const details = joinDetails(
    t(`entry.${type}`),
    isDateShown ? formatRelativeDay(entry.entryDate, "short") : formatTime(entry.createdAt),
    type === "record" && t("entry.moodDelta", { delta: formatDelta(computeMoodDelta(entry)) }),
  );
  const tagNames = listTagNames(tags, entry.tagIds);
  const trapNames = (entry.traps ?? []).map((trap) => t(`traps.${trap}.name`));
  const badges = tagNames.length > 0 ? tagNames : trapNames;

  return (
    <Touchable
      label={joinLabels(title, details, mood && t(`moods.${mood}`), preview.excerpt, ...badges)}
      onPress={() => navigation.navigate(ROUTES_BY_TYPE[type], { id: entry.id })}
      className={clsx(CARD_CLASSES, "gap-3 px-4 py-3", !isLargeText && "flex-row")}
    >
      <EntryIcon mood={mood} isDraft={type === "draft"} />
      <View className={clsx("gap-0.5", !isLargeText && "flex-1")}>
        <AppText variant="caption" font={type === "draft" ? "semibold" : "regular"} color={type === "draft" ? "on-accent" : "text-muted"}>
          {details}
        </AppText>
        <HighlightedText text={title} terms={terms} font="semibold" numberOfLines={2} />
        {preview.excerpt !== "" && (
          <HighlightedText text={preview.excerpt} terms={terms} variant="detail" color="text-muted" numberOfLines={isLargeText ? 4 : 2} />
        )}
        <BadgeList labels={badges} />
      </View>
    </Touchable>
  );
}
