import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import { useReducedMotion } from "react-native-reanimated";
import { useThemeColors } from "@/hooks/useThemeColors";
import DayScreen from "@/scenes/day/DayScreen";
import NoteScreen from "@/scenes/note/NoteScreen";
import PatternsScreen from "@/scenes/patterns/PatternsScreen";
import AboutScreen from "@/scenes/settings/AboutScreen";
import EraseScreen from "@/scenes/settings/EraseScreen";
import RemovePinScreen from "@/scenes/settings/RemovePinScreen";
import RenameTagScreen from "@/scenes/settings/RenameTagScreen";
import SetPinScreen from "@/scenes/settings/SetPinScreen";
import TagsScreen from "@/scenes/settings/TagsScreen";
import RecordScreen from "@/scenes/thought-record/RecordScreen";
import SummaryScreen from "@/scenes/thought-record/SummaryScreen";
import WizardScreen from "@/scenes/thought-record/WizardScreen";
import TrapGuideScreen from "@/scenes/wellbeing/TrapGuideScreen";
import TrapScreen from "@/scenes/wellbeing/TrapScreen";
import { ROUTES } from "./routes";
import Tabs from "./Tabs";

const Stack = createStackNavigator();

// By default the iOS back swipe starts within 50 pt of the edge, which covers the thumb of a slider at 0.
const WIZARD_OPTIONS = { gestureResponseDistance: 16 };

// Without an id, navigating to the open route would give a mounted editor another entry's id.
const getEntryRouteId = ({ params }) => params?.id;

/** Every screen of the unlocked app. */
export default function JournalNavigator() {
  const colors = useThemeColors();
  const isMotionReduced = useReducedMotion();
  const theme = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: colors.background } };
  const screenOptions = { headerShown: false, cardStyle: { flex: 1 }, animation: isMotionReduced ? "fade" : undefined };

  return (
    <NavigationContainer theme={theme}>
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name={ROUTES.tabs} component={Tabs} />
        <Stack.Screen name={ROUTES.note} component={NoteScreen} getId={getEntryRouteId} />
        <Stack.Screen name={ROUTES.wizard} component={WizardScreen} getId={getEntryRouteId} options={WIZARD_OPTIONS} />
        <Stack.Screen name={ROUTES.summary} component={SummaryScreen} />
        <Stack.Screen name={ROUTES.record} component={RecordScreen} />
        <Stack.Screen name={ROUTES.day} component={DayScreen} />
        <Stack.Screen name={ROUTES.patterns} component={PatternsScreen} />
        <Stack.Screen name={ROUTES.trapGuide} component={TrapGuideScreen} />
        <Stack.Screen name={ROUTES.trap} component={TrapScreen} />
        <Stack.Screen name={ROUTES.tags} component={TagsScreen} />
        <Stack.Screen name={ROUTES.renameTag} component={RenameTagScreen} />
        <Stack.Screen name={ROUTES.setPin} component={SetPinScreen} />
        <Stack.Screen name={ROUTES.removePin} component={RemovePinScreen} />
        <Stack.Screen name={ROUTES.about} component={AboutScreen} />
        <Stack.Screen name={ROUTES.erase} component={EraseScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
