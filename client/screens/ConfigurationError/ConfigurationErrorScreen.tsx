import { useFonts } from "expo-font";
import { StatusBar } from "expo-status-bar";
import type { ReactElement } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { AppText } from "@/components/AppText";
import { EmptyState } from "@/components/EmptyState";
import { spacing } from "@/constants/layout";
import { darkTheme } from "@/constants/theme";
import { fontSources } from "@/constants/typography";
import { SplashScreen } from "@/screens/Splash/SplashScreen";

interface ConfigurationErrorScreenProps {
  /** Names the invalid setting, for whoever made the build. */
  detail: string;
}

/** Replaces the whole app in a build that has no usable server address. It needs no services. */
export function ConfigurationErrorScreen({ detail }: ConfigurationErrorScreenProps): ReactElement {
  const [areFontsLoaded, fontError] = useFonts(fontSources);
  if (!areFontsLoaded && !fontError) return <SplashScreen />;
  return (
    <SafeAreaProvider>
      <SafeAreaView style={styles.screen}>
        <StatusBar style="light" />
        <ScrollView contentContainerStyle={styles.content}>
          <EmptyState
            icon="shield-off"
            tone="warning"
            title="This app isn't set up"
            message="This copy of Kilovan has no secure server address. Ask your dispatcher for a new version."
          />
          <AppText variant="caption" color="textMuted" align="center" selectable>
            {detail}
          </AppText>
        </ScrollView>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: darkTheme.colors.background },
  content: { flexGrow: 1, padding: spacing.xl },
});
