import { useTranslation } from "react-i18next";
import { View } from "react-native";
import ReadFailureIllustration from "@assets/illustrations/ReadFailureIllustration";
import Spinner from "@/components/base/Spinner";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import EmptyState from "./EmptyState";

/** Shows the loading or failed state of `queries`, and otherwise calls `children` with the data of each. */
export default function QueryResult({ queries, children }) {
  const { t } = useTranslation();
  const failedQueries = queries.filter((query) => query.isError);
  const hasFailed = failedQueries.length > 0;
  useAnnouncement(hasFailed && t("errors.readFailedTitle"));

  if (hasFailed) {
    return (
      <EmptyState
        illustration={ReadFailureIllustration}
        title={t("errors.readFailedTitle")}
        message={t("errors.readFailedMessage")}
        action={{ label: t("common.tryAgain"), onPress: () => Promise.all(failedQueries.map((query) => query.refetch())) }}
      />
    );
  }

  if (queries.some((query) => query.data === undefined)) {
    return (
      <View className="h-40 items-center justify-center">
        <Spinner />
      </View>
    );
  }

  return children(...queries.map((query) => query.data));
}
