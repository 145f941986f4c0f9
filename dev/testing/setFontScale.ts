import { Dimensions } from "react-native";

/** Gives the window the size of a regular phone and the system text size `fontScale`. */
export function setFontScale(fontScale: number): void {
  Dimensions.set({ window: { width: 390, height: 844, scale: 2, fontScale } });
}
