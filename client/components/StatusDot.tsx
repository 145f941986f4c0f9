import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import type { ColorName } from "@/constants/theme";
import { usePulse } from "@/hooks/usePulse";
import { useTheme } from "@/hooks/useTheme";

interface StatusDotProps {
  color: ColorName;
  isPulsing?: boolean;
}

export function StatusDot({ color, isPulsing = false }: StatusDotProps): ReactElement {
  const backgroundColor = useTheme().colors[color];
  const pulse = usePulse(isPulsing);
  const haloStyle = useAnimatedStyle(() => ({
    opacity: 0.3 - 0.18 * pulse.get(),
    transform: [{ scale: 1.7 + 0.7 * pulse.get() }],
  }));
  return (
    <View style={[styles.dot, { backgroundColor }]}>
      {isPulsing && <Animated.View style={[styles.dot, { backgroundColor }, haloStyle]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  dot: { width: 8, height: 8, borderRadius: 4 },
});
