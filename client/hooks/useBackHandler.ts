import { useEffect, useEffectEvent } from "react";
import { BackHandler } from "react-native";

/** Consumes Android's back button while mounted. The handler that mounted last takes precedence. */
export function useBackHandler(onBack: () => void): void {
  const handleBack = useEffectEvent(onBack);

  useEffect(() => {
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handleBack();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
