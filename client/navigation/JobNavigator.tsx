import { usePreventRemove } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";

import { useAppStore } from "@/hooks/useAppStore";
import { useServices } from "@/hooks/useServices";
import { JobSummaryScreen } from "@/screens/JobSummary/JobSummaryScreen";
import { NavigationScreen } from "@/screens/Navigation/NavigationScreen";
import { SessionControlScreen } from "@/screens/SessionControl/SessionControlScreen";

import { selectJobScreenName } from "./jobScreenName";
import type { JobStackParamList } from "./types";

const Stack = createNativeStackNavigator<JobStackParamList>();

const JOB_SCREENS = {
  Navigation: NavigationScreen,
  SessionControl: SessionControlScreen,
  JobSummary: JobSummaryScreen,
};

/** Holds only the screen for the job's status, so going back never reaches an earlier step of the job. */
export function JobNavigator(): ReactElement | null {
  const { feedback } = useServices().device;
  const screenName = useAppStore("job", selectJobScreenName);
  const isCharging = useAppStore("job", (state) => state.job?.status === "charging");
  const isStarting = useAppStore("charge", (state) => state.phase === "starting");
  usePreventRemove(isCharging || isStarting, () => feedback.playHaptic("warning"));

  if (screenName === null) return null;
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation: "fade" }}>
      <Stack.Screen name={screenName} component={JOB_SCREENS[screenName]} />
    </Stack.Navigator>
  );
}
