import { type ReactElement, type ReactNode, useState } from "react";
import { Pressable, StyleSheet, Text, useWindowDimensions, View } from "react-native";
import { SafeAreaProvider, SafeAreaView } from "react-native-safe-area-context";

import { panelColors } from "./controls";

const APP_WIDTH = 390;
const APP_HEIGHT = 844;
const PANEL_WIDTH = 360;

interface DevFrameProps {
  panel: ReactNode;
  children: ReactNode;
}

/** Lays the panel out beside the app, or above it in a narrow window, and never over it. */
export function DevFrame({ panel, children }: DevFrameProps): ReactElement {
  const isWide = useWindowDimensions().width >= APP_WIDTH + PANEL_WIDTH + 48;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <SafeAreaProvider>
      <SafeAreaView edges={["top"]} style={[styles.frame, isWide && styles.wideFrame]}>
        {!isWide && (
          <Pressable
            role="button"
            aria-label="Dev panel"
            aria-expanded={isOpen}
            style={styles.toggle}
            onPress={() => setIsOpen(!isOpen)}
          >
            <Text style={styles.toggleLabel}>{isOpen ? "Hide dev panel ▴" : "Dev panel ▾"}</Text>
          </Pressable>
        )}
        {(isWide || isOpen) && (
          <View style={isWide ? styles.sidePanel : styles.topPanel}>{panel}</View>
        )}
        <View style={isWide ? styles.phone : styles.app}>{children}</View>
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: panelColors.background },
  wideFrame: {
    flexDirection: "row-reverse",
    justifyContent: "center",
    alignItems: "center",
    gap: 24,
  },
  toggle: { height: 32, alignItems: "center", justifyContent: "center" },
  toggleLabel: { color: panelColors.muted, fontSize: 13, fontWeight: "600" },
  topPanel: { height: "32%" },
  sidePanel: { width: PANEL_WIDTH, height: "100%", maxHeight: APP_HEIGHT },
  app: { flex: 1, overflow: "hidden" },
  phone: {
    width: APP_WIDTH,
    height: "100%",
    maxHeight: APP_HEIGHT,
    borderRadius: 24,
    overflow: "hidden",
  },
});
