import { View } from "react-native";
import PageIntro from "@/components/layout/PageIntro";
import ScrollScreen from "@/components/layout/ScrollScreen";
import TopBar from "@/components/layout/TopBar";
import HelpButton from "@/components/wellbeing/HelpButton";

export default function FailurePage({ actions, ...introProps }) {
  return (
    <ScrollScreen header={<TopBar action={<HelpButton />} />} footer={actions}>
      <View className="grow justify-center pb-10">
        <PageIntro illustrationWidth={230} {...introProps} />
      </View>
    </ScrollScreen>
  );
}
