import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";

import { EarningsScreen } from "@/screens/Earnings/EarningsScreen";
import { HistoryScreen } from "@/screens/History/HistoryScreen";
import { ProfileScreen } from "@/screens/Profile/ProfileScreen";
import { ShiftHomeScreen } from "@/screens/ShiftHome/ShiftHomeScreen";

import { TabBar } from "./TabBar";
import type { TabParamList } from "./types";
import { useJobRouting } from "./useJobRouting";

const Tab = createBottomTabNavigator<TabParamList>();

export function TabNavigator(): ReactElement {
  useJobRouting();
  return (
    <Tab.Navigator screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      <Tab.Screen name="Home" component={ShiftHomeScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Earnings" component={EarningsScreen} />
      <Tab.Screen name="Profile" component={ProfileScreen} />
    </Tab.Navigator>
  );
}
