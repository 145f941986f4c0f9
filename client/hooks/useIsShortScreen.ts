import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 720;

/** Whether a screen needs its compact layout, because the phone is small or its text is large. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / Math.max(1, fontScale) < MIN_REGULAR_HEIGHT;
}
