import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/layout";
import { useHasLargeText } from "@/hooks/useHasLargeText";

import { AppText } from "./AppText";
import { ListCard } from "./ListCard";

export interface DetailRow {
  label: string;
  value: string;
}

export function DetailRows({ rows }: { rows: DetailRow[] }): ReactElement {
  const hasLargeText = useHasLargeText();
  return (
    <ListCard>
      {rows.map(({ label, value }) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.row, !hasLargeText && styles.inlineRow]}
        >
          <AppText color="textMuted">{label}</AppText>
          <AppText variant="bodyStrong" style={!hasLargeText && styles.inlineValue}>
            {value}
          </AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.md },
  inlineRow: { flexDirection: "row", gap: spacing.md },
  inlineValue: { flex: 1, textAlign: "right" },
});
