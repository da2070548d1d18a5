import { View } from "react-native";
import Spinner from "@/components/base/Spinner";
import ReadError from "./ReadError";

/** Shows the loading or failed state of `queries`, and otherwise calls `children` with the data of each. */
export default function QueryResult({ queries, isInline = false, children }) {
  const failedQueries = queries.filter((query) => query.isError);
  if (failedQueries.length > 0) return <ReadError isInline={isInline} onRetry={() => Promise.all(failedQueries.map((query) => query.refetch()))} />;

  if (queries.some((query) => query.data === undefined)) {
    return (
      <View className="h-40 items-center justify-center">
        <Spinner />
      </View>
    );
  }

  return children(...queries.map((query) => query.data));
}
