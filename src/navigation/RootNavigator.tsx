import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AskScreen } from '../screens/ask/AskScreen';
import { CalculateScreen } from '../screens/calculate/CalculateScreen';
import { CompareScreen } from '../screens/compare/CompareScreen';
import { PaywallScreen } from '../screens/paywall/PaywallScreen';
import { SavedScreen } from '../screens/saved/SavedScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import { ShareScreen } from '../screens/share/ShareScreen';
import { SipDetailScreen } from '../screens/sipDetail/SipDetailScreen';
import { SipFormScreen } from '../screens/sipForm/SipFormScreen';
import { MySipsScreen } from '../screens/sips/MySipsScreen';
import { YearTableScreen } from '../screens/yearTable/YearTableScreen';
import { useIsMotionReduced } from '../theme/ReducedMotionContext';
import type { RootStackParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Stack = createNativeStackNavigator<RootStackParamList>();
const Tab = createBottomTabNavigator<TabParamList>();

function TabNavigator() {
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Calculate" component={CalculateScreen} />
      <Tab.Screen name="MySips" component={MySipsScreen} />
      <Tab.Screen name="Saved" component={SavedScreen} />
      <Tab.Screen name="Ask" component={AskScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}

export function RootNavigator() {
  const isMotionReduced = useIsMotionReduced();
  return (
    <Stack.Navigator
      screenOptions={{ headerShown: false, animation: isMotionReduced ? 'fade' : 'default' }}
    >
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="YearTable" component={YearTableScreen} />
      <Stack.Screen name="Share" component={ShareScreen} />
      <Stack.Screen
        name="Compare"
        component={CompareScreen}
        // From iOS 26 a swipe anywhere goes back, which would cancel scrubbing the chart.
        options={{ fullScreenGestureEnabled: false }}
      />
      <Stack.Screen name="SipDetail" component={SipDetailScreen} />
      <Stack.Screen name="SipForm" component={SipFormScreen} />
      <Stack.Screen
        name="Paywall"
        component={PaywallScreen}
        options={{ animation: isMotionReduced ? 'fade' : 'slide_from_bottom' }}
      />
    </Stack.Navigator>
  );
}
