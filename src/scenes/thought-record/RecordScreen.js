import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/base/AppText";
import Button from "@/components/base/Button";
import WriteError from "@/components/base/WriteError";
import EntryFallbackScreen from "@/components/entries/EntryFallbackScreen";
import SafeScreen from "@/components/layout/SafeScreen";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";
import DeleteButton from "@/components/sheets/DeleteButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useFormatters } from "@/hooks/useFormatters";
import { ROUTES } from "@/navigation/routes";
import { useDeleteEntryMutation, useGetEntryQuery } from "@/store/entriesApi";
import { joinDetails } from "@/utils/labels";
import DeltaCards from "./DeltaCards";
import RecordSections from "./detail/RecordSections";
import RecordTags from "./detail/RecordTags";

export default function RecordScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { formatDay, formatTime } = useFormatters();
  const { id } = route.params;
  const recordQuery = useGetEntryQuery({ kind: "record", id });
  const [deleteEntry, deletion] = useDeleteEntryMutation();
  const record = recordQuery.data;
  useAnnouncement(deletion.isSuccess && t("common.deleted"));

  // This runs after RecordTags has unmounted, whose leave guard would otherwise block it.
  useEffect(() => {
    if (deletion.isSuccess) navigation.goBack();
  }, [deletion.isSuccess, navigation]);

  // The screen slides away after a deletion, and must not report the record as missing meanwhile.
  if (deletion.isSuccess) return <SafeScreen />;
  if (!record || recordQuery.isError) return <EntryFallbackScreen entryQuery={recordQuery} />;

  const editStep = (step) => navigation.navigate(ROUTES.wizard, { id, step });

  const footer = (
    <>
      {deletion.isError && <WriteError />}
      <Button label={t("common.edit")} onPress={() => editStep(1)} />
    </>
  );

  return (
    <ScrollScreen header={<TopBar title={t("entry.record")} onBack={navigation.goBack} />} footer={footer}>
      <AppText variant="detail" color="text-muted" className="px-1">
        {joinDetails(formatDay(record.entryDate), formatTime(record.createdAt))}
      </AppText>
      <DeltaCards record={record} />
      <RecordSections record={record} onEditStep={editStep} />
      <RecordTags record={record} />
      <DeleteButton
        label={t("record.delete")}
        title={t("record.deleteTitle")}
        message={t("record.deleteMessage")}
        onConfirm={() => deleteEntry({ kind: "record", id })}
      />
    </ScrollScreen>
  );
}
