import { useTranslation } from "react-i18next";
import { announceMessage } from "@/hooks/useAnnouncement";
import AppText from "./AppText";
import Stepper from "./Stepper";

export default function YearStepper({ year, lastYear, onChange }) {
  const { t } = useTranslation();

  function handleStep(step) {
    onChange(year + step);
    announceMessage(String(year + step));
  }

  return (
    <Stepper previousLabel={t("calendar.previousYear")} nextLabel={t("calendar.nextYear")} hasNext={year < lastYear} onStep={handleStep}>
      <AppText variant="heading" className="text-center">
        {year}
      </AppText>
    </Stepper>
  );
}
