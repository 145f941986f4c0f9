import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { radii, spacing } from "@/constants/layout";
import { heroGradients } from "@/constants/theme";

const DIAGONAL = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

interface HeroCardProps extends ViewProps {
  gradient?: keyof typeof heroGradients;
}

/** Dark in both themes: its text takes the colours `onHero` and `onHeroMuted`. */
export function HeroCard({
  gradient = "green",
  style,
  children,
  ...viewProps
}: HeroCardProps): ReactElement {
  const greenStyle = useAnimatedStyle(() => ({
    opacity: withTiming(gradient === "green" ? 1 : 0, { duration: 450 }),
  }));
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <LinearGradient colors={heroGradients.navy} style={StyleSheet.absoluteFill} {...DIAGONAL} />
      <Animated.View style={[StyleSheet.absoluteFill, greenStyle]}>
        <LinearGradient
          colors={heroGradients.green}
          style={StyleSheet.absoluteFill}
          {...DIAGONAL}
        />
      </Animated.View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radii.hero, overflow: "hidden" },
});
