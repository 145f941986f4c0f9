import { LinearGradient } from "expo-linear-gradient";
import type { ReactElement } from "react";
import { StyleSheet, View, type ViewProps } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { radii, spacing } from "@/constants/layout";
import { heroGradients } from "@/constants/theme";

export type HeroGradient = keyof typeof heroGradients;

interface HeroCardProps extends ViewProps {
  gradient?: HeroGradient;
}

/** Dark in both themes: its text takes the colours `onHero` and `onHeroMuted`. */
export function HeroCard({
  gradient = "green",
  style,
  children,
  ...viewProps
}: HeroCardProps): ReactElement {
  return (
    <View style={[styles.card, style]} {...viewProps}>
      <GradientLayer gradient="navy" isVisible />
      <GradientLayer gradient="green" isVisible={gradient === "green"} />
      <GradientLayer gradient="amber" isVisible={gradient === "amber"} />
      {children}
    </View>
  );
}

function GradientLayer({
  gradient,
  isVisible,
}: {
  gradient: HeroGradient;
  isVisible: boolean;
}): ReactElement {
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: withTiming(isVisible ? 1 : 0, { duration: 350 }),
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <LinearGradient
        colors={heroGradients[gradient]}
        start={{ x: 0, y: 0 }}
        end={{ x: 1, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.xl, borderRadius: radii.hero, overflow: "hidden" },
});
