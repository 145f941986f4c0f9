import type { ReactElement } from "react";
import { Image } from "react-native";

export function Logo({ size }: { size: number }): ReactElement {
  return (
    <Image
      source={require("@assets/images/splash-icon.png")}
      aria-hidden
      fadeDuration={0}
      style={{ width: size, height: size }}
    />
  );
}
