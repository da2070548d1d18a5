import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/base/AppText";
import Touchable from "@/components/base/Touchable";
import Quote from "@/components/entries/Quote";
import { collapseWhitespace, truncateText } from "@/utils/text";

const COLLAPSED_LENGTH = 90;

/** A long thought starts collapsed, to leave room for typing above the keyboard. */
export default function ThoughtQuote({ thought }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const singleLine = collapseWhitespace(thought.trim());
  const collapsedText = truncateText(singleLine, COLLAPSED_LENGTH);
  const toggleLabel = isExpanded ? t("common.showLess") : t("common.showMore");

  return (
    <Quote caption={t("wizard.yourThought")} text={isExpanded ? thought.trim() : collapsedText}>
      {collapsedText !== singleLine && (
        <Touchable label={toggleLabel} onPress={() => setIsExpanded(!isExpanded)} className="-mb-3 -mt-2 min-h-11 justify-center">
          <AppText variant="detail" font="semibold" color="on-accent">
            {toggleLabel}
          </AppText>
        </Touchable>
      )}
    </Quote>
  );
}
