import { useState } from "react";
import { useTranslation } from "react-i18next";
import Button from "@/components/base/Button";

/** Renders the first `initialCount` of `items`, with a button for the rest. */
export default function ShortList({ items, initialCount, renderItem }) {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {(isExpanded ? items : items.slice(0, initialCount)).map(renderItem)}
      {items.length > initialCount && (
        <Button
          variant="text"
          label={isExpanded ? t("common.showLess") : t("common.showMore")}
          onPress={() => setIsExpanded(!isExpanded)}
          className="-my-1.5"
        />
      )}
    </>
  );
}
