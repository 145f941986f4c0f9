import type { ReactElement, ReactNode } from "react";
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from "react-native-reanimated";

import type { HapticPattern } from "@/device/feedback";
import { useServices } from "@/hooks/useServices";

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESS_SPRING = { damping: 18, mass: 0.4, stiffness: 320 };

export interface SpringPressableProps extends Omit<
  PressableProps,
  "style" | "children" | "onPress" | "onPressIn" | "onPressOut"
> {
  onPress: () => void;
  haptic?: HapticPattern;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** The base of every control. While pressed it dims and, unless motion is reduced, shrinks. */
export function SpringPressable({
  onPress,
  haptic = "selection",
  role = "button",
  style,
  ...pressableProps
}: SpringPressableProps): ReactElement {
  const { feedback } = useServices().device;
  const scaleReduction = useReducedMotion() ? 0 : 0.03;
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - 0.2 * pressProgress.get(),
    transform: [{ scale: 1 - scaleReduction * pressProgress.get() }],
  }));

  return (
    <AnimatedPressable
      role={role}
      onPress={() => {
        feedback.playHaptic(haptic);
        onPress();
      }}
      onPressIn={() => pressProgress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => pressProgress.set(withSpring(0, PRESS_SPRING))}
      style={[style, pressStyle]}
      {...pressableProps}
    />
  );
}
