import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";
import Heading from "@/components/base/Heading";
import WriteError from "@/components/base/WriteError";
import { announceMessage } from "@/hooks/useAnnouncement";
import { useServices } from "@/hooks/useServices";
import { selectToday } from "@/store/clockSlice";
import { useSaveCheckinMutation } from "@/store/moodsApi";
import MoodPicker from "./MoodPicker";

/** Saves the check-in of `date` in one tap. The selection comes from the stored `day`, so a failed write selects nothing. */
export default function CheckinPicker({ date, day }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const today = useSelector(selectToday);
  const [saveCheckin, { isError }] = useSaveCheckinMutation();
  const question = date === today ? t("checkin.todayQuestion") : t("checkin.otherDayQuestion");

  async function handleSelect(mood) {
    haptics.playLightImpact();
    const { error } = await saveCheckin({ date, mood });
    if (!error) announceMessage(t("checkin.saved", { mood: t(`moods.${mood}`) }));
  }

  return (
    <>
      <Heading>{question}</Heading>
      <MoodPicker label={question} selectedMood={day?.checkinMood ?? null} onSelect={handleSelect} />
      {isError && <WriteError />}
    </>
  );
}
