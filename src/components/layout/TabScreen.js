import { clsx } from "clsx";
import { View } from "react-native";
import HeaderMountains from "@assets/HeaderMountains";
import AppText from "@/components/base/AppText";
import Heading from "@/components/base/Heading";
import HelpButton from "@/components/wellbeing/HelpButton";
import SafeScreen from "./SafeScreen";

/** A tab: the teal header, and a rounded sheet that holds `children`. */
export default function TabScreen({ title, subtitle, subtitleAction, headerContent, children }) {
  return (
    <SafeScreen hasHeaderColor>
      <View className={clsx("gap-3 px-4 pt-3", subtitle ? "pb-1" : "pb-4")}>
        <View className="absolute -bottom-6 right-0">
          <HeaderMountains />
        </View>
        <View>
          <View className="flex-row items-center gap-2 pl-1">
            <Heading variant="title" color="on-header" className="flex-1">
              {title}
            </Heading>
            <HelpButton isOnHeader />
          </View>
          {Boolean(subtitle) && (
            <View className={clsx("min-h-11 flex-row items-center gap-2 pl-1", !subtitleAction && "-mt-2")}>
              <AppText color="on-header-muted" className="flex-1">
                {subtitle}
              </AppText>
              {subtitleAction}
            </View>
          )}
        </View>
        {headerContent}
      </View>
      <View className="flex-1 overflow-hidden rounded-t-sheet bg-background">{children}</View>
    </SafeScreen>
  );
}
