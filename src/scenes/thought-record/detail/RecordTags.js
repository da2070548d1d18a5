import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import BadgeList from "@/components/base/BadgeList";
import Button from "@/components/base/Button";
import Card from "@/components/base/Card";
import CardTitle from "@/components/base/CardTitle";
import WriteError from "@/components/base/WriteError";
import TagPicker from "@/components/entries/TagPicker";
import QueryResult from "@/components/layout/QueryResult";
import { getTagNameError, listTagNames } from "@/entities/tag";
import { useTagsQuery } from "@/hooks/useTagsQuery";
import { useSaveRecordTagsMutation } from "@/store/entriesApi";

/** Each change of a record's tags is saved at once, so leaving the screen loses none. */
export default function RecordTags({ record }) {
  const { t, i18n } = useTranslation();
  const tagsQuery = useTagsQuery();
  const [saveRecordTags, { isError }] = useSaveRecordTagsMutation();
  const [isEditing, setIsEditing] = useState(false);
  const [newTagName, setNewTagName] = useState("");
  const hasTags = record.tagIds.length > 0;

  const saveSelection = (values) => saveRecordTags({ id: record.id, values, locale: i18n.language });

  function handleChange(changes) {
    if ("newTagName" in changes) setNewTagName(changes.newTagName);
    if ("tagIds" in changes) saveSelection({ tagIds: changes.tagIds, newTagName: "" });
  }

  async function handleDone() {
    if (getTagNameError(newTagName) === "tooLong") return;
    const { error } = await saveSelection({ tagIds: record.tagIds, newTagName });
    if (error) return;
    setNewTagName("");
    setIsEditing(false);
  }

  return (
    <Card>
      <View className="-my-3 flex-row flex-wrap items-center justify-between gap-x-3">
        <CardTitle variant="detail" color="text-muted" className="py-2">
          {t("tags.title")}
        </CardTitle>
        {isEditing ? (
          <Button variant="text" label={t("common.done")} onPress={handleDone} />
        ) : (
          <Button variant="text" label={hasTags ? t("tags.edit") : t("tags.addToRecord")} onPress={() => setIsEditing(true)} />
        )}
      </View>
      {isEditing && <TagPicker tagIds={record.tagIds} newTagName={newTagName} onChange={handleChange} />}
      {!isEditing && hasTags && (
        <QueryResult queries={[tagsQuery]} isInline>
          {(tags) => <BadgeList labels={listTagNames(tags, record.tagIds)} />}
        </QueryResult>
      )}
      {isError && <WriteError />}
    </Card>
  );
}
