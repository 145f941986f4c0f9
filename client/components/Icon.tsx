import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";

import type { ColorName } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

export type IconName = keyof typeof Feather.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the adjacent text or the parent control carries the label. */
export function Icon({ name, size = 20, color = "textPrimary" }: IconProps): ReactElement {
  const { colors } = useTheme();
  return <Feather name={name} size={size} color={colors[color]} aria-hidden />;
}
