import { memo, type ReactElement } from "react";
import { StyleSheet, Text } from "react-native";

import { fonts } from "@/constants/typography";
import { useTheme } from "@/hooks/useTheme";

/** Routes and streets come from OpenStreetMap, so either map must name the source and its licence. */
export const MapCredit = memo(function MapCredit({ bottom }: { bottom: number }): ReactElement {
  const { map } = useTheme();
  return (
    <Text
      allowFontScaling={false}
      style={[styles.credit, { bottom: bottom + 6, color: map.label, backgroundColor: map.land }]}
    >
      © OpenStreetMap contributors · ODbL
    </Text>
  );
});

const styles = StyleSheet.create({
  credit: {
    position: "absolute",
    right: 12,
    paddingHorizontal: 4,
    borderRadius: 4,
    fontFamily: fonts.regular,
    fontSize: 10,
    lineHeight: 14,
    pointerEvents: "none",
  },
});
