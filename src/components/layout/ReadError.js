import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReadFailureIllustration from "@assets/illustrations/ReadFailureIllustration";
import Button from "@/components/base/Button";
import ErrorMessage from "@/components/base/ErrorMessage";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import EmptyState from "./EmptyState";

/** With `isInline`, the error fits inside a card and has no illustration. */
export default function ReadError({ isInline, onRetry }) {
  const { t } = useTranslation();
  const title = t("errors.readFailedTitle");
  const action = { label: t("common.tryAgain"), onPress: onRetry };
  // ErrorMessage makes its own announcement.
  useAnnouncement(!isInline && title);

  if (!isInline) return <EmptyState illustration={ReadFailureIllustration} title={title} message={t("errors.readFailedMessage")} action={action} />;
  return (
    <View className="gap-2">
      <ErrorMessage message={title} />
      <Button variant="secondary" {...action} />
    </View>
  );
}
