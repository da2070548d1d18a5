import { useTranslation } from "react-i18next";
import Card from "@/components/base/Card";
import Divider from "@/components/base/Divider";
import WriteError from "@/components/base/WriteError";
import CheckinPicker from "@/components/mood/CheckinPicker";
import MoodRow from "@/components/mood/MoodRow";
import DeleteButton from "@/components/sheets/DeleteButton";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { useDeleteCheckinMutation } from "@/store/moodsApi";

export default function DayCheckin({ date, day }) {
  const { t } = useTranslation();
  const [deleteCheckin, { isError, isSuccess }] = useDeleteCheckinMutation();
  const hasCheckin = Boolean(day?.checkinMood);
  const isMoodFromEntries = !hasCheckin && Boolean(day?.mood);
  useAnnouncement(isSuccess && t("common.deleted"));

  return (
    <Card>
      <CheckinPicker date={date} day={day} />
      {(hasCheckin || isMoodFromEntries) && <Divider />}
      {hasCheckin && (
        <DeleteButton
          label={t("checkin.delete")}
          title={t("checkin.deleteTitle")}
          message={t("checkin.deleteMessage")}
          onConfirm={() => deleteCheckin(date)}
        />
      )}
      {isMoodFromEntries && <MoodRow mood={day.mood} description={t("day.moodFromEntries")} />}
      {isError && <WriteError />}
    </Card>
  );
}
