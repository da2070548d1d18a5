import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Chip from "@/components/base/Chip";
import ErrorMessage from "@/components/base/ErrorMessage";
import IconButton from "@/components/base/IconButton";
import TextField from "@/components/base/TextField";
import WriteError from "@/components/base/WriteError";
import QueryResult from "@/components/layout/QueryResult";
import { getTagNameError } from "@/entities/tag";
import { useTagsQuery } from "@/hooks/useTagsQuery";
import { useFindOrCreateTagMutation } from "@/store/tagsApi";
import { toggleItem } from "@/utils/array";

/** Picks and creates tags. `onChange` receives the changed fields of `{ tagIds, newTagName }`, with the ids sorted. */
export default function TagPicker({ tagIds, newTagName, onChange }) {
  const { t, i18n } = useTranslation();
  const tagsQuery = useTagsQuery();
  const [findOrCreateTag, { isError: hasWriteFailed }] = useFindOrCreateTagMutation();
  const [isAdding, setIsAdding] = useState(newTagName !== "");
  const [isSubmitted, setIsSubmitted] = useState(false);
  const nameError = getTagNameError(newTagName);
  const isErrorShown = nameError === "tooLong" || (nameError !== null && isSubmitted);

  async function handleAdd() {
    setIsSubmitted(true);
    if (nameError) return;
    const { data: tag, error } = await findOrCreateTag({ name: newTagName, locale: i18n.language });
    if (error) return;
    onChange({ tagIds: [...new Set([...tagIds, tag.id])].sort(), newTagName: "" });
    setIsSubmitted(false);
    setIsAdding(false);
  }

  return (
    <View className="gap-2">
      <QueryResult queries={[tagsQuery]} isInline>
        {(tags) => (
          <View className="-my-1 flex-row flex-wrap gap-x-2">
            {tags.map(({ id, name }) => (
              <Chip
                key={id}
                role="checkbox"
                label={name}
                isChecked={tagIds.includes(id)}
                onPress={() => onChange({ tagIds: toggleItem(tagIds, id).sort() })}
              />
            ))}
            {!isAdding && <Chip icon={Plus} label={t("tags.new")} onPress={() => setIsAdding(true)} />}
          </View>
        )}
      </QueryResult>
      {isAdding && (
        <View className="flex-row gap-2 pt-1">
          <View className="flex-1">
            <TextField
              label={t("tags.nameLabel")}
              caption={t("tags.nameLabel")}
              value={newTagName}
              onChangeText={(text) => onChange({ newTagName: text })}
              onSubmitEditing={handleAdd}
              autoFocus={newTagName === ""}
              autoCapitalize="none"
              enterKeyHint="done"
            />
          </View>
          <IconButton icon={Check} color="on-primary" label={t("tags.add")} onPress={handleAdd} className="bg-primary px-3.5" />
        </View>
      )}
      <ErrorMessage message={isErrorShown && t(`tags.errors.${nameError}`)} />
      {hasWriteFailed && <WriteError />}
    </View>
  );
}
