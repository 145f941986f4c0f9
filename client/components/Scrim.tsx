import type { ReactElement } from "react";
import { Pressable, StyleSheet } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";

import { useTheme } from "@/hooks/useTheme";

/** Hidden from screen readers: the sheet or dialog above it has its own button to close it. */
export function Scrim({ onPress }: { onPress: () => void }): ReactElement {
  const { scrim } = useTheme();
  return (
    <Animated.View
      aria-hidden
      entering={FadeIn.duration(180)}
      style={[StyleSheet.absoluteFill, { backgroundColor: scrim }]}
    >
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={onPress}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}
