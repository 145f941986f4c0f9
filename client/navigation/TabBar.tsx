import {
  BottomTabBarHeightCallbackContext,
  type BottomTabBarProps,
} from "@react-navigation/bottom-tabs";
import { BlurView } from "expo-blur";
import { type ReactElement, useContext } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { ActiveJobBanner } from "@/components/ActiveJobBanner";
import { AppText } from "@/components/AppText";
import { Icon, type IconName } from "@/components/Icon";
import { SpringPressable } from "@/components/SpringPressable";
import { spacing } from "@/constants/layout";
import { applyOpacity } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import type { TabParamList } from "./types";

const TAB_ICONS: Record<string, IconName> = {
  Home: "home",
  History: "clock",
  Earnings: "bar-chart-2",
  Profile: "user",
} satisfies Record<keyof TabParamList, IconName>;

/** Floats above the tabs' content and reports its height, banner included, to `useBottomInset`. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { colors, isDark } = useTheme();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  const isBlurred = Platform.OS === "ios";
  const backgroundColor = applyOpacity(colors.surface, isBlurred ? 0.72 : 1);
  const selectedRoute = state.routes[state.index];

  function selectRoute(route: typeof selectedRoute): void {
    const event = navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    if (route !== selectedRoute && !event.defaultPrevented) navigation.navigate(route.name);
  }

  return (
    <View
      onLayout={(event) => reportHeight?.(event.nativeEvent.layout.height)}
      style={styles.container}
    >
      {selectedRoute.name !== "Home" && <ActiveJobBanner />}
      <View>
        {isBlurred && (
          <BlurView
            intensity={80}
            tint={isDark ? "dark" : "light"}
            style={StyleSheet.absoluteFill}
          />
        )}
        <View
          // iOS has no trait for "tablist".
          accessibilityRole={Platform.OS === "ios" ? "tabbar" : "tablist"}
          style={[
            styles.tabs,
            {
              backgroundColor,
              borderColor: colors.border,
              paddingBottom: Math.max(insets.bottom, spacing.sm),
            },
          ]}
        >
          {state.routes.map((route) => {
            const color = route === selectedRoute ? "primary" : "textMuted";
            return (
              <SpringPressable
                key={route.key}
                role="tab"
                aria-label={route.name}
                aria-selected={route === selectedRoute}
                onPress={() => selectRoute(route)}
                style={styles.tab}
              >
                <Icon name={TAB_ICONS[route.name]} size={24} color={color} />
                <AppText variant="captionStrong" color={color} maxFontSizeMultiplier={1.2}>
                  {route.name}
                </AppText>
              </SpringPressable>
            );
          })}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { position: "absolute", left: 0, right: 0, bottom: 0, pointerEvents: "box-none" },
  tabs: { flexDirection: "row", paddingHorizontal: spacing.sm, borderTopWidth: 1 },
  tab: { flex: 1, alignItems: "center", gap: 2, paddingTop: spacing.sm },
});
