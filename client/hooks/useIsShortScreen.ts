import { useWindowDimensions } from "react-native";

const MIN_REGULAR_HEIGHT = 720;

/** Whether a screen that cannot scroll needs its compact layout. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < MIN_REGULAR_HEIGHT;
}
