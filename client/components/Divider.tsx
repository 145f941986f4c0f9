import type { ReactElement } from "react";
import { View } from "react-native";

import { useTheme } from "@/hooks/useTheme";

export function Divider({ isVertical = false }: { isVertical?: boolean }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[{ backgroundColor: colors.border }, isVertical ? { width: 1 } : { height: 1 }]} />
  );
}
