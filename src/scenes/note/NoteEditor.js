import { useNavigation } from "@react-navigation/native";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import AppText from "@/components/base/AppText";
import Button from "@/components/base/Button";
import Card from "@/components/base/Card";
import CardTitle from "@/components/base/CardTitle";
import ErrorMessage from "@/components/base/ErrorMessage";
import WriteError from "@/components/base/WriteError";
import WritingField from "@/components/base/WritingField";
import TagPicker from "@/components/entries/TagPicker";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";
import MoodPicker from "@/components/mood/MoodPicker";
import DeleteButton from "@/components/sheets/DeleteButton";
import DiscardSheet from "@/components/sheets/DiscardSheet";
import HelpButton from "@/components/wellbeing/HelpButton";
import { getFieldErrors } from "@/entities/fields";
import { BLANK_NOTE_VALUES, getNoteValues, noteInputSchema } from "@/entities/note";
import { useEditor } from "@/hooks/useEditor";
import { useFormatters } from "@/hooks/useFormatters";
import { selectToday } from "@/store/clockSlice";
import { useDeleteEntryMutation, useSaveNoteMutation } from "@/store/entriesApi";
import { joinDetails } from "@/utils/labels";

/** `note` is undefined for a new note. */
export default function NoteEditor({ id, note }) {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const { formatDay, formatTime } = useFormatters();
  const today = useSelector(selectToday);
  const [saveNote] = useSaveNoteMutation();
  const [deleteEntry] = useDeleteEntryMutation();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const screenRef = useRef(null);

  const savedValues = note ? getNoteValues(note) : BLANK_NOTE_VALUES;
  const { values, updateValues, commitAndLeave, hasWriteFailed, discardPrompt } = useEditor({ id, kind: "note", savedValues });
  const errors = getFieldErrors(noteInputSchema, values);
  const shownErrors = isSubmitted ? errors : {};

  async function handleSave() {
    setIsSubmitted(true);
    if (errors.body === "required") screenRef.current.revealFirstField();
    if (Object.keys(errors).length > 0) return;
    await commitAndLeave(() => saveNote({ id, values, locale: i18n.language }), t("common.saved"));
  }

  const handleDelete = () => commitAndLeave(() => deleteEntry({ kind: "note", id }), t("common.deleted"));

  const footer = (
    <>
      {Object.values(shownErrors).includes("tooLong") && <ErrorMessage message={t("errors.shortenText")} />}
      {hasWriteFailed && <WriteError />}
      <Button label={t("common.save")} onPress={handleSave} />
    </>
  );

  return (
    <ScrollScreen
      ref={screenRef}
      header={<TopBar title={note ? t("entry.note") : t("note.new")} onBack={navigation.goBack} action={<HelpButton />} />}
      footer={footer}
    >
      <WritingField
        label={t("note.bodyLabel")}
        caption={note ? joinDetails(formatDay(note.entryDate), formatTime(note.createdAt)) : formatDay(today)}
        placeholder={t("note.bodyPlaceholder")}
        value={values.body}
        onChangeText={(body) => updateValues({ body })}
        errorMessage={shownErrors.body === "required" && t("note.bodyRequired")}
        autoFocus={!note}
        className="min-h-64"
      />
      <Card>
        <CardTitle>
          {t("note.mood")}
          <AppText variant="caption" color="text-muted">{` · ${t("note.optional")}`}</AppText>
        </CardTitle>
        <MoodPicker
          label={t("note.mood")}
          selectedMood={values.mood}
          onSelect={(mood) => updateValues({ mood: mood === values.mood ? null : mood })}
        />
      </Card>
      <Card>
        <CardTitle>{t("tags.title")}</CardTitle>
        <TagPicker tagIds={values.tagIds} newTagName={values.newTagName} onChange={updateValues} />
      </Card>
      {note && <DeleteButton label={t("note.delete")} title={t("note.deleteTitle")} message={t("note.deleteMessage")} onConfirm={handleDelete} />}
      <DiscardSheet {...discardPrompt} />
    </ScrollScreen>
  );
}
