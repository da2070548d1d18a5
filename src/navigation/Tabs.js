import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import HomeScreen from "@/scenes/home/HomeScreen";
import JournalScreen from "@/scenes/journal/JournalScreen";
import MoodScreen from "@/scenes/mood/MoodScreen";
import SettingsScreen from "@/scenes/settings/SettingsScreen";
import { ROUTES } from "./routes";
import TabBar from "./TabBar";

const Tab = createBottomTabNavigator();

export default function Tabs() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}>
      <Tab.Screen name={ROUTES.home} component={HomeScreen} />
      <Tab.Screen name={ROUTES.journal} component={JournalScreen} />
      <Tab.Screen name={ROUTES.mood} component={MoodScreen} />
      <Tab.Screen name={ROUTES.settings} component={SettingsScreen} />
    </Tab.Navigator>
  );
}
