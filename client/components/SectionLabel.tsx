import type { ReactElement } from "react";
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native";

import { spacing } from "@/constants/layout";

import { AppText } from "./AppText";

interface SectionLabelProps {
  title: string;
  detail?: string;
  style?: StyleProp<ViewStyle>;
}

export function SectionLabel({ title, detail, style }: SectionLabelProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <AppText variant="label" color="textMuted" role="heading">
        {title}
      </AppText>
      {detail ? (
        <AppText variant="caption" color="textMuted">
          {detail}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.md,
    marginTop: spacing.sm,
  },
});
