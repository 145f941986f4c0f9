import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { spacing } from "@/constants/layout";

import { AppText } from "./AppText";
import { ListCard } from "./ListCard";

export interface DetailRow {
  label: string;
  value: string;
}

export function DetailRows({ rows }: { rows: DetailRow[] }): ReactElement {
  return (
    <ListCard>
      {rows.map(({ label, value }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`} style={styles.row}>
          <AppText color="textMuted" style={styles.label}>
            {label}
          </AppText>
          <AppText variant="bodyStrong" align="right" style={styles.value}>
            {value}
          </AppText>
        </View>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: spacing.md, paddingVertical: spacing.md },
  label: { maxWidth: "60%" },
  value: { flex: 1 },
});
