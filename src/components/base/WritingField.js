import { useTranslation } from "react-i18next";
import { countExcessCharacters } from "@/entities/fields";
import TextField from "./TextField";

/** A field for journal text. It grows with its text and has no maxLength, which would cut a long paste. */
export default function WritingField({ value, errorMessage, className = "min-h-32", ...fieldProps }) {
  const { t } = useTranslation();
  const excessCount = countExcessCharacters(value);
  return (
    <TextField
      multiline
      scrollEnabled={false}
      textAlignVertical="top"
      value={value}
      errorMessage={excessCount > 0 ? t("errors.tooLong", { count: excessCount }) : errorMessage}
      className={className}
      {...fieldProps}
    />
  );
}
