import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { radii } from "@/constants/layout";
import { type Tone, toneColorNames } from "@/constants/theme";
import { useTheme } from "@/hooks/useTheme";

import { Icon, type IconName } from "./Icon";

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconTile({ icon, tone = "primary", size = 40 }: IconTileProps): ReactElement {
  const { tints } = useTheme();
  const borderRadius = size > 48 ? radii.hero : radii.tile;
  return (
    <View
      style={[
        styles.tile,
        { width: size, height: size, borderRadius, backgroundColor: tints[tone] },
      ]}
    >
      <Icon name={icon} size={size / 2} color={toneColorNames[tone]} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});
