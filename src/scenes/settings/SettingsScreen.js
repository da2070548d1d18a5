import Compass from "lucide-react-native/icons/compass";
import HeartHandshake from "lucide-react-native/icons/heart-handshake";
import Info from "lucide-react-native/icons/info";
import Tags from "lucide-react-native/icons/tags";
import Trash from "lucide-react-native/icons/trash-2";
import { useTranslation } from "react-i18next";
import LinkRow from "@/components/base/LinkRow";
import ListCard from "@/components/base/ListCard";
import SectionHeading from "@/components/base/SectionHeading";
import TabScreen from "@/components/layout/TabScreen";
import TabScrollView from "@/components/layout/TabScrollView";
import CrisisSheet from "@/components/wellbeing/CrisisSheet";
import { useSheet } from "@/hooks/useSheet";
import { useTagsQuery } from "@/hooks/useTagsQuery";
import { ROUTES } from "@/navigation/routes";
import LanguageRow from "./rows/LanguageRow";
import LockDelayRow from "./rows/LockDelayRow";
import PinRow from "./rows/PinRow";
import WeekStartRow from "./rows/WeekStartRow";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { data: tags } = useTagsQuery();
  const [openCrisisSheet, crisisSheetProps] = useSheet();

  return (
    <TabScreen title={t("tabs.settings")}>
      <TabScrollView>
        <SectionHeading>{t("settings.journalSection")}</SectionHeading>
        <ListCard>
          <LanguageRow />
          <WeekStartRow />
          <LinkRow icon={Tags} title={t("tags.manage")} value={tags?.length} onPress={() => navigation.navigate(ROUTES.tags)} />
        </ListCard>
        <SectionHeading>{t("settings.privacySection")}</SectionHeading>
        <ListCard>
          <PinRow />
          <LockDelayRow />
        </ListCard>
        <SectionHeading>{t("settings.wellbeingSection")}</SectionHeading>
        <ListCard>
          <LinkRow icon={HeartHandshake} title={t("settings.crisis")} onPress={openCrisisSheet} />
          <LinkRow icon={Compass} title={t("guide.title")} onPress={() => navigation.navigate(ROUTES.trapGuide)} />
          <LinkRow icon={Info} title={t("about.title")} onPress={() => navigation.navigate(ROUTES.about)} />
        </ListCard>
        <ListCard>
          <LinkRow icon={Trash} color="danger" title={t("erase.title")} onPress={() => navigation.navigate(ROUTES.erase)} />
        </ListCard>
      </TabScrollView>
      <CrisisSheet {...crisisSheetProps} />
    </TabScreen>
  );
}
