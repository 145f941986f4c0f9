import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated";

import { radii, sizes } from "@/constants/layout";
import { applyOpacity, heroGradients } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { SpringPressable } from "./SpringPressable";

const TRACK_PADDING = 3;
const DIMENSIONS = { regular: { thumbSize: 26, travel: 20 }, hero: { thumbSize: 34, travel: 28 } };

interface SwitchProps {
  /** The accessible name. */
  label: string;
  isOn: boolean;
  onChange: (isOn: boolean) => void;
  /** `hero` is larger and coloured for a hero card. */
  variant?: keyof typeof DIMENSIONS;
  isPending?: boolean;
}

/** Unlike the platform's switch, it moves only when `isOn` changes, so a refused change never appears to succeed. */
export function Switch({
  label,
  isOn,
  onChange,
  variant = "regular",
  isPending = false,
}: SwitchProps): ReactElement {
  const { colors } = useTheme();
  const { thumbSize, travel } = DIMENSIONS[variant];
  const isHero = variant === "hero";
  const onColor = applyOpacity(isHero ? colors.heroAccent : colors.primary, 0.85);
  const offColor = applyOpacity(isHero ? colors.onHeroMuted : colors.textMuted, 0.45);
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(isOn ? travel : 0, { duration: 180 }) }],
  }));

  return (
    <SpringPressable
      role="switch"
      aria-label={label}
      aria-checked={isOn}
      aria-busy={isPending}
      disabled={isPending}
      haptic="impact"
      onPress={() => onChange(!isOn)}
      style={styles.touchTarget}
    >
      <View
        style={[
          styles.track,
          {
            width: thumbSize + travel + 2 * TRACK_PADDING,
            backgroundColor: isOn ? onColor : offColor,
          },
        ]}
      >
        <Animated.View
          style={[
            styles.thumb,
            { width: thumbSize, height: thumbSize, backgroundColor: colors.onHero },
            thumbStyle,
          ]}
        >
          {isPending && <ActivityIndicator aria-hidden color={heroGradients.navy[1]} />}
        </Animated.View>
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { minHeight: sizes.touchTarget, justifyContent: "center" },
  track: { padding: TRACK_PADDING, borderRadius: radii.pill },
  thumb: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.pill,
    boxShadow: "0 1px 4px rgba(0, 0, 0, 0.3)",
  },
});
