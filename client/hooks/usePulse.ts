import { useEffect } from "react";
import {
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated";

/** Returns a value that oscillates between 0 and 1. It stays 0 unless `isEnabled`, and under reduced motion. */
export function usePulse(isEnabled = true): SharedValue<number> {
  const isMotionReduced = useReducedMotion();
  const progress = useSharedValue(0);

  useEffect(() => {
    if (!isEnabled || isMotionReduced) return;
    progress.set(withRepeat(withTiming(1, { duration: 900 }), -1, true));
    return () => progress.set(0);
  }, [isEnabled, isMotionReduced, progress]);

  return progress;
}
