import type { ReactElement, ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { SheetSurface } from "@/components/SheetSurface";
import { spacing } from "@/constants/layout";

interface MapSheetProps {
  /** The height includes the safe area. It is the map's bottom inset. */
  onHeightChange: (height: number) => void;
  children: ReactNode;
}

export function MapSheet({ onHeightChange, children }: MapSheetProps): ReactElement {
  return (
    <View
      style={styles.frame}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}
    >
      <SheetSurface style={styles.surface}>{children}</SheetSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexShrink: 1, pointerEvents: "box-none" },
  surface: { paddingTop: spacing.lg },
});
