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
import DiscardSheet from "@/components/sheets/DiscardSheet";
import { getTagNameError, listTagNames } from "@/entities/tag";
import { useLeaveGuard } from "@/hooks/useLeaveGuard";
import { useTagsQuery } from "@/hooks/useTagsQuery";
import { useSaveRecordTagsMutation } from "@/store/entriesApi";

/** A picked tag is saved at once, and a typed name on Done. */
export default function RecordTags({ record }) {
  const { t, i18n } = useTranslation();
  const tagsQuery = useTagsQuery();
  const [saveRecordTags, { isError }] = useSaveRecordTagsMutation();
  // While the picker is open it has its own selection, because `record` lags behind a tap by a write and a refetch.
  const [selection, setSelection] = useState(null);
  const { discardPrompt } = useLeaveGuard(Boolean(selection?.newTagName));
  const isEditing = selection !== null;
  const hasTags = record.tagIds.length > 0;

  const saveSelection = (values) => saveRecordTags({ id: record.id, values, locale: i18n.language });
  const updateSelection = (changes) => setSelection((previous) => previous && { ...previous, ...changes });

  async function handleChange(changes) {
    updateSelection(changes);
    if (!changes.tagIds) return;
    const { error } = await saveSelection({ tagIds: changes.tagIds, newTagName: "" });
    if (error) updateSelection({ tagIds: record.tagIds });
  }

  async function handleDone() {
    if (getTagNameError(selection.newTagName) === "tooLong") return;
    const { error } = await saveSelection(selection);
    if (!error) setSelection(null);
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
          <Button
            variant="text"
            label={hasTags ? t("tags.edit") : t("tags.addToRecord")}
            onPress={() => setSelection({ tagIds: record.tagIds, newTagName: "" })}
          />
        )}
      </View>
      {isEditing && <TagPicker {...selection} onChange={handleChange} />}
      {!isEditing && hasTags && (
        <QueryResult queries={[tagsQuery]} isInline>
          {(tags) => <BadgeList labels={listTagNames(tags, record.tagIds)} />}
        </QueryResult>
      )}
      {isError && <WriteError />}
      <DiscardSheet {...discardPrompt} />
    </Card>
  );
}
