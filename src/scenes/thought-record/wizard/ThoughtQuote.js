import { useState } from "react";
import { useTranslation } from "react-i18next";
import AppText from "@/components/base/AppText";
import Touchable from "@/components/base/Touchable";
import Quote from "@/components/entries/Quote";
import { useLayout } from "@/hooks/useLayout";
import { collapseWhitespace, truncateText } from "@/utils/text";

const COLLAPSED_LENGTH = 90;
const COMPACT_COLLAPSED_LENGTH = 56;
const PARTIAL_WORD_PATTERN = / \S*…$/;

/** A long thought starts collapsed, to leave room for typing above the keyboard. */
export default function ThoughtQuote({ thought }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const [isExpanded, setIsExpanded] = useState(false);
  const singleLine = collapseWhitespace(thought.trim());
  const truncatedText = truncateText(singleLine, isCompact ? COMPACT_COLLAPSED_LENGTH : COLLAPSED_LENGTH);
  const isLong = truncatedText !== singleLine;
  const collapsedText = isLong ? truncatedText.replace(PARTIAL_WORD_PATTERN, "…") : singleLine;
  const toggleLabel = isExpanded ? t("common.showLess") : t("common.showMore");

  return (
    <Quote caption={t("wizard.yourThought")} text={isExpanded ? thought.trim() : collapsedText}>
      {isLong && (
        <Touchable label={toggleLabel} onPress={() => setIsExpanded(!isExpanded)} className="-mb-3 -mt-2 min-h-11 justify-center">
          <AppText variant="detail" font="semibold" color="on-accent">
            {toggleLabel}
          </AppText>
        </Touchable>
      )}
    </Quote>
  );
}
