import {
  DefaultTheme,
  NavigationContainer,
  type Theme as NavigationTheme,
} from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import type { ReactElement } from "react";
import { useReducedMotion } from "react-native-reanimated";

import type { Theme } from "@/constants/theme";
import { useAppStore } from "@/hooks/useAppStore";
import { useTheme } from "@/hooks/useTheme";
import { JobDetailScreen } from "@/screens/JobDetail/JobDetailScreen";
import { PairUnitScreen } from "@/screens/PairUnit/PairUnitScreen";
import { PermissionsScreen } from "@/screens/Permissions/PermissionsScreen";
import { ForgotPasswordScreen } from "@/screens/SignIn/ForgotPasswordScreen";
import { SignInScreen } from "@/screens/SignIn/SignInScreen";
import { SyncScreen } from "@/screens/Sync/SyncScreen";

import { JobNavigator } from "./JobNavigator";
import { TabNavigator } from "./TabNavigator";
import type { RootStackParamList } from "./types";

const Stack = createNativeStackNavigator<RootStackParamList>();

function createNavigationTheme({ isDark, colors }: Theme): NavigationTheme {
  return {
    ...DefaultTheme,
    dark: isDark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.textPrimary,
      border: colors.border,
      notification: colors.danger,
    },
  };
}

/** No screen uses a modal presentation: on iOS it would cover the overlays, an offer included. */
export function RootNavigator(): ReactElement {
  const theme = useTheme();
  const animation = useReducedMotion() ? "fade" : "default";
  const isSignedIn = useAppStore("auth", (state) => state.status === "signedIn");
  const hasJob = useAppStore("job", (state) => state.job !== null);

  return (
    <NavigationContainer theme={createNavigationTheme(theme)} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={{ headerShown: false, animation }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Tabs" component={TabNavigator} />
            <Stack.Screen name="JobDetail" component={JobDetailScreen} />
            <Stack.Screen name="PairUnit" component={PairUnitScreen} />
            <Stack.Screen name="Permissions" component={PermissionsScreen} />
            <Stack.Screen name="Sync" component={SyncScreen} />
            {hasJob && (
              <Stack.Screen
                name="Job"
                component={JobNavigator}
                options={{ gestureEnabled: false }}
              />
            )}
          </>
        ) : (
          <>
            <Stack.Screen
              name="SignIn"
              component={SignInScreen}
              options={{ animationTypeForReplace: "pop" }}
            />
            <Stack.Screen name="ForgotPassword" component={ForgotPasswordScreen} />
          </>
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
