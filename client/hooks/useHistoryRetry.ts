import type { ButtonProps } from "@/components/Button";

import { useServices } from "./useServices";

/** Returns the button that repeats a failed history request. */
export function useHistoryRetry(): ButtonProps {
  const { history } = useServices();
  return { label: "Try again", onPress: () => void history.refreshHistory() };
}
