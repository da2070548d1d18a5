import { useTranslation } from "react-i18next";
import { View } from "react-native";
import AppText from "@/components/base/AppText";
import Card from "@/components/base/Card";
import Divider from "@/components/base/Divider";
import Heading from "@/components/base/Heading";
import IconTile from "@/components/base/IconTile";
import ListCard from "@/components/base/ListCard";
import SectionHeading from "@/components/base/SectionHeading";
import CaptionedText from "@/components/entries/CaptionedText";
import Quote from "@/components/entries/Quote";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";
import { TRAP_ICONS } from "@/components/wellbeing/trapIcons";
import TrapLink from "@/components/wellbeing/TrapLink";
import { TRAPS } from "@/entities/thoughtRecord";
import OwnThoughts from "./OwnThoughts";

export default function TrapScreen({ route, navigation }) {
  const { t } = useTranslation();
  const { trap } = route.params;
  const nextTrap = TRAPS[(TRAPS.indexOf(trap) + 1) % TRAPS.length];
  return (
    <ScrollScreen header={<TopBar title={t("guide.title")} onBack={navigation.goBack} />} pageKey={trap}>
      <View className="flex-row items-center gap-3">
        <IconTile icon={TRAP_ICONS[trap]} />
        <View className="flex-1">
          <Heading variant="question">{t(`traps.${trap}.name`)}</Heading>
          <AppText variant="detail" color="text-muted">
            {t(`traps.${trap}.definition`)}
          </AppText>
        </View>
      </View>
      <AppText variant="writing">{t(`traps.${trap}.explanation`)}</AppText>
      <Quote caption={t("guide.example")} text={t(`traps.${trap}.example`)} />
      <Card>
        <CaptionedText caption={t("guide.question")} text={t(`traps.${trap}.question`)} font="semibold" />
        <Divider />
        <CaptionedText caption={t("guide.balanced")} text={t(`traps.${trap}.balanced`)} />
      </Card>
      <Heading className="pt-2">{t("guide.ownThoughts")}</Heading>
      <OwnThoughts trap={trap} />
      <SectionHeading>{t("guide.nextTrap")}</SectionHeading>
      <ListCard>
        <TrapLink trap={nextTrap} />
      </ListCard>
    </ScrollScreen>
  );
}
