import { BottomTabBarHeightCallbackContext } from "@react-navigation/bottom-tabs";
import { clsx } from "clsx";
import { LinearGradient } from "expo-linear-gradient";
import BookOpen from "lucide-react-native/icons/book-open";
import ChartLine from "lucide-react-native/icons/chart-line";
import House from "lucide-react-native/icons/house";
import Settings from "lucide-react-native/icons/settings";
import { useContext } from "react";
import { useTranslation } from "react-i18next";
import { Platform, StyleSheet, View } from "react-native";
import AppText from "@/components/base/AppText";
import Icon from "@/components/base/Icon";
import Touchable from "@/components/base/Touchable";
import { useLayout } from "@/hooks/useLayout";
import { useThemeColors } from "@/hooks/useThemeColors";
import { FLOATING_SHADOW } from "@/styles/tokens";
import { ROUTES } from "./routes";

const MIN_BOTTOM_MARGIN = 12;

// iOS has no accessibility trait for the tab role, so VoiceOver would read a tab as plain text.
const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const TABS = {
  [ROUTES.home]: { icon: House, labelKey: "tabs.home" },
  [ROUTES.journal]: { icon: BookOpen, labelKey: "tabs.journal" },
  [ROUTES.mood]: { icon: ChartLine, labelKey: "tabs.mood" },
  [ROUTES.settings]: { icon: Settings, labelKey: "tabs.settings" },
};

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  const colors = useThemeColors();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);

  function renderTab(route, index) {
    const { icon, labelKey } = TABS[route.name];
    const isSelected = index === state.index;

    function handlePress() {
      // useScrollToTop listens for this event.
      navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
      if (!isSelected) navigation.navigate(route.name, route.params);
    }

    return (
      <Touchable
        key={route.key}
        role={TAB_ROLE}
        label={t(labelKey)}
        aria-selected={isSelected}
        onPress={handlePress}
        className={clsx("min-h-12 min-w-16 grow items-center justify-center rounded-chip px-1.5 py-1", isSelected ? "bg-header-raised" : "bg-header")}
      >
        <Icon icon={icon} color="on-header" />
        {!isCompact && (
          <AppText variant="caption" font="semibold" color="on-header">
            {t(labelKey)}
          </AppText>
        )}
      </Touchable>
    );
  }

  return (
    <View
      className="absolute inset-x-0 bottom-0 px-3"
      style={{ paddingBottom: Math.max(insets.bottom, MIN_BOTTOM_MARGIN) }}
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
    >
      <LinearGradient colors={[`${colors.background}00`, colors.background]} locations={[0, 0.7]} style={StyleSheet.absoluteFill} />
      <View role="tablist" className="flex-row rounded-sheet bg-header p-1.5" style={{ boxShadow: FLOATING_SHADOW }}>
        {state.routes.map(renderTab)}
      </View>
    </View>
  );
}
