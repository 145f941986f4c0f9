import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { Glow } from "@/components/Glow";
import { Logo } from "@/components/Logo";
import { darkTheme } from "@/constants/theme";

/** Continues the native splash screen of app.config.ts until the fonts and the stored state have loaded. */
export function SplashScreen(): ReactElement {
  return (
    <View accessible aria-busy aria-label="Starting Kilovan" style={styles.screen}>
      <StatusBar style="light" />
      <Glow size={480} />
      <Logo size={120} />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: darkTheme.colors.background,
  },
});
