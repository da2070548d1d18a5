import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import MissingEntryIllustration from "@assets/illustrations/MissingEntryIllustration";
import EmptyState from "@/components/layout/EmptyState";
import QueryResult from "@/components/layout/QueryResult";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";

/** Stands in for a screen whose `entryQuery` is loading, has failed or found no entry. */
export default function EntryFallbackScreen({ entryQuery }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen header={<TopBar onBack={navigation.goBack} />}>
      <QueryResult queries={[entryQuery]}>
        {() => (
          <EmptyState
            illustration={MissingEntryIllustration}
            title={t("errors.missingEntryTitle")}
            message={t("errors.missingEntryMessage")}
            action={{ label: t("errors.goBack"), onPress: navigation.goBack }}
          />
        )}
      </QueryResult>
    </ScrollScreen>
  );
}
