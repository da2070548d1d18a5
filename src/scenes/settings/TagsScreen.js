import { useTranslation } from "react-i18next";
import EmptyTagsIllustration from "@assets/illustrations/EmptyTagsIllustration";
import ListCard from "@/components/base/ListCard";
import WriteError from "@/components/base/WriteError";
import EmptyState from "@/components/layout/EmptyState";
import QueryResult from "@/components/layout/QueryResult";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useTagsQuery } from "@/hooks/useTagsQuery";
import { ROUTES } from "@/navigation/routes";
import { useCountEntriesByTagQuery, useDeleteTagMutation } from "@/store/tagsApi";
import TagRow from "./rows/TagRow";

export default function TagsScreen({ navigation }) {
  const { t } = useTranslation();
  const tagsQuery = useTagsQuery();
  const countsQuery = useCountEntriesByTagQuery();
  const [deleteTag, { isError, isSuccess }] = useDeleteTagMutation();
  useAnnouncement(isSuccess && t("common.deleted"));

  function renderTags(tags, entryCountsByTagId) {
    if (tags.length === 0) {
      const action = { label: t("note.new"), onPress: () => navigation.navigate(ROUTES.note) };
      return <EmptyState illustration={EmptyTagsIllustration} title={t("tags.emptyTitle")} message={t("tags.emptyMessage")} action={action} />;
    }
    return (
      <ListCard>
        {tags.map((tag) => (
          <TagRow
            key={tag.id}
            name={tag.name}
            entryCount={entryCountsByTagId[tag.id] ?? 0}
            onRename={() => navigation.navigate(ROUTES.renameTag, { id: tag.id, name: tag.name })}
            onDelete={() => deleteTag(tag.id)}
          />
        ))}
      </ListCard>
    );
  }

  return (
    <ScrollScreen header={<TopBar title={t("tags.manage")} onBack={navigation.goBack} />} footer={isError && <WriteError />}>
      <QueryResult queries={[tagsQuery, countsQuery]}>{renderTags}</QueryResult>
    </ScrollScreen>
  );
}
