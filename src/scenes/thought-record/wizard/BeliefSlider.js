import { useTranslation } from "react-i18next";
import RatingSlider from "./RatingSlider";

export default function BeliefSlider(sliderProps) {
  const { t } = useTranslation();
  return <RatingSlider minimumLabel={t("wizard.beliefMinimum")} maximumLabel={t("wizard.beliefMaximum")} {...sliderProps} />;
}
