import { useTranslation } from "react-i18next";
import Card from "@/components/base/Card";
import Divider from "@/components/base/Divider";
import { joinDetails } from "@/utils/labels";
import CaptionedText from "./CaptionedText";

/** A record's automatic thought above its balanced thought, with an optional `dateText`. */
export default function ThoughtComparison({ record, dateText }) {
  const { t } = useTranslation();
  return (
    <Card>
      <CaptionedText caption={joinDetails(t("summary.firstThought"), dateText)} text={record.automaticThought} font="italic" color="text-muted" />
      <Divider />
      <CaptionedText caption={t("summary.balancedView")} text={record.balancedThought} variant="writing" font="semibold" />
    </Card>
  );
}
